import { expect, test } from 'vitest';

import { findRecord } from '@/storage/records';

import { buildDraft, buildFinalisedDocument } from '../support/records';
import { openTestStore } from '../support/store';

test.each([
  "UPDATE documents SET gross_minor = 1 WHERE id = 'issued'",
  "UPDATE documents SET finalised_at = NULL WHERE id = 'issued'",
  "UPDATE OR REPLACE documents SET id = 'issued' WHERE id = 'draft'",
  "INSERT OR REPLACE INTO documents SELECT * FROM documents WHERE id = 'issued'",
  'DELETE FROM documents',
])('the database refuses: %s', async (statement) => {
  const { store, sqlite } = await openTestStore();
  const invoice = buildFinalisedDocument({ id: 'issued' });
  await store.write((tx) => tx.saveRecords('document', [invoice, buildDraft({ id: 'draft' })]));

  expect(() => sqlite.run(statement)).toThrow('finalised document is immutable');
  expect(await store.read((db) => findRecord(db, 'document', 'issued'))).toEqual(invoice);
});
