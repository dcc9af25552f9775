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
--> statement-breakpoint
CREATE TRIGGER ledger_entries_add_to_totals AFTER INSERT ON ledger_entries
BEGIN
  INSERT INTO ledger_totals
    (granularity, date, account, category, vat_rate_e_3, net_minor, taxable_minor, vat_minor, entry_count)
  VALUES
    ('day', NEW.date, NEW.account, NEW.category, NEW.vat_rate_e_3, NEW.net_minor, NEW.taxable_minor, NEW.vat_minor, 1),
    ('month', date(NEW.date, 'start of month'), NEW.account, NEW.category, NEW.vat_rate_e_3, NEW.net_minor, NEW.taxable_minor, NEW.vat_minor, 1)
  ON CONFLICT DO UPDATE SET
    net_minor = net_minor + excluded.net_minor,
    taxable_minor = taxable_minor + excluded.taxable_minor,
    vat_minor = vat_minor + excluded.vat_minor,
    entry_count = entry_count + excluded.entry_count;
END;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_subtract_from_totals AFTER DELETE ON ledger_entries
BEGIN
  INSERT INTO ledger_totals
    (granularity, date, account, category, vat_rate_e_3, net_minor, taxable_minor, vat_minor, entry_count)
  VALUES
    ('day', OLD.date, OLD.account, OLD.category, OLD.vat_rate_e_3, -OLD.net_minor, -OLD.taxable_minor, -OLD.vat_minor, -1),
    ('month', date(OLD.date, 'start of month'), OLD.account, OLD.category, OLD.vat_rate_e_3, -OLD.net_minor, -OLD.taxable_minor, -OLD.vat_minor, -1)
  ON CONFLICT DO UPDATE SET
    net_minor = net_minor + excluded.net_minor,
    taxable_minor = taxable_minor + excluded.taxable_minor,
    vat_minor = vat_minor + excluded.vat_minor,
    entry_count = entry_count + excluded.entry_count;
END;
