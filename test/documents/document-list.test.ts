import { describe, expect, test } from 'vitest';

import { cancelInvoice } from '@/features/documents/repositories/cancellation';
import {
  listDocuments,
  listRecentClientIds,
} from '@/features/documents/repositories/document-list';
import { saveDraft } from '@/features/documents/repositories/drafts';
import { getReceivables } from '@/features/documents/repositories/receivables';

import { openInvoicingStore } from '../support/invoicing';
import { buildClient } from '../support/records';

/** Follows the cursor through pages of two rows. */
async function listNumbers(app, filter) {
  const numbers = [];
  let cursor = null;
  do {
    const page = await app.runQuery(listDocuments, { today: '2027-01-22', ...filter }, cursor, 2);
    numbers.push(...page.rows.map((row) => row.number));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return numbers;
}

describe('list', () => {
  test('cancellations are listed with the invoices, newest first', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(cancelInvoice, (await app.issueDocument()).id);
    await app.issueDocument();
    await app.issueDocument({ type: 'estimate' });

    expect(await listNumbers(app, { type: 'invoice' })).toEqual([
      '2027-0002',
      'CAN-2027-0001',
      '2027-0001',
    ]);
  });

  test('overdue invoices are listed most overdue first', async () => {
    const app = await openInvoicingStore();
    for (const dueDate of ['2027-01-21', '2027-01-10', '2027-01-22', '2027-01-21']) {
      await app.issueDocument({ dueDate });
    }

    expect(await listNumbers(app, { status: 'overdue' })).toEqual([
      '2027-0002',
      '2027-0001',
      '2027-0004',
    ]);
  });

  test.each([
    ['muller', ['2027-0002', '2027-0001']],
    [' MÜLLER  0002 ', ['2027-0002']],
    ['%', []],
    ['null', []],
  ])('searching for %j finds %j', async (search, expectedNumbers) => {
    const app = await openInvoicingStore();
    await app.issueDocument();
    await app.issueDocument();
    await app.runCommand(saveDraft, app.buildClientDraft({ clientId: null }));

    expect(await listNumbers(app, { search })).toEqual(expectedNumbers);
  });

  test.each(['Müller', 'Nordlicht'])('a renamed client is found as %s', async (search) => {
    const app = await openInvoicingStore();
    await app.issueDocument();
    await app.store.write((tx) => tx.saveRecord('client', { ...app.client, name: 'Nordlicht AG' }));

    expect(await listNumbers(app, { search })).toEqual(['2027-0001']);
  });

  test('recent clients are distinct and latest first', async () => {
    const app = await openInvoicingStore({ client: { id: 'first' } });
    await app.store.write((tx) => tx.saveRecord('client', buildClient({ id: 'second' })));
    for (const clientId of ['second', 'first', 'second']) await app.issueDocument({ clientId });

    expect(await app.runQuery(listRecentClientIds, 5)).toEqual(['second', 'first']);
  });
});

describe('receivables', () => {
  test.each([
    ['2027-01-21', 0],
    ['2027-01-22', 1],
  ])('on %s, %i invoice due on 2027-01-21 is overdue', async (today, overdueCount) => {
    const app = await openInvoicingStore();
    await app.issueDocument();

    expect(await app.runQuery(getReceivables, today)).toMatchObject({
      unpaidCount: 1,
      overdueCount,
    });
  });

  test('open amounts are summed in the home currency', async () => {
    const app = await openInvoicingStore();
    await app.issueDocument();
    await app.payInvoice(await app.issueDocument({ currency: 'USD', exchangeRate: '0.9' }), 1_900);

    expect((await app.runQuery(getReceivables, '2027-01-07')).unpaidMinor).toBe(11_900 + 9_000);
  });

  test('drafts and estimates are not owed', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(saveDraft, app.buildClientDraft());
    await app.issueDocument({ type: 'estimate' });

    expect((await app.runQuery(getReceivables, '2028-01-01')).unpaidCount).toBe(0);
  });
});
