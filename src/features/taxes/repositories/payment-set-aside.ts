import { getTaxYear, type IsoDate } from '@/domain/dates';
import { createInvoiceEntries } from '@/domain/tax/invoice-entries';
import { sumAccount } from '@/domain/tax/ledger';
import { isOpeningProfitMissing } from '@/domain/tax/opening-amounts';
import { calculateReserve, type Reserve } from '@/domain/tax/reserve';
import { loadInvoiceHistories } from '@/storage/projections/ledger';
import { getProfile } from '@/storage/records';

import { findFirstLedgerDate } from './ledger-totals';
import { getYearReserve } from './reserve';

import type { Payment } from '@/domain/records/payment';
import type { Database } from '@/storage/database';

export type PendingPayment = Pick<
  Payment,
  'invoiceId' | 'date' | 'amountMinor' | 'homeAmountMinor'
>;

/** The part of a payment that belongs in the reserve, in the home currency. */
export interface PaymentSetAside {
  salesTaxMinor: number;
  /** Income or corporate tax. */
  profitTaxMinor: number;
  totalMinor: number;
  /** True when `profitTaxMinor` may be too low, as the year's earlier profit is unknown. */
  needsOpeningProfit: boolean;
}

function getOutstandingProfitTax({ liabilities }: Reserve): number {
  return liabilities.income.outstandingMinor + liabilities.corporate.outstandingMinor;
}

/**
 * Returns how much to put aside of a payment that is not saved yet: the amount by which it will
 * raise "Set aside by today". VAT that fell due on invoicing is in the reserve already, and counts
 * as far as it is still unpaid.
 */
export async function getPaymentSetAside(
  db: Database,
  pending: PendingPayment,
  today: IsoDate,
): Promise<PaymentSetAside> {
  const [history] = await loadInvoiceHistories(db, [pending.invoiceId]);
  if (history === undefined) throw new Error(`No finalised invoice has id ${pending.invoiceId}`);
  const payment: Payment = {
    ...pending,
    id: 'pending',
    kind: 'payment',
    method: null,
    createdAt: Number.MAX_SAFE_INTEGER,
    voidedAt: null,
  };
  const entries = createInvoiceEntries({
    ...history,
    payments: [...history.payments, payment],
  }).filter(({ sourceId }) => sourceId === payment.id);
  const revenueMinor = sumAccount(entries, 'paid', 'netMinor');
  const vatMinor = Math.max(sumAccount(entries, 'paid', 'vatMinor'), 0);

  const { taxYearStart, vatBasis } = await getProfile(db);
  const before = await getYearReserve(db, getTaxYear(payment.date, taxYearStart), today);
  const after = calculateReserve({
    ...before.input,
    recordedProfitMinor: before.input.recordedProfitMinor + revenueMinor,
    vatPayableMinor: before.input.vatPayableMinor + vatMinor,
  });
  const reserveWithVat =
    vatBasis === 'paid'
      ? after
      : await getYearReserve(db, getTaxYear(history.invoice.issueDate, taxYearStart), today);

  const salesTaxMinor = Math.min(vatMinor, reserveWithVat.liabilities.sales.outstandingMinor);
  // Crossing a limit can raise the tax by more than the payment brings in.
  const profitTaxMinor = Math.min(
    getOutstandingProfitTax(after) - getOutstandingProfitTax(before),
    Math.max(revenueMinor, 0),
  );
  return {
    salesTaxMinor,
    profitTaxMinor,
    totalMinor: salesTaxMinor + profitTaxMinor,
    needsOpeningProfit:
      !before.hasEnded && isOpeningProfitMissing(before.input, await findFirstLedgerDate(db)),
  };
}
