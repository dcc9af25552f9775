import { getTaxYear, type DateRange, type IsoDate } from '@/domain/dates';
import { sumBy } from '@/domain/decimal';
import { listPeriods } from '@/domain/periods';
import { sumAccount } from '@/domain/tax/ledger';
import { calculateProfitAndLoss, type ProfitAndLoss } from '@/domain/tax/profit-and-loss';
import { listReturnBoxes, type ReturnBox } from '@/domain/tax/return-boxes';
import { splitByTaxYear } from '@/domain/tax/tax-years';
import { calculateVatReturn, type VatReturn } from '@/domain/tax/vat-return';
import { getProfile } from '@/storage/records';

import { addDeductions } from './deductions';
import { addLedgerTotals, getLedgerTotals } from './ledger-totals';
import { getJurisdiction, loadTaxContext } from './tax-settings';

import type { Database } from '@/storage/database';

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

export interface MonthTotals extends DateRange {
  revenueMinor: number;
  expensesMinor: number;
}

/** Returns the twelve months of the current tax year, without records dated after `today`. */
export async function listMonthTotals(
  db: Database,
  today: IsoDate,
  taxYearStart: string,
): Promise<MonthTotals[]> {
  const ranges = listPeriods('month', getTaxYear(today, taxYearStart), taxYearStart).map(
    (month) => ({ ...month, month, endDate: month.endDate < today ? month.endDate : today }),
  );
  return (await addLedgerTotals(db, ranges)).map(({ month, totals }) => ({
    startDate: month.startDate,
    endDate: month.endDate,
    revenueMinor: sumAccount(totals, 'paid', 'netMinor'),
    expensesMinor: sumAccount(totals, 'expense', 'netMinor'),
  }));
}
