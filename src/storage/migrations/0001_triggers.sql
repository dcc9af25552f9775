CREATE TRIGGER documents_refuse_update BEFORE UPDATE ON documents
WHEN OLD.finalised_at IS NOT NULL
  OR EXISTS (SELECT 1 FROM documents WHERE (id = NEW.id OR rowid = NEW.rowid) AND finalised_at IS NOT NULL)
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
--> statement-breakpoint
CREATE TRIGGER documents_refuse_delete BEFORE DELETE ON documents
WHEN OLD.finalised_at IS NOT NULL
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
--> statement-breakpoint
-- INSERT OR REPLACE deletes the conflicting row without firing delete triggers.
CREATE TRIGGER documents_refuse_replace BEFORE INSERT ON documents
WHEN EXISTS (SELECT 1 FROM documents WHERE (id = NEW.id OR rowid = NEW.rowid) AND finalised_at IS NOT NULL)
BEGIN
  SELECT RAISE(ABORT, 'finalised document is immutable');
END;
