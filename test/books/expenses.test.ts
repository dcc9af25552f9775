import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findMatchingVatRate, listPurchaseVatRates, splitGrossAmount } from '@/domain/expenses';
import {
  saveExpense,
  saveExpenseWithDeposit,
} from '@/features/expenses/repositories/expense-commands';
import { listExpenses } from '@/features/expenses/repositories/expense-queries';
import { findRecord } from '@/storage/records';

import { listAllCashbookRows, saveLocalRecords } from './cash-helpers';
import { buildExpense, buildProfile } from '../support/records';
import { openTestStore } from '../support/store';

const EXPENSE_INPUT = {
  id: 'expense',
  date: '2027-01-05',
  vendor: 'Timber yard',
  category: 'material',
  netMinor: 20_000,
  vatMinor: 3_800,
  method: 'bank',
};

const readExpense = (store) => store.read((db) => findRecord(db, 'expense', EXPENSE_INPUT.id));

describe('splitting a total', () => {
  test.each([
    [23_800, 19_000, 20_000, 3_800],
    [1_000, 19_000, 840, 160],
    [999, 20_000, 832, 167],
    [1_070, 7_000, 1_000, 70],
    [500, 0, 500, 0],
  ])('%i at rate %i is %i net and %i VAT', (grossMinor, rateE3, netMinor, vatMinor) => {
    expect(splitGrossAmount(grossMinor, rateE3)).toEqual({ netMinor, vatMinor });
  });

  test('recovers the net amount that a total was calculated from', () => {
    const property = fc.property(fc.nat(1e9), fc.nat(30_000), (netMinor, rateE3) => {
      const vatMinor = Number((BigInt(netMinor) * BigInt(rateE3) + 50_000n) / 100_000n);
      expect(splitGrossAmount(netMinor + vatMinor, rateE3)).toEqual({ netMinor, vatMinor });
    });
    fc.assert(property);
  });

  test('offers the default rate, the country’s rates and 0, once each', () => {
    expect(listPurchaseVatRates(buildProfile({ defaultVatRateE3: 7_000 }))).toEqual([
      19_000, 7_000, 0,
    ]);
  });

  test.each([
    [70, 7_000],
    [0, 0],
    [130, null],
  ])('VAT of %i on 1000 net matches the rate %s', (vatMinor, expected) => {
    expect(findMatchingVatRate({ netMinor: 1_000, vatMinor }, [19_000, 7_000, 0])).toBe(expected);
  });
});

describe('saving', () => {
  test('keeps net and VAT apart in regular mode', async () => {
    const { store } = await openTestStore();
    await store.write((tx) => saveExpense(tx, EXPENSE_INPUT));
    expect(await readExpense(store)).toMatchObject({ ...EXPENSE_INPUT, isVatReclaimable: true });
  });

  test.each([
    ['exempt mode', { taxMode: 'exempt' }],
    ['a sales tax country', { address: { ...buildProfile().address, country: 'US' } }],
  ])('costs the gross amount in %s', async (_name, profile) => {
    const { store } = await openTestStore({ profile });
    await store.write((tx) => saveExpense(tx, EXPENSE_INPUT));
    expect(await readExpense(store)).toMatchObject({
      isVatReclaimable: false,
      netMinor: 23_800,
      vatMinor: 0,
    });
  });

  test('keeps the input VAT of an expense that is edited after a change to exempt mode', async () => {
    const { store } = await openTestStore();
    await store.write((tx) => saveExpense(tx, EXPENSE_INPUT));
    await saveLocalRecords(store, 'profile', buildProfile({ taxMode: 'exempt' }));
    await store.write((tx) => saveExpense(tx, { ...EXPENSE_INPUT, vendor: 'Sawmill' }));
    expect(await readExpense(store)).toMatchObject({ vendor: 'Sawmill', vatMinor: 3_800 });
  });

  test('pays the owner’s deposit in on the date of a cash expense', async () => {
    const { store } = await openTestStore();
    const input = { ...EXPENSE_INPUT, method: 'cash' };
    await store.write((tx) => saveExpenseWithDeposit(tx, input, 23_800));
    expect(await listAllCashbookRows(store)).toMatchObject([
      { date: '2027-01-05', description: 'Own money paid in', balanceAfterMinor: 23_800 },
      { date: '2027-01-05', description: 'Timber yard', balanceAfterMinor: 0 },
    ]);
  });

  test('discards a deposit that does not cover the expense', async () => {
    const { store } = await openTestStore();
    const input = { ...EXPENSE_INPUT, method: 'cash' };
    const write = store.write((tx) => saveExpenseWithDeposit(tx, input, 23_799));
    await expect(write).rejects.toMatchObject({ code: 'cash_balance_negative' });
    expect(await listAllCashbookRows(store)).toEqual([]);
  });
});

describe('listing', () => {
  test('orders expenses newest first across months', async () => {
    const { store } = await openTestStore();
    const dates = ['2026-12-31', '2027-01-02', '2026-01-15', '2027-01-01'];
    await saveLocalRecords(store, 'expense', ...dates.map((date) => buildExpense({ date })));
    const { rows } = await store.read((db) => listExpenses(db, null));
    expect(rows.map(({ date, month }) => [date, month.netMinor])).toEqual([
      ['2027-01-02', 40_000],
      ['2027-01-01', 40_000],
      ['2026-12-31', 20_000],
      ['2026-01-15', 20_000],
    ]);
  });

  test('totals the whole month on each page that it spans', async () => {
    const { store } = await openTestStore();
    const dates = [...Array(35).fill('2027-01-31'), ...Array(5).fill('2027-01-01')];
    await saveLocalRecords(store, 'expense', ...dates.map((date) => buildExpense({ date })));
    const firstPage = await store.read((db) => listExpenses(db, null));
    const secondPage = await store.read((db) => listExpenses(db, firstPage.nextCursor));

    const expected = { startDate: '2027-01-01', netMinor: 800_000, vatMinor: 152_000 };
    expect([firstPage.rows[0].month, secondPage.rows[0].month]).toEqual([expected, expected]);
  });
});
