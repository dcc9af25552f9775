import { beforeEach, describe, expect, test } from 'vitest';

import { describeError } from '@/domain/errors';
import { createFormatter } from '@/domain/formatter';
import { findCashShortfall } from '@/features/cashbook/repositories/cashbook-queries';
import { findRecord } from '@/storage/records';

import {
  applyRemoteChange,
  buildCashExpense,
  buildCashIn,
  buildCashOut,
  buildCashPayment,
  listAllCashbookRows,
  saveLocalRecords,
  toJanuaryDate,
} from './cash-helpers';
import { openTestStore } from '../support/store';

let store;
beforeEach(async () => {
  ({ store } = await openTestStore());
});

const saveRecords = (entity, ...records) => saveLocalRecords(store, entity, ...records);

function expectShortfall(write, day, shortfallMinor) {
  return expect(write).rejects.toMatchObject({
    code: 'cash_balance_negative',
    shortfall: { date: toJanuaryDate(day), shortfallMinor },
  });
}

async function getFinalBalance() {
  return (await listAllCashbookRows(store)).at(-1).balanceAfterMinor;
}

describe('with 100 in on the 1st and 80 out on the 10th', () => {
  const deposit = buildCashIn(1, 10_000);
  const withdrawal = buildCashOut(10, 8_000);
  beforeEach(() => saveRecords('cashEntry', deposit, withdrawal));

  test('refuses 30 out on the 5th with a message that names the 10th and the amount', async () => {
    const error = await saveRecords('cashEntry', buildCashOut(5, 3_000)).catch((cause) => cause);
    expect(describeError(error, createFormatter('en-GB', 'EUR'))).toContain(
      'balance would be €10.00 short on 10 Jan 2027',
    );
  });

  test('stores nothing of a refused change', async () => {
    const entry = buildCashOut(5, 3_000);
    await expectShortfall(saveRecords('cashEntry', entry), 10, 1_000);
    expect(await store.read((db) => findRecord(db, 'cashEntry', entry.id))).toBeNull();
    expect(await getFinalBalance()).toBe(2_000);
  });

  test('accepts a balance of exactly 0', async () => {
    await saveRecords('cashEntry', buildCashOut(5, 2_000));
    expect(await getFinalBalance()).toBe(0);
  });

  test('refuses to delete the deposit', async () => {
    const deletion = store.write((tx) => tx.deleteRecord('cashEntry', deposit.id));
    await expectShortfall(deletion, 10, 8_000);
  });

  test.each([
    ['a smaller amount', { amountMinor: 7_999 }, 10, 1],
    ['a date after the withdrawal', { date: toJanuaryDate(11) }, 10, 8_000],
    ['the opposite direction', { direction: 'out' }, 1, 10_000],
  ])('refuses to edit the deposit to %s', async (_name, edit, day, shortfallMinor) => {
    await expectShortfall(saveRecords('cashEntry', { ...deposit, ...edit }), day, shortfallMinor);
  });

  test('refuses a cash expense whose VAT takes it over the balance', async () => {
    const expense = buildCashExpense(12, 2_000, { vatMinor: 380 });
    await expectShortfall(saveRecords('expense', expense), 12, 380);
  });

  test('refuses to change a larger bank expense to cash', async () => {
    const expense = buildCashExpense(12, 5_000);
    await saveRecords('expense', { ...expense, method: 'bank' });
    await expectShortfall(saveRecords('expense', expense), 12, 3_000);
  });

  test('refuses a cash refund above the balance', async () => {
    const refund = buildCashPayment(12, -2_500, { kind: 'refund' });
    await expectShortfall(saveRecords('payment', refund), 12, 500);
  });

  test('reports the deposit that covers the lowest later balance', async () => {
    await saveRecords('cashEntry', buildCashOut(12, 1_500));
    await expect(saveRecords('cashEntry', buildCashOut(5, 3_000))).rejects.toMatchObject({
      requiredMinor: 2_500,
    });
  });
});

test('refuses to void a cash payment that has been spent', async () => {
  const payment = buildCashPayment(3, 10_000);
  await saveRecords('payment', payment);
  await saveRecords('expense', buildCashExpense(4, 6_000));
  await expectShortfall(saveRecords('payment', { ...payment, voidedAt: 1 }), 4, 6_000);
});

describe('after a sync leaves the 10th 60 short', () => {
  const withdrawal = buildCashOut(10, 8_000);
  beforeEach(async () => {
    await saveRecords('cashEntry', buildCashIn(1, 10_000), withdrawal);
    const remoteEntry = buildCashOut(5, 8_000);
    await applyRemoteChange(store, 'cashEntry', remoteEntry.id, remoteEntry);
  });

  test('reports the shortfall', async () => {
    expect(await store.read(findCashShortfall)).toEqual({
      date: '2027-01-10',
      shortfallMinor: 6_000,
    });
  });

  test('accepts an edit that moves no money', async () => {
    await saveRecords('cashEntry', { ...withdrawal, description: 'To the bank' });
    expect((await listAllCashbookRows(store)).at(-1).description).toBe('To the bank');
  });

  test('accepts an edit that reduces the shortfall', async () => {
    await saveRecords('cashEntry', { ...withdrawal, amountMinor: 7_000 });
    expect(await store.read(findCashShortfall)).toMatchObject({ shortfallMinor: 5_000 });
  });

  test('accepts cash out on a later day that has the money', async () => {
    await saveRecords('cashEntry', buildCashIn(15, 10_000));
    await saveRecords('cashEntry', buildCashOut(16, 4_000));
    expect(await getFinalBalance()).toBe(0);
  });

  test('refuses a change that increases the shortfall', async () => {
    await expectShortfall(saveRecords('cashEntry', buildCashOut(2, 100)), 10, 6_100);
  });

  test('refuses to delete the deposit that ends the shortfall', async () => {
    const deposit = buildCashIn(15, 10_000);
    await saveRecords('cashEntry', deposit);
    const deletion = store.write((tx) => tx.deleteRecord('cashEntry', deposit.id));
    await expectShortfall(deletion, 15, 6_000);
  });

  test('reports no shortfall once a deposit covers it', async () => {
    await saveRecords('cashEntry', buildCashIn(10, 6_000));
    expect(await store.read(findCashShortfall)).toBeNull();
  });
});
