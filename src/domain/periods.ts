import {
  addDaysToDate,
  addMonthsToDate,
  getMonthsRange,
  getTaxYear,
  getTaxYearRange,
  type DateRange,
  type IsoDate,
} from './dates';
import { formatTaxYear } from './tax/tax-years';

import type { Formatter } from './formatter';

// In this module, `yearStart` is the `MM-DD` from which years, quarters and months are counted.

export type PeriodUnit = 'year' | 'quarter' | 'month';

/** The date range of a report, and how the user chose it. */
export interface Period extends DateRange {
  unit: PeriodUnit | 'custom';
}

const MONTHS_PER_UNIT: Record<PeriodUnit, number> = { year: 12, quarter: 3, month: 1 };

/** Returns the consecutive periods that make up the year that starts in calendar year `year`. */
export function listPeriods(unit: PeriodUnit, year: number, yearStart: string): Period[] {
  const monthCount = MONTHS_PER_UNIT[unit];
  const { startDate } = getTaxYearRange(year, yearStart);
  return Array.from({ length: MONTHS_PER_UNIT.year / monthCount }, (_, index) => ({
    unit,
    ...getMonthsRange(addMonthsToDate(startDate, index * monthCount), monthCount),
  }));
}

/** Returns the period that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: IsoDate, yearStart: string): Period {
  const periods = listPeriods(unit, getTaxYear(date, yearStart), yearStart);
  const period = periods.find(({ endDate }) => date <= endDate);
  if (period === undefined) throw new Error(`No ${unit} contains date ${date}`);
  return period;
}

export function getAdjacentPeriod(
  { unit, startDate, endDate }: DateRange & { unit: PeriodUnit },
  direction: 'previous' | 'next',
  yearStart: string,
): Period {
  const date = direction === 'next' ? addDaysToDate(endDate, 1) : addDaysToDate(startDate, -1);
  return getPeriod(unit, date, yearStart);
}

export function formatDateRange({ startDate, endDate }: DateRange, formatter: Formatter): string {
  if (startDate === endDate) return formatter.formatDate(startDate);
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const startText = formatter.formatDate(
    startDate,
    isOneYear ? { day: 'numeric', month: 'short' } : undefined,
  );
  return `${startText} – ${formatter.formatDate(endDate)}`;
}

/** Returns a name such as "2026/27", "Q1 2027" or "January 2027", else the period's dates. */
export function formatPeriod(period: Period, yearStart: string, formatter: Formatter): string {
  const year = getTaxYear(period.startDate, yearStart);
  if (period.unit === 'year') return formatTaxYear(year, yearStart);
  if (period.unit === 'quarter') {
    const index = listPeriods('quarter', year, yearStart).findIndex(
      ({ endDate }) => period.startDate <= endDate,
    );
    return `Q${index + 1} ${formatTaxYear(year, yearStart)}`;
  }
  if (period.unit === 'month' && period.startDate.endsWith('-01')) {
    return formatter.formatDate(period.startDate, { month: 'long', year: 'numeric' });
  }
  return formatDateRange(period, formatter);
}
