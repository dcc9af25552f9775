import {
  addMonthsToDate,
  countDaysBetween,
  getMonthsRange,
  getMonthStart,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { sumBy } from '@/domain/decimal';
import { getAdjacentPeriod, getPeriod, type Period } from '@/domain/periods';
import { sumAccount } from '@/domain/tax/ledger';
import { calculateProfitAndLoss, type ProfitAndLoss } from '@/domain/tax/profit-and-loss';
import { listReturnBoxes, type ReturnBox } from '@/domain/tax/return-boxes';
import { CALENDAR_YEAR_START, splitByTaxYear } from '@/domain/tax/tax-years';
import { calculateVatReturn, type VatReturn } from '@/domain/tax/vat-return';
import { getProfile } from '@/storage/records';

import { addDeductions } from './deductions';
import { addLedgerTotals, getLedgerTotals } from './ledger-totals';
import { getJurisdiction, loadTaxContext } from './tax-settings';

import type { Database } from '@/storage/database';

/** How long after its period a return is likely to be still unfiled. */
const FILING_WINDOW_DAYS = 45;

export async function getProfitAndLoss(db: Database, range: DateRange): Promise<ProfitAndLoss> {
  const context = await loadTaxContext(db);
  const slices = await addDeductions(
    db,
    context,
    splitByTaxYear(range, context.profile.taxYearStart),
  );
  return calculateProfitAndLoss(await getLedgerTotals(db, range), {
    tripsMinor: sumBy(slices, ({ deductions }) => deductions.tripsMinor),
    homeOfficeMinor: sumBy(slices, ({ deductions }) => deductions.homeOfficeMinor),
  });
}

export async function getVatReturn(
  db: Database,
  range: DateRange,
): Promise<VatReturn & { boxes: ReturnBox[] }> {
  const profile = await getProfile(db);
  const totals = await getLedgerTotals(db, range);
  return {
    ...calculateVatReturn(totals, profile.vatBasis),
    boxes: listReturnBoxes(totals, profile.vatBasis, getJurisdiction(profile)),
  };
}

export interface PeriodReturn {
  period: Period;
  vatReturn: VatReturn;
}

/** Returns the current period's return, after the previous one if that has just ended with figures. */
export async function listRecentReturns(db: Database, today: IsoDate): Promise<PeriodReturn[]> {
  const { vatPeriod: unit } = await getProfile(db);
  const currentPeriod = getPeriod(unit, today, CALENDAR_YEAR_START);
  const currentReturn = { period: currentPeriod, vatReturn: await getVatReturn(db, currentPeriod) };

  const period = getAdjacentPeriod({ ...currentPeriod, unit }, 'previous', CALENDAR_YEAR_START);
  if (countDaysBetween(period.endDate, today) > FILING_WINDOW_DAYS) return [currentReturn];
  const vatReturn = await getVatReturn(db, period);
  const hasVat = vatReturn.outputVatMinor !== 0 || vatReturn.inputVatMinor !== 0;
  return hasVat ? [{ period, vatReturn }, currentReturn] : [currentReturn];
}

export interface MonthTotals extends DateRange {
  revenueMinor: number;
  expensesMinor: number;
}

/** Splits `range` at the start of each calendar month. */
function splitByMonth({ startDate, endDate }: DateRange): DateRange[] {
  const months: DateRange[] = [];
  for (let date = startDate; date <= endDate; date = addMonthsToDate(getMonthStart(date), 1)) {
    const monthEndDate = getMonthsRange(getMonthStart(date), 1).endDate;
    months.push({ startDate: date, endDate: monthEndDate < endDate ? monthEndDate : endDate });
  }
  return months;
}

/** Returns the calendar months of the current tax year, without records dated after `today`. */
export async function listMonthTotals(
  db: Database,
  today: IsoDate,
  taxYearStart: string,
): Promise<MonthTotals[]> {
  const ranges = splitByMonth(getPeriod('year', today, taxYearStart)).map((month) => ({
    ...month,
    month,
    endDate: month.endDate < today ? month.endDate : today,
  }));
  return (await addLedgerTotals(db, ranges)).map(({ month, totals }) => ({
    startDate: month.startDate,
    endDate: month.endDate,
    revenueMinor: sumAccount(totals, 'paid', 'netMinor'),
    expensesMinor: sumAccount(totals, 'expense', 'netMinor'),
  }));
}
