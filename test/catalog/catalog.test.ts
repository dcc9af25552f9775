import { expect, test } from 'vitest';

import {
  listCatalogItems,
  listMostUsedCatalogItems,
  saveCatalogItem,
} from '@/features/catalog/repositories/catalog';
import { saveDraft } from '@/features/documents/repositories/drafts';

import { openInvoicingStore } from '../support/invoicing';
import { buildCatalogItem, buildLine } from '../support/records';

async function openStoreWithItems(names) {
  const books = await openInvoicingStore();
  for (const name of names)
    await books.runCommand(
      saveCatalogItem,
      buildCatalogItem({ name }),
      name.toLowerCase().replace('ö', 'o'),
    );
  return books;
}

const buildItemLines = (...itemIds) => itemIds.map((catalogItemId) => buildLine({ catalogItemId }));

test('search ignores case and accents', async () => {
  const { runQuery } = await openStoreWithItems(['Öl', 'Wax']);
  const page = await runQuery(listCatalogItems, 'OL', null);
  expect(page.rows.map((item) => item.name)).toEqual(['Öl']);
});

test('items are ordered by usage, then by name', async () => {
  const books = await openStoreWithItems(['Glue', 'Nails', 'Screws', 'Wax']);
  await books.issueDocument({ lines: buildItemLines('wax', 'deleted') });
  await books.issueDocument({ lines: buildItemLines('wax', 'screws', 'deleted') });
  const items = await books.runQuery(listMostUsedCatalogItems, 3);
  expect(items.map((item) => item.name)).toEqual(['Wax', 'Screws', 'Glue']);
});

test('deleting an item leaves the lines that copied it', async () => {
  const books = await openStoreWithItems(['Wax']);
  const draft = await books.runCommand(
    saveDraft,
    books.buildClientDraft({ lines: buildItemLines('wax') }),
  );
  await books.store.write((tx) => tx.deleteRecord('catalogItem', 'wax'));
  expect(await books.getDocument(draft)).toEqual(draft);
});
