import { beforeEach, expect, test } from 'vitest';

import {
  getHomeOfficeMonth,
  toggleHomeOfficeDay,
} from '@/features/home-office/repositories/home-office-days';

import { openTestStore } from '../support/store';

let store;
let clock;
beforeEach(async () => {
  ({ store, clock } = await openTestStore({ today: '2027-01-07' }));
});

const toggleDay = (date) => store.write((tx) => toggleHomeOfficeDay(tx, date));
const readMonth = (monthStart) => store.read((db) => getHomeOfficeMonth(db, monthStart));
const listJanuaryDates = async () => (await readMonth('2027-01-01')).markedDates;

test('lists the marked days of a month', async () => {
  await Promise.all(['2027-01-07', '2026-12-31', '2027-01-01'].map(toggleDay));
  expect(await listJanuaryDates()).toEqual(['2027-01-01', '2027-01-07']);
});

test('two toggles in quick succession leave the day unmarked', async () => {
  await Promise.all([toggleDay('2027-01-04'), toggleDay('2027-01-04')]);
  expect(await listJanuaryDates()).toEqual([]);
});

test('refuses to mark tomorrow', async () => {
  await expect(toggleDay('2027-01-08')).rejects.toMatchObject({
    code: 'home_office_day_in_future',
  });
});

test('clears a mark that lies in the future after a change of time zone', async () => {
  await toggleDay('2027-01-07');
  clock.setToday('2027-01-06');
  await toggleDay('2027-01-07');
  expect(await listJanuaryDates()).toEqual([]);
});

test('counts a month’s days towards both tax years when the year starts in mid-month', async () => {
  ({ store } = await openTestStore({ profile: { taxYearStart: '04-06' } }));
  await Promise.all(['2026-04-05', '2026-04-06', '2026-12-01'].map(toggleDay));
  expect((await readMonth('2026-04-01')).years).toMatchObject([
    { taxYear: 2025, homeOfficeDayCount: 1, homeOfficeMinor: 600 },
    { taxYear: 2026, homeOfficeDayCount: 2, homeOfficeMinor: 1_200 },
  ]);
});
