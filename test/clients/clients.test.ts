import { expect, test } from 'vitest';

import {
  removeClient,
  restoreClient,
  saveClient,
} from '@/features/clients/repositories/client-commands';
import { listClients, listRecentClients } from '@/features/clients/repositories/client-queries';
import {
  buildNewClientValues,
  createClientFormSchema,
} from '@/features/clients/validation/client-form';
import { findRecord } from '@/storage/records';

import { openInvoicingStore } from '../support/invoicing';
import { buildClient } from '../support/records';

async function listNames({ runQuery }, filter = {}) {
  const page = await runQuery(listClients, { today: '2027-01-07', ...filter }, null);
  return page.rows.map((client) => client.name);
}

async function openStoreWithArchivedClient() {
  const books = await openInvoicingStore();
  await books.issueDocument();
  await books.runCommand(removeClient, books.client.id);
  return books;
}

test('the list shows the open balance after a part payment', async () => {
  const books = await openInvoicingStore();
  await books.payInvoice(await books.issueDocument(), 1_900);
  const page = await books.runQuery(listClients, { today: '2027-01-07' }, null);
  expect(page.rows[0].receivables).toMatchObject({ unpaidCount: 1, unpaidMinor: 10_000 });
});

test('a client without finalised documents is deleted', async () => {
  const { runCommand, runQuery, client } = await openInvoicingStore();
  await runCommand(removeClient, client.id);
  expect(await runQuery(findRecord, 'client', client.id)).toBeNull();
});

test('a client with a finalised document is archived', async () => {
  const books = await openStoreWithArchivedClient();
  expect(await listNames(books)).toEqual([]);
  expect(await listNames(books, { isArchived: true })).toEqual(['Müller GmbH']);
});

test('a restored client is listed again', async () => {
  const books = await openStoreWithArchivedClient();
  await books.runCommand(restoreClient, books.client.id);
  expect(await listNames(books)).toEqual(['Müller GmbH']);
});

test('editing an archived client keeps it archived', async () => {
  const books = await openStoreWithArchivedClient();
  await books.runCommand(saveClient, { name: 'Müller AG' }, books.client.id);
  expect(await listNames(books, { isArchived: true })).toEqual(['Müller AG']);
});

test('recent clients exclude archived ones', async () => {
  const books = await openStoreWithArchivedClient();
  expect(await books.runQuery(listRecentClients, 6)).toEqual([]);
});

test('an invoiced client comes before a newer one without documents', async () => {
  const books = await openInvoicingStore();
  await books.issueDocument();
  await books.store.write((tx) =>
    tx.saveRecord('client', buildClient({ name: 'Newer', createdAt: tx.now })),
  );
  const recentClients = await books.runQuery(listRecentClients, 6);
  expect(recentClients.map((client) => client.name)).toEqual(['Müller GmbH', 'Newer']);
});

test('a VAT ID and a postcode are saved in capitals', () => {
  const values = buildNewClientValues('GB', 'Acme');
  const schema = createClientFormSchema({ decimalMark: '.', currency: 'GBP' });

  expect(
    schema.parse({
      ...values,
      vatId: 'gb123456789',
      address: { ...values.address, postcode: 'ls6 2ab' },
    }),
  ).toMatchObject({ vatId: 'GB123456789', address: { postcode: 'LS6 2AB' } });
});
