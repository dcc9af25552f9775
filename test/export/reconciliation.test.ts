import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { addDaysToDate } from '@/domain/dates';
import { RuleError } from '@/domain/errors';
import { getProfitAndLoss, getVatReturn } from '@/features/taxes/repositories/reports';

import { exportArchive, exportJournal, sumColumn, YEAR_2027 } from './exports';
import { actionArbitrary, ACTIONS, CLIENTS } from '../documents/random-actions';
import { buildTrip } from '../support/books';
import { openPrintingStore } from '../support/printing';
import { buildExpense, buildLine } from '../support/records';

const INVOICE_TYPES = ['Invoice', 'Cancellation', 'Write-off'];
const PAYMENT_TYPES = ['Payment', 'Refund', 'Moved payment', 'Kept by bank'];

// These precede the random actions, so that every type of row occurs.
const FIXED_ACTIONS = [
  { name: 'issueInvoice' },
  { name: 'recordPayment' },
  { name: 'voidPayment' },
  { name: 'recordPayment' },
  { name: 'recordRefund' },
  { name: 'reissuePaidInvoice' },
  { name: 'writeOffRemainder', kind: 'bank_fee' },
  { name: 'issueInvoice' },
  { name: 'writeOffRemainder', kind: 'bad_debt' },
].map((action) => ({
  ...action,
  index: 0,
  clientId: 'dollar-client',
  exchangeRate: '0.9137',
  lines: [buildLine(), buildLine({ vatRateE3: 7_000 })],
  percent: 33,
  method: 'bank',
}));

let books;

const getDate = (dayIndex) => addDaysToDate('2026-12-31', dayIndex);

async function saveCosts(tx) {
  const dates = Array.from({ length: 240 }, (_, index) => getDate(index));
  const weeklyDates = dates.filter((_, index) => index % 7 === 0);
  const expenses = weeklyDates.map((date, index) =>
    buildExpense({ date, netMinor: 371 * index - 500, vatMinor: 71 * index }),
  );
  const trips = weeklyDates.map((date) => buildTrip({ date, distanceE3: 41_015 }));
  const homeOfficeDays = dates.map((id) => ({ id }));
  await tx.saveRecords('expense', expenses);
  await tx.saveRecords('trip', trips);
  await tx.saveRecords('homeOfficeDay', homeOfficeDays);
}

beforeAll(async () => {
  let idCount = 0;
  books = await openPrintingStore({ today: getDate(0), createId: () => `id-${idCount++}` });
  const { store, clock } = books;
  await store.write((tx) => tx.saveRecords('client', CLIENTS));
  await store.write(saveCosts);
  // A random void could remove the only row of a type.
  const randomAction = actionArbitrary.filter(({ name }) => name !== 'voidPayment');
  const actions = [...FIXED_ACTIONS, ...fc.sample(fc.noBias(randomAction), 80)];
  for (const [index, action] of actions.entries()) {
    clock.setToday(getDate(3 * index));
    await store
      .write((tx) => ACTIONS[action.name](tx, { ...action, taxMode: 'regular' }))
      .catch((error) => {
        if (!(error instanceof RuleError)) throw error;
      });
  }
});

test('the generated books hold every type of sales row', async () => {
  const rows = await exportJournal(books.runtime, YEAR_2027);

  expect([...new Set(rows.map((row) => row.Type))]).toEqual(
    expect.arrayContaining([...INVOICE_TYPES, ...PAYMENT_TYPES]),
  );
});

describe.each([
  ['a year', YEAR_2027],
  [
    'a quarter in which the home-office cap is reached',
    { startDate: '2027-07-01', endDate: '2027-09-30' },
  ],
  ['dates in two years', { startDate: '2026-12-10', endDate: '2027-03-17' }],
])('for %s', (_name, range) => {
  let archive;
  let journal;
  beforeAll(async () => {
    archive = await exportArchive(books.runtime, range);
    journal = await exportJournal(books.runtime, range);
  });

  const sumFile = async (path, heading) => sumColumn(await archive.readRows(path), heading);
  const sumJournalVat = (types) =>
    sumColumn(
      journal.filter((row) => types.includes(row.Type)),
      'VAT',
    );

  async function getExpectedProfit() {
    return (await books.runQuery(getProfitAndLoss, range)).profitMinor;
  }

  async function getExpectedVat(vatBasis) {
    await books.updateProfile({ vatBasis });
    return (await books.runQuery(getVatReturn, range)).payableMinor;
  }

  test('the archive’s CSVs give the profit that Taxes shows', async () => {
    const profitMinor =
      (await sumFile('payments.csv', 'Net')) -
      (await sumFile('expenses.csv', 'Net')) -
      (await sumFile('trips.csv', 'Deduction')) -
      (await sumFile('home-office.csv', 'Deduction'));

    expect(profitMinor).toBe(await getExpectedProfit());
  });

  test.each([
    ['paid', 'payments.csv'],
    ['invoiced', 'invoices.csv'],
  ])('the archive’s CSVs give the VAT due when %s', async (vatBasis, salesPath) => {
    const payableMinor = (await sumFile(salesPath, 'VAT')) - (await sumFile('expenses.csv', 'VAT'));

    expect(payableMinor).toBe(await getExpectedVat(vatBasis));
  });

  test('the journal gives the profit that Taxes shows', async () => {
    expect(sumColumn(journal, 'Profit')).toBe(await getExpectedProfit());
  });

  test.each([
    ['paid', PAYMENT_TYPES],
    ['invoiced', INVOICE_TYPES],
  ])('the journal gives the VAT due when %s', async (vatBasis, salesTypes) => {
    const payableMinor = sumJournalVat(salesTypes) - sumJournalVat(['Expense']);

    expect(payableMinor).toBe(await getExpectedVat(vatBasis));
  });
});
