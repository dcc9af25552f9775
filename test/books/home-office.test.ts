import { beforeEach, expect, test } from 'vitest';

import {
  listHomeOfficeDates,
  toggleHomeOfficeDay,
} from '@/features/home-office/repositories/home-office-days';

import { openTestStore } from '../support/store';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let store;
let clock;
beforeEach(async () => {
  ({ store, clock } = await openTestStore({ today: '2027-01-07' }));
});

const toggleDay = (date) => store.write((tx) => toggleHomeOfficeDay(tx, date));
const listJanuaryDates = () => store.read((db) => listHomeOfficeDates(db, JANUARY));

test('lists the marked days of a range', async () => {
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
