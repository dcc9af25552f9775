import { between, count, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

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

import type { TaxRates } from '@/domain/records/tax-settings';
import type { Trip } from '@/domain/records/trip';
import type { Database } from '@/storage/database';

/** The deductions of a date range within one tax year. */
export interface Deductions {
  rates: TaxRates;
  /** In `rates.distanceUnit`. */
  distanceE3: number;
  tripsMinor: number;
  homeOfficeDayCount: number;
  homeOfficeMinor: number;
}

function sumBefore(quantity: SQLWrapper, dateColumn: SQLWrapper, date: IsoDate): SQL<number> {
  return sql<number>`coalesce(sum(${quantity}) filter (where ${dateColumn} < ${date}), 0)`;
}

async function getSliceDeductions(
  db: Database,
  { yearStartDate, startDate, endDate }: TaxYearSlice,
  rates: TaxRates,
): Promise<Deductions> {
  const rows = await db
    .select({
      unit: sql<'km' | 'mi' | 'day'>`${trips.distanceUnit}`,
      opening: sumBefore(trips.distanceE3, trips.date, startDate),
      closing: sql<number>`sum(${trips.distanceE3})`,
    })
    .from(trips)
    .where(between(trips.date, yearStartDate, endDate))
    .groupBy(trips.distanceUnit)
    .unionAll(
      db
        .select({
          unit: sql<'day'>`'day'`,
          opening: sumBefore(sql`1`, homeOfficeDays.id, startDate),
          closing: count(),
        })
        .from(homeOfficeDays)
        .where(between(homeOfficeDays.id, yearStartDate, endDate)),
    );

  const opening = { km: 0, mi: 0, day: 0 };
  const closing = { km: 0, mi: 0, day: 0 };
  for (const row of rows) {
    opening[row.unit] = row.opening;
    closing[row.unit] = row.closing;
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

/** Returns the deductions of `range`, with one item for each tax year that it touches. */
export async function listDeductionsByYear(
  db: Database,
  context: TaxContext,
  range: DateRange,
): Promise<Deductions[]> {
  const deductions: Deductions[] = [];
  for (const slice of splitByTaxYear(range, context.profile.taxYearStart)) {
    deductions.push(await getSliceDeductions(db, slice, context.getSettings(slice.taxYear).rates));
  }
  return deductions;
}

export async function getYearDeductions(db: Database, taxYear: number): Promise<Deductions> {
  const { profile, getSettings } = await loadTaxContext(db);
  const range = getTaxYearRange(taxYear, profile.taxYearStart);
  const slice = { ...range, taxYear, yearStartDate: range.startDate };
  return getSliceDeductions(db, slice, getSettings(taxYear).rates);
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
  /** 0 once the year's cap is reached. */
  deductionMinor: number;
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
      if (date >= slice.startDate) deductions.push({ date, deductionMinor });
    }
  }
  return deductions;
}
