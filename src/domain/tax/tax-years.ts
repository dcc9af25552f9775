import { getTaxYear, getTaxYearRange, type DateRange, type IsoDate } from '../dates';

export const CALENDAR_YEAR_START = '01-01';

/** The part of a date range that lies in one tax year. */
export interface TaxYearSlice extends DateRange {
  taxYear: number;
  yearStartDate: IsoDate;
}

/** Returns "2026" for a calendar tax year, and "2026/27" for any other. */
export function formatTaxYear(taxYear: number, taxYearStart: string): string {
  if (taxYearStart === CALENDAR_YEAR_START) return String(taxYear);
  return `${taxYear}/${String(taxYear + 1).slice(-2)}`;
}

export function splitByTaxYear(range: DateRange, taxYearStart: string): TaxYearSlice[] {
  const firstYear = getTaxYear(range.startDate, taxYearStart);
  const lastYear = getTaxYear(range.endDate, taxYearStart);
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
    const taxYear = firstYear + index;
    const yearRange = getTaxYearRange(taxYear, taxYearStart);
    return {
      taxYear,
      yearStartDate: yearRange.startDate,
      startDate: taxYear === firstYear ? range.startDate : yearRange.startDate,
      endDate: taxYear === lastYear ? range.endDate : yearRange.endDate,
    };
  });
}
