import { getTaxYear, getTaxYearRange, type DateRange, type IsoDate } from '@/domain/dates';
import { sumBy } from '@/domain/decimal';
import { hasOpeningAmount, isOpeningProfitMissing } from '@/domain/tax/opening-amounts';
import { calculateProfitAndLoss, type ProfitAndLoss } from '@/domain/tax/profit-and-loss';
import { calculateReserve, type Reserve, type ReserveInput } from '@/domain/tax/reserve';
import { calculateVatReturn, type VatReturn } from '@/domain/tax/vat-return';

import { addDeductions } from './deductions';
import { addLedgerTotals, findFirstLedgerDate } from './ledger-totals';
import { listTaxPayments } from './tax-payments';
import { loadTaxContext, type TaxContext } from './tax-settings';

import type { Database } from '@/storage/database';

const MAX_EARLIER_YEARS = 10;

/** One tax year's reserve, with everything that it was worked out from. */
export interface YearReserve extends Reserve {
  taxYear: number;
  /** From the year's first day to today, or to its last day once it has ended. */
  range: DateRange;
  input: ReserveInput;
  profitAndLoss: ProfitAndLoss;
  vatReturn: VatReturn;
}

export interface ReserveSummary {
  currentYear: YearReserve;
  /** Finished years whose tax is neither paid nor marked settled, newest first. */
  unpaidYears: YearReserve[];
  unpaidMinor: number;
  /** What to have set aside by today, for the current year and the unpaid ones. */
  setAsideMinor: number;
  /** True when the books begin in mid-year and the user has not entered the earlier profit. */
  needsOpeningProfit: boolean;
  /** True when there is profit to tax and the user has not entered the local tax rate. */
  needsLocalTaxRate: boolean;
}

/** Returns the finished years that can still have tax outstanding, newest first. */
export function listEarlierYears(currentYear: number): number[] {
  return Array.from({ length: MAX_EARLIER_YEARS }, (_, index) => currentYear - index - 1);
}

/** Runs three statements, however many years are asked for. */
async function listYearReserves(
  db: Database,
  context: TaxContext,
  taxYears: readonly [number, ...number[]],
  today: IsoDate,
): Promise<[YearReserve, ...YearReserve[]]> {
  const slices = taxYears.map((taxYear) => {
    const yearRange = getTaxYearRange(taxYear, context.profile.taxYearStart);
    const { startDate } = yearRange;
    const endDate = today < yearRange.endDate ? today : yearRange.endDate;
    return { taxYear, yearRange, yearStartDate: startDate, startDate, endDate };
  });
  const [slicesWithTotals, taxPayments] = await Promise.all([
    addLedgerTotals(db, slices),
    listTaxPayments(db, taxYears),
  ]);
  const years = await addDeductions(db, context, slicesWithTotals);

  const reserves = years.map(({ taxYear, yearRange, startDate, endDate, totals, deductions }) => {
    const settings = context.getSettings(taxYear);
    const profitAndLoss = calculateProfitAndLoss(totals, deductions);
    const vatReturn = calculateVatReturn(totals, context.profile.vatBasis);
    const input: ReserveInput = {
      settings,
      yearRange,
      today,
      recordedProfitMinor: profitAndLoss.profitMinor,
      vatPayableMinor: vatReturn.payableMinor,
      taxPayments: taxPayments.filter((payment) => payment.taxYear === taxYear),
    };
    return {
      ...calculateReserve(input),
      taxYear,
      range: { startDate, endDate },
      input,
      profitAndLoss,
      vatReturn,
    } satisfies YearReserve;
  });
  return reserves as [YearReserve, ...YearReserve[]];
}

export async function getYearReserve(
  db: Database,
  taxYear: number,
  today: IsoDate,
): Promise<YearReserve> {
  const [reserve] = await listYearReserves(db, await loadTaxContext(db), [taxYear], today);
  return reserve;
}

function isLocalTaxRateMissing({ input, profitMinor }: YearReserve): boolean {
  const { legalForm, rates } = input.settings;
  return legalForm === 'sole' && profitMinor > 0 && rates.localTax?.rateE3 === null;
}

export async function getReserveSummary(db: Database, today: IsoDate): Promise<ReserveSummary> {
  const [context, firstDate] = await Promise.all([loadTaxContext(db), findFirstLedgerDate(db)]);
  const taxYear = getTaxYear(today, context.profile.taxYearStart);
  const firstYear = getTaxYear(firstDate ?? today, context.profile.taxYearStart);
  // Years that were kept in other books are skipped, or a refund for one would count as a debt.
  const unsettledYears = listEarlierYears(taxYear).filter((year) => {
    const settings = context.getSettings(year);
    return !settings.isSettled && (year >= firstYear || hasOpeningAmount(settings));
  });

  const [currentYear, ...earlierYears] = await listYearReserves(
    db,
    context,
    [taxYear, ...unsettledYears],
    today,
  );
  const unpaidYears = earlierYears.filter((year) => year.outstandingMinor > 0);
  const unpaidMinor = sumBy(unpaidYears, (year) => year.outstandingMinor);
  return {
    currentYear,
    unpaidYears,
    unpaidMinor,
    setAsideMinor: currentYear.outstandingMinor + unpaidMinor,
    needsOpeningProfit: isOpeningProfitMissing(currentYear.input, firstDate),
    needsLocalTaxRate: isLocalTaxRateMissing(currentYear),
  };
}

/** Returns one year's reserve. The current year comes with the unpaid years that add to it. */
export async function getReserveWorking(
  db: Database,
  taxYear: number,
  today: IsoDate,
): Promise<{ year: YearReserve; unpaidYears: YearReserve[] }> {
  const { currentYear, unpaidYears } = await getReserveSummary(db, today);
  if (taxYear === currentYear.taxYear) return { year: currentYear, unpaidYears };
  return { year: await getYearReserve(db, taxYear, today), unpaidYears: [] };
}
