import { describe, expect, test } from 'vitest';

import { findLatestTrip, listTrips, saveTrip } from '@/features/trips/repositories/trips';
import {
  createTripFormSchema,
  formatTripValues,
  getNewTripValues,
} from '@/features/trips/validation/trip-form';

import { buildTrip } from '../support/books';
import { openTestStore } from '../support/store';

const FORMAT = { decimalMark: '.', currency: 'EUR' };
const YEAR_2027 = { startDate: '2027-01-01', endDate: '2027-12-31' };

function parseForm(overrides) {
  return createTripFormSchema(FORMAT).safeParse({
    ...formatTripValues(buildTrip(), FORMAT),
    ...overrides,
  });
}

function listErrors(overrides) {
  return parseForm(overrides).error.issues.map(({ path, message }) => [path[0], message]);
}

describe('the trip form', () => {
  test('takes the distance from the odometer', () => {
    const values = {
      measurement: 'odometer',
      odometerStart: '48 200',
      odometerEnd: '48263',
      distance: 'x',
    };
    expect(parseForm(values).data).toMatchObject({
      odometerStart: 48_200,
      odometerEnd: 48_263,
      distanceE3: 63_000,
    });
  });

  test('drops the odometer readings when the distance is selected', () => {
    const values = { distance: '12,5', odometerStart: '900', odometerEnd: '100' };
    expect(parseForm(values).data).toMatchObject({
      odometerStart: null,
      odometerEnd: null,
      distanceE3: 12_500,
    });
  });

  test.each(['99', '100'])('refuses an end reading of %s after a start of 100', (odometerEnd) => {
    expect(listErrors({ measurement: 'odometer', odometerStart: '100', odometerEnd })).toEqual([
      ['odometerEnd', 'The end reading must be higher than the start.'],
    ]);
  });

  test('does not compare the readings while one is missing', () => {
    expect(listErrors({ measurement: 'odometer', odometerStart: '', odometerEnd: '5' })).toEqual([
      ['odometerStart', 'Enter the reading.'],
    ]);
  });

  test('reports a backwards odometer together with a missing purpose', () => {
    const values = { purpose: ' ', measurement: 'odometer', odometerStart: '9', odometerEnd: '5' };
    expect(listErrors(values).map(([field]) => field)).toEqual(['purpose', 'odometerEnd']);
  });

  test.each(['0', '0,0', '-3'])('refuses a distance of %s', (distance) => {
    expect(listErrors({ distance })).toEqual([['distance', 'The distance must be more than 0.']]);
  });
});

describe('stored trips', () => {
  async function openStoreWithTrips(trips) {
    const { store } = await openTestStore();
    for (const trip of trips) await store.write((tx) => saveTrip(tx, buildTrip(trip)));
    return store;
  }

  test('lists a year, newest first', async () => {
    const dates = ['2027-01-01', '2026-12-31', '2027-12-31', '2028-01-01'];
    const store = await openStoreWithTrips(dates.map((date) => ({ date })));
    const { rows } = await store.read((db) => listTrips(db, YEAR_2027, null));
    expect(rows.map(({ date }) => date)).toEqual(['2027-12-31', '2027-01-01']);
  });

  test('keeps the position of an edited trip within its day', async () => {
    const store = await openStoreWithTrips([{ id: 'first' }, { id: 'second' }, { id: 'first' }]);
    const { rows } = await store.read((db) => listTrips(db, YEAR_2027, null));
    expect(rows.map(({ id }) => id)).toEqual(['second', 'first']);
  });

  test('starts a new trip with the latest vehicle and kind of measurement', async () => {
    const store = await openStoreWithTrips([
      { date: '2027-01-06', vehicle: 'Estate', odometerStart: 0, odometerEnd: 42 },
      { date: '2027-01-02', vehicle: 'Van' },
    ]);
    expect(getNewTripValues('2027-01-07', await store.read(findLatestTrip))).toMatchObject({
      vehicle: 'Estate',
      measurement: 'odometer',
      odometerStart: '',
    });
  });
});
