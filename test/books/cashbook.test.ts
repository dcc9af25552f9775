import { beforeEach, expect, test } from 'vitest';

import { getCashBalance } from '@/features/cashbook/repositories/cashbook-queries';

import {
  applyRemoteChange,
  buildCashExpense,
  buildCashIn,
  buildCashOut,
  buildCashPayment,
  listAllCashbookRows,
  saveLocalRecords,
} from './cash-helpers';
import { buildFinalisedDocument } from '../support/records';
import { openTestStore } from '../support/store';

let store;
beforeEach(async () => {
  ({ store } = await openTestStore());
});

const saveRecords = (entity, ...records) => saveLocalRecords(store, entity, ...records);

async function listBalances(options = {}) {
  return (await listAllCashbookRows(store, options)).map((row) => row.balanceAfterMinor);
}

test('links a cash payment to an invoice that arrives after it', async () => {
  const invoice = buildFinalisedDocument();
  const payment = buildCashPayment(7, 11_900, { invoiceId: invoice.id });
  await applyRemoteChange(store, 'payment', payment.id, payment);
  await applyRemoteChange(store, 'document', invoice.id, invoice);

  expect(await listAllCashbookRows(store)).toMatchObject([
    {
      sourceEntity: 'payment',
      sourceId: payment.id,
      invoiceId: invoice.id,
      invoiceNumber: '2027-0001',
      description: 'Payment from Müller GmbH',
      changeMinor: 11_900,
    },
  ]);
});

test('counts a foreign-currency payment at the amount received at home', async () => {
  await saveRecords('payment', buildCashPayment(7, 10_000, { homeAmountMinor: 9_150 }));
  expect(await listBalances()).toEqual([9_150]);
});

test('removes the row of a voided payment', async () => {
  const payment = buildCashPayment(7, 10_000);
  await saveRecords('payment', payment);
  await saveRecords('payment', { ...payment, voidedAt: 1 });
  expect(await listBalances()).toEqual([]);
});

test('omits payments and expenses by bank or card', async () => {
  await saveRecords('payment', buildCashPayment(7, 10_000, { method: 'bank' }));
  await saveRecords('expense', buildCashExpense(7, 10_000, { method: 'card' }));
  expect(await listBalances()).toEqual([]);
});

test('follows an edit of a cash expense', async () => {
  const expense = buildCashExpense(2, 1_000);
  await saveRecords('cashEntry', buildCashIn(1, 10_000));
  await saveRecords('expense', expense);
  await saveRecords('expense', { ...expense, date: '2027-01-03', vendor: 'Post', vatMinor: 190 });

  expect((await listAllCashbookRows(store)).slice(1)).toMatchObject([
    { sourceId: expense.id, date: '2027-01-03', description: 'Post', changeMinor: -1_190 },
  ]);
});

test('lists a day’s cash in before its cash out, whatever the order of entry', async () => {
  await saveRecords(
    'cashEntry',
    buildCashOut(7, 3_000, { createdAt: 1 }),
    buildCashIn(7, 5_000, { createdAt: 2 }),
  );
  expect(await listBalances()).toEqual([5_000, 2_000]);
});

test('carries the balance from before a range into it', async () => {
  await saveRecords('cashEntry', buildCashIn(1, 10_000), buildCashOut(5, 100), buildCashOut(9, 10));
  const range = { startDate: '2027-01-05', endDate: '2027-01-08' };
  expect(await listBalances({ range })).toEqual([9_900]);
});

test('a day’s balance includes that day and no later one', async () => {
  await saveRecords('cashEntry', buildCashIn(1, 10_000), buildCashOut(5, 100), buildCashOut(6, 10));
  expect(await store.read((db) => getCashBalance(db, '2027-01-05'))).toBe(9_900);
});
