import { countDaysBetween, type DateRange, type IsoDate } from '../dates';
import { negateAmount, prorateAmount, sumBy } from '../decimal';
import { applyRate, calculateIncomeTax, type IncomeTax } from './income-tax';

import type { TaxKind, TaxPayment } from '../records/tax-payment';
import type { TaxSettings } from '../records/tax-settings';

export const EARLY_ESTIMATE_DAYS = 90;

export interface ReserveInput {
  settings: TaxSettings;
  yearRange: DateRange;
  today: IsoDate;
  /** The profit of the year's records up to `today`, without the opening profit. */
  recordedProfitMinor: number;
  /** Output VAT less input VAT up to `today`, without the opening VAT. It can be negative. */
  vatPayableMinor: number;
  taxPayments: readonly Pick<TaxPayment, 'kind' | 'amountMinor'>[];
}

export interface TaxLiability {
  /** This kind's part of the reserve total. */
  yearMinor: number;
  /** What has built up by today. Sales tax can be negative here. */
  accruedMinor: number;
  paidMinor: number;
  refundedMinor: number;
  /** Accrued − paid + refunded, floored at 0. */
  outstandingMinor: number;
}

export interface Reserve {
  elapsedDays: number;
  yearDays: number;
  isEarlyEstimate: boolean;
  hasEnded: boolean;
  /** The recorded profit plus the opening profit. */
  profitMinor: number;
  projectedProfitMinor: number;
  /** Null for a corporation. */
  incomeTax: IncomeTax | null;
  liabilities: Record<TaxKind, TaxLiability>;
  /** The tax on the projected profit, plus sales tax payable. Tax payments do not lower it. */
  totalMinor: number;
  /** What to have set aside for this year by today. */
  outstandingMinor: number;
}

function createLiability(
  { yearMinor, accruedMinor }: Pick<TaxLiability, 'yearMinor' | 'accruedMinor'>,
  taxPayments: ReserveInput['taxPayments'],
): TaxLiability {
  const paidMinor = sumBy(taxPayments, ({ amountMinor }) => Math.max(amountMinor, 0));
  const refundedMinor = sumBy(taxPayments, ({ amountMinor }) =>
    Math.max(negateAmount(amountMinor), 0),
  );
  const outstandingMinor = Math.max(accruedMinor - paidMinor + refundedMinor, 0);
  return { yearMinor, accruedMinor, paidMinor, refundedMinor, outstandingMinor };
}

export function calculateReserve(input: ReserveInput): Reserve {
  const { settings, yearRange, today } = input;
  const yearDays = countDaysBetween(yearRange.startDate, yearRange.endDate) + 1;
  const dayOfYear = countDaysBetween(yearRange.startDate, today) + 1;
  const elapsedDays = Math.min(Math.max(dayOfYear, 1), yearDays);
  const profitMinor = input.recordedProfitMinor + (settings.openingProfitMinor ?? 0);
  const vatMinor = input.vatPayableMinor + settings.openingVatMinor;
  const projectedProfitMinor = prorateAmount(profitMinor, yearDays, elapsedDays);

  const isCorporation = settings.legalForm === 'corporation';
  const incomeTax = isCorporation ? null : calculateIncomeTax(projectedProfitMinor, settings.rates);
  const corporateTaxMinor = isCorporation
    ? applyRate(Math.max(projectedProfitMinor, 0), settings.rates.corporateRateE3)
    : 0;

  const getPayments = (kind: TaxKind): ReserveInput['taxPayments'] =>
    input.taxPayments.filter((payment) => payment.kind === kind);
  const accrueByDay = (yearMinor: number): Pick<TaxLiability, 'yearMinor' | 'accruedMinor'> => ({
    yearMinor,
    accruedMinor: prorateAmount(yearMinor, elapsedDays, yearDays),
  });
  const liabilities = {
    income: createLiability(accrueByDay(incomeTax?.totalMinor ?? 0), getPayments('income')),
    corporate: createLiability(accrueByDay(corporateTaxMinor), getPayments('corporate')),
    sales: createLiability(
      { yearMinor: Math.max(vatMinor, 0), accruedMinor: vatMinor },
      getPayments('sales'),
    ),
  };

  return {
    elapsedDays,
    yearDays,
    isEarlyEstimate: elapsedDays <= EARLY_ESTIMATE_DAYS,
    hasEnded: today > yearRange.endDate,
    profitMinor,
    projectedProfitMinor,
    incomeTax,
    liabilities,
    totalMinor: sumBy(Object.values(liabilities), (liability) => liability.yearMinor),
    outstandingMinor: sumBy(Object.values(liabilities), (liability) => liability.outstandingMinor),
  };
}
