import { expect, test } from 'vitest';

import { getFullPeriod } from '@/features/export/repositories/full-period';

import { buildCashEntry, buildTrip } from '../support/books';
import { buildExpense, buildProfile } from '../support/records';
import { openTestStore } from '../support/store';

async function getFullPeriodWith(entity, record) {
  const { store } = await openTestStore();
  await store.write(async (tx) => {
    await tx.saveRecord('profile', buildProfile({ taxYearStart: '04-06' }));
    await tx.saveRecord(entity, record);
  });
  return store.read((db) => getFullPeriod(db, '2027-01-07'));
}

const date = '2024-04-05';

test.each([
  ['expense', buildExpense({ date })],
  ['cashEntry', buildCashEntry({ date })],
  ['trip', buildTrip({ date })],
  ['homeOfficeDay', { id: date }],
  [
    'taxPayment',
    { id: 'tax', kind: 'income', taxYear: 2023, amountMinor: 900, createdAt: 0, date },
  ],
])('runs from the tax year of the oldest %s to the current one', async (entity, record) => {
  expect(await getFullPeriodWith(entity, record)).toMatchObject({
    startDate: '2023-04-06',
    endDate: '2027-04-05',
  });
});

test('includes a record in a future tax year', async () => {
  const period = await getFullPeriodWith('expense', buildExpense({ date: '2027-04-06' }));
  expect(period.endDate).toBe('2028-04-05');
});
