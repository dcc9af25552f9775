import { between, sql, type SQL } from 'drizzle-orm';

import { getTaxYearRange, type DateRange, type IsoDate } from '@/domain/dates';
import {
  calculateHomeOfficeDeduction,
  calculateTripDeduction,
  sumDistances,
  type DistanceTotals,
} from '@/domain/tax/deductions';
import { splitByTaxYear, type TaxYearSlice } from '@/domain/tax/tax-years';
import { homeOfficeDays, trips } from '@/storage/schema/books';

import { loadTaxContext, type TaxContext } from './tax-settings';

import type { DistanceUnit } from '@/domain/records/fields';
import type { TaxRates } from '@/domain/records/tax-settings';
import type { Trip } from '@/domain/records/trip';
import type { Database } from '@/storage/database';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** The deductions of a date range within one tax year. */
export interface Deductions {
  rates: TaxRates;
  /** In `rates.distanceUnit`. */
  distanceE3: number;
  tripsMinor: number;
  homeOfficeDayCount: number;
  homeOfficeMinor: number;
}

type QuantityUnit = DistanceUnit | 'day';

/** A tax year's running total of one unit, before a slice and at its end. */
interface RunningTotal {
  sliceIndex: number;
  unit: QuantityUnit;
  opening: number;
  closing: number;
}

async function selectRunningTotals(
  db: Database,
  slices: readonly TaxYearSlice[],
): Promise<RunningTotal[]> {
  const selectTotals = (
    table: SQLiteTable,
    date: SQLiteColumn,
    unit: SQL,
    quantity: SQL,
  ): SQL => sql`
    select slice.key, ${unit},
      coalesce(sum(${quantity}) filter (where ${date} < slice.value ->> 'startDate'), 0),
      sum(${quantity})
    from json_each(${JSON.stringify(slices)}) as slice cross join ${table}
    where ${date} between slice.value ->> 'yearStartDate' and slice.value ->> 'endDate'
    group by 1, 2`;
  const rows = await db.values<[number, QuantityUnit, number, number]>(sql`
    ${selectTotals(trips, trips.date, sql`${trips.distanceUnit}`, sql`${trips.distanceE3}`)}
    union all
    ${selectTotals(homeOfficeDays, homeOfficeDays.id, sql`'day'`, sql`1`)}`);
  return rows.map(([sliceIndex, unit, opening, closing]) => ({
    sliceIndex,
    unit,
    opening,
    closing,
  }));
}

function calculateDeductions(totals: readonly RunningTotal[], rates: TaxRates): Deductions {
  const opening = { km: 0, mi: 0, day: 0 };
  const closing = { km: 0, mi: 0, day: 0 };
  for (const total of totals) {
    opening[total.unit] = total.opening;
    closing[total.unit] = total.closing;
  }
  const { distanceUnit } = rates;
  return {
    rates,
    distanceE3: sumDistances(closing, distanceUnit) - sumDistances(opening, distanceUnit),
    tripsMinor: calculateTripDeduction(closing, rates) - calculateTripDeduction(opening, rates),
    homeOfficeDayCount: closing.day - opening.day,
    homeOfficeMinor:
      calculateHomeOfficeDeduction(closing.day, rates) -
      calculateHomeOfficeDeduction(opening.day, rates),
  };
}

/** Adds the deductions to each of `slices`, with one statement for all of them. */
export async function addDeductions<Slice extends TaxYearSlice>(
  db: Database,
  context: TaxContext,
  slices: readonly Slice[],
): Promise<(Slice & { deductions: Deductions })[]> {
  const totals = await selectRunningTotals(db, slices);
  return slices.map((slice, index) => ({
    ...slice,
    deductions: calculateDeductions(
      totals.filter(({ sliceIndex }) => sliceIndex === index),
      context.getSettings(slice.taxYear).rates,
    ),
  }));
}

export async function getYearDeductions(db: Database, taxYear: number): Promise<Deductions> {
  const { profile, getSettings } = await loadTaxContext(db);
  const range = getTaxYearRange(taxYear, profile.taxYearStart);
  const totals = await selectRunningTotals(db, splitByTaxYear(range, profile.taxYearStart));
  return calculateDeductions(totals, getSettings(taxYear).rates);
}

export type TripDeduction = Trip & { deductionMinor: number };

/** Returns the trips of `range`, oldest first, each with its part of the year's deduction. */
export async function listTripDeductions(db: Database, range: DateRange): Promise<TripDeduction[]> {
  const { profile, getSettings } = await loadTaxContext(db);
  const deductions: TripDeduction[] = [];
  for (const slice of splitByTaxYear(range, profile.taxYearStart)) {
    const { rates } = getSettings(slice.taxYear);
    const yearTrips = await db
      .select()
      .from(trips)
      .where(between(trips.date, slice.yearStartDate, slice.endDate))
      .orderBy(trips.date, trips.createdAt, trips.id);
    const distances: DistanceTotals = { km: 0, mi: 0 };
    let allocatedMinor = 0;
    for (const trip of yearTrips) {
      distances[trip.distanceUnit] += trip.distanceE3;
      const deductionMinor = calculateTripDeduction(distances, rates) - allocatedMinor;
      allocatedMinor += deductionMinor;
      if (trip.date >= slice.startDate) deductions.push({ ...trip, deductionMinor });
    }
  }
  return deductions;
}

export interface HomeOfficeDeduction {
  date: IsoDate;
  deductionMinor: number;
  /** True when the year's cap holds `deductionMinor` below the daily rate. */
  isCapped: boolean;
}

/** Returns the home-office days of `range`, oldest first, each with its deduction. */
export async function listHomeOfficeDeductions(
  db: Database,
  range: DateRange,
): Promise<HomeOfficeDeduction[]> {
  const { profile, getSettings } = await loadTaxContext(db);
  const deductions: HomeOfficeDeduction[] = [];
  for (const slice of splitByTaxYear(range, profile.taxYearStart)) {
    const { rates } = getSettings(slice.taxYear);
    const yearDays = await db
      .select({ date: homeOfficeDays.id })
      .from(homeOfficeDays)
      .where(between(homeOfficeDays.id, slice.yearStartDate, slice.endDate))
      .orderBy(homeOfficeDays.id);
    for (const [index, { date }] of yearDays.entries()) {
      const deductionMinor =
        calculateHomeOfficeDeduction(index + 1, rates) - calculateHomeOfficeDeduction(index, rates);
      const isCapped = deductionMinor < rates.homeOfficeDailyRateMinor;
      if (date >= slice.startDate) deductions.push({ date, deductionMinor, isCapped });
    }
  }
  return deductions;
}
