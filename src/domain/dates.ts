import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as `YYYY-MM-DD`. These compare correctly as strings. */
export type IsoDate = string;

/** A range of days, inclusive at both ends. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDate(instant: number | Date): IsoDate {
  return formatISO(instant, { representation: 'date' });
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Returns `endDate − startDate` in days; 0 for equal dates. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getCalendarYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns the first day of the calendar month of `date`. */
export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the range of `monthCount` whole months that begins on `startDate`. */
export function getMonthsRange(startDate: IsoDate, monthCount: number): DateRange {
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, monthCount), -1) };
}

/** Returns the calendar year in which the tax year of `date` starts. `taxYearStart` is `MM-DD`. */
export function getTaxYear(date: IsoDate, taxYearStart: string): number {
  return getCalendarYear(date) - (date.slice(5) < taxYearStart ? 1 : 0);
}

export function getTaxYearRange(taxYear: number, taxYearStart: string): DateRange {
  return getMonthsRange(`${taxYear}-${taxYearStart}`, 12);
}
