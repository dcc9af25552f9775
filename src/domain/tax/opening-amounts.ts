import { countDaysBetween, type DateRange, type IsoDate } from '../dates';

import type { TaxSettings } from '../records/tax-settings';

/** Books that begin later than this in a tax year may be missing part of its profit. */
const MID_YEAR_START_DAYS = 31;

export function hasOpeningAmount({ openingProfitMinor, openingVatMinor }: TaxSettings): boolean {
  return Boolean(openingProfitMinor) || openingVatMinor !== 0;
}

/** @param firstDate The date of the earliest invoice, payment or expense. */
export function isOpeningProfitMissing(
  { settings, yearRange }: { settings: TaxSettings; yearRange: DateRange },
  firstDate: IsoDate | null,
): boolean {
  if (firstDate === null || settings.openingProfitMinor !== null) return false;
  return countDaysBetween(yearRange.startDate, firstDate) >= MID_YEAR_START_DAYS;
}
