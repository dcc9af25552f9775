import { expect, test } from 'vitest';

import { addDaysToDate } from '@/domain/dates';
import {
  getYearDeductions,
  listHomeOfficeDeductions,
  listTripDeductions,
} from '@/features/taxes/repositories/deductions';

import { createRange, createYearRange, openBooks } from './books';

function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

test('home-office days after the cap deduct nothing', async () => {
  const books = await openBooks();
  await books.addHomeOfficeDays(listDates('2026-01-01', 211));

  const days = await books.store.read((db) =>
    listHomeOfficeDeductions(db, createRange('2026-07-29', '2026-12-31')),
  );

  expect(days).toEqual([
    { date: '2026-07-29', deductionMinor: 6_00, isCapped: false },
    { date: '2026-07-30', deductionMinor: 0, isCapped: true },
  ]);
});

test('the home-office cap starts again with each tax year', async () => {
  const books = await openBooks();
  await books.addHomeOfficeDays(listDates('2026-01-01', 367));

  const { homeOfficeMinor } = await books.getProfitAndLoss(createRange('2026-01-01', '2027-12-31'));

  expect(homeOfficeMinor).toBe(1_260_00 + 12_00);
});

test('a UK trip that passes 10,000 miles is split between the tiers', async () => {
  const books = await openBooks({ country: 'GB' });
  await books.addTrip({ date: '2026-04-06', distanceE3: 9_950_000, distanceUnit: 'mi' });
  await books.addTrip({ date: '2027-01-05', distanceE3: 100_000, distanceUnit: 'mi' });

  const trips = await books.store.read((db) => listTripDeductions(db, createYearRange(2027)));

  expect(trips).toMatchObject([{ deductionMinor: 50 * 55 + 50 * 25 }]);
});

test('a trip in miles is converted to a rate per kilometre', async () => {
  const books = await openBooks();
  await books.addTrip({ distanceE3: 100_000, distanceUnit: 'mi' });

  expect(await books.store.read((db) => getYearDeductions(db, 2027))).toMatchObject({
    distanceE3: 160_934,
    tripsMinor: 48_28,
  });
});

test('rounded trip deductions sum to the total distance × the rate', async () => {
  const books = await openBooks();
  await books.addTrip({ distanceE3: 12_350 });
  await books.addTrip({ distanceE3: 12_350 });

  const trips = await books.store.read((db) => listTripDeductions(db, createYearRange(2027)));

  expect(trips.map((trip) => trip.deductionMinor)).toEqual([3_71, 3_70]);
});

test('both deductions lower the profit', async () => {
  const books = await openBooks();
  await books.addPaidInvoice();
  await books.addTrip({ distanceE3: 100_000 });
  await books.addHomeOfficeDays(['2027-01-04']);

  expect((await books.getReserve()).profitMinor).toBe(1_000_00 - 30_00 - 6_00);
});
