import { getCalendarYear } from '@/domain/dates';
import { getAdjacentPeriod, getPeriod } from '@/domain/periods';
import { getVatReturn } from '@/features/taxes/repositories/reports';
import { saveTaxPayment } from '@/features/taxes/repositories/tax-payments';

import { CLIENTS, PROFILE } from './business';
import { getCyclicItem, HISTORY_DAYS, listRecurringDays, type SampleEvent } from './timeline';

import type { CashEntry } from '@/domain/records/cash-entry';
import type { Expense } from '@/domain/records/expense';
import type { Transaction } from '@/storage/transaction';

const EXPENSES: Pick<Expense, 'vendor' | 'category' | 'netMinor' | 'method'>[] = [
  { vendor: 'Märkisch Timber Yard', category: 'material', netMinor: 78_450, method: 'bank' },
  { vendor: 'Ringbahn Fuel', category: 'travel', netMinor: 6_120, method: 'card' },
  { vendor: 'Krause Hardware', category: 'material', netMinor: 3_480, method: 'cash' },
  { vendor: 'Draftline CAD', category: 'software', netMinor: 4_900, method: 'card' },
  { vendor: 'Werkhof workshop rent', category: 'other', netMinor: 52_000, method: 'bank' },
  { vendor: 'Corner Stationery', category: 'office', netMinor: 1_590, method: 'cash' },
];

const TRIPS = [
  { destination: CLIENTS.hotel.name, purpose: 'Fitting wardrobes', distanceE3: 72_000 },
  { destination: 'Märkisch Timber Yard', purpose: 'Collecting oak boards', distanceE3: 48_500 },
  { destination: CLIENTS.family.name, purpose: 'Measuring the kitchen', distanceE3: 36_000 },
];

const VAT_DUE_DAYS = ['01-10', '04-10', '07-10', '10-10'];
const INCOME_TAX_DUE_DAYS = ['03-10', '06-10', '09-10', '12-10'];
const INCOME_TAX_PREPAYMENT_MINOR = 240_000;

function buildExpenseEvent(daysAgo: number, index: number): SampleEvent {
  const expense = getCyclicItem(EXPENSES, index);
  return {
    daysAgo,
    run: (tx) =>
      tx.saveRecord('expense', {
        ...expense,
        id: tx.createId(),
        date: tx.today,
        isVatReclaimable: true,
        vatMinor: Math.round(expense.netMinor * 0.19),
        receiptFileId: null,
        createdAt: tx.now,
      }),
  };
}

function buildTripEvent(daysAgo: number, index: number): SampleEvent {
  return {
    daysAgo,
    run: (tx) =>
      tx.saveRecord('trip', {
        ...getCyclicItem(TRIPS, index),
        id: tx.createId(),
        date: tx.today,
        start: 'Workshop',
        vehicle: 'Estate car',
        odometerStart: null,
        odometerEnd: null,
        distanceUnit: 'km',
        createdAt: tx.now,
      }),
  };
}

function buildCashEvent(
  daysAgo: number,
  entry: Pick<CashEntry, 'direction' | 'amountMinor' | 'description'>,
): SampleEvent {
  return {
    daysAgo,
    run: (tx) =>
      tx.saveRecord('cashEntry', {
        ...entry,
        id: tx.createId(),
        date: tx.today,
        createdAt: tx.now,
      }),
  };
}

async function payDueVat(tx: Transaction): Promise<void> {
  if (!VAT_DUE_DAYS.includes(tx.today.slice(5))) return;
  const currentQuarter = getPeriod('quarter', tx.today, PROFILE.taxYearStart);
  const quarter = getAdjacentPeriod(
    { ...currentQuarter, unit: 'quarter' },
    'previous',
    PROFILE.taxYearStart,
  );
  const { payableMinor } = await getVatReturn(tx.db, quarter);
  if (payableMinor === 0) return;
  const taxYear = getCalendarYear(quarter.startDate);
  await saveTaxPayment(tx, { kind: 'sales', taxYear, date: tx.today, amountMinor: payableMinor });
}

async function payDueIncomeTax(tx: Transaction): Promise<void> {
  if (!INCOME_TAX_DUE_DAYS.includes(tx.today.slice(5))) return;
  await saveTaxPayment(tx, {
    kind: 'income',
    taxYear: getCalendarYear(tx.today),
    date: tx.today,
    amountMinor: INCOME_TAX_PREPAYMENT_MINOR,
  });
}

export function listBookkeepingEvents(): SampleEvent[] {
  const everyDay = listRecurringDays(0, 1);
  return [
    buildCashEvent(HISTORY_DAYS, {
      direction: 'in',
      amountMinor: 40_000,
      description: 'Opening balance',
    }),
    buildCashEvent(45, {
      direction: 'out',
      amountMinor: 50_000,
      description: 'Paid into the bank',
    }),
    ...listRecurringDays(1, 5).map(buildExpenseEvent),
    ...listRecurringDays(2, 12).map(buildTripEvent),
    ...listRecurringDays(3, 7).map((daysAgo) => ({
      daysAgo,
      run: (tx: Transaction) => tx.saveRecord('homeOfficeDay', { id: tx.today }),
    })),
    ...everyDay.map((daysAgo) => ({ daysAgo, run: payDueVat })),
    // Prepayments begin after the first quarter of trading.
    ...everyDay.slice(90).map((daysAgo) => ({ daysAgo, run: payDueIncomeTax })),
  ];
}
