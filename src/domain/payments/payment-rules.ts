import { RuleError } from '../errors';
import { calculateBalance, sumPayments, type InvoiceClaim } from './balance';

import type { IsoDate } from '../dates';
import type { PaymentMethod } from '../records/fields';
import type { Payment } from '../records/payment';

/** A payment or refund as the user enters it. Both amounts are positive. */
export interface PaymentEntry {
  date: IsoDate;
  /** In the invoice's currency. */
  amountMinor: number;
  /** For a foreign currency only. The default is `amountMinor` at the invoice's rate. */
  homeAmountMinor?: number;
  method: PaymentMethod;
}

export function assertDateNotInFuture(date: IsoDate, today: IsoDate): void {
  if (date > today) {
    throw new RuleError('date_in_future', 'Choose today or an earlier day.', 'date');
  }
}

function assertEntryValid(entry: PaymentEntry, today: IsoDate): void {
  if (entry.amountMinor <= 0) {
    throw new RuleError('amount_not_positive', 'Enter an amount above zero.', 'amount');
  }
  if (entry.homeAmountMinor !== undefined && entry.homeAmountMinor <= 0) {
    throw new RuleError('amount_not_positive', 'Enter an amount above zero.', 'homeAmount');
  }
  assertDateNotInFuture(entry.date, today);
}

export function assertPaymentAllowed(
  entry: PaymentEntry,
  { openMinor, currency }: { openMinor: number; currency: string },
  today: IsoDate,
): void {
  assertEntryValid(entry, today);
  if (entry.amountMinor > openMinor) {
    throw new RuleError(
      'payment_exceeds_open_amount',
      ({ formatMoney }) =>
        `That is more than the open amount of ${formatMoney(openMinor, currency)}.`,
      'amount',
    );
  }
}

export function assertRefundAllowed(
  entry: PaymentEntry,
  { payments, currency }: { payments: readonly Payment[]; currency: string },
  today: IsoDate,
): void {
  assertEntryValid(entry, today);
  const { receivedMinor } = sumPayments(payments);
  if (entry.amountMinor > receivedMinor) {
    throw new RuleError(
      'refund_exceeds_received_amount',
      ({ formatMoney }) =>
        `That is more than the ${formatMoney(receivedMinor, currency)} you received.`,
      'amount',
    );
  }
  const earlierPayments = payments.filter((payment) => payment.date <= entry.date);
  if (entry.amountMinor > sumPayments(earlierPayments).receivedMinor) {
    const message = 'The money had not arrived by then. Choose a later day.';
    throw new RuleError('refund_before_payment', message, 'date');
  }
}

/** Returns by how much `payments` overpay the invoice or take back more than was recorded. */
function measureImbalance(claim: InvoiceClaim, payments: readonly Payment[]): number {
  const totals = sumPayments(payments);
  return (
    calculateBalance(claim, totals).overpaidMinor +
    Math.max(0, -totals.receivedMinor) +
    Math.max(0, -totals.writtenOffMinor)
  );
}

/** Returns why `payment`, one of an invoice's `payments`, cannot be voided, or null if it can. */
export function findVoidRefusal(
  payment: Payment,
  payments: readonly Payment[],
  claim: InvoiceClaim,
): string | null {
  if (payment.voidedAt !== null) return 'This entry is already voided.';
  const remainingPayments = payments.filter(({ id }) => id !== payment.id);
  const imbalanceChange =
    measureImbalance(claim, remainingPayments) - measureImbalance(claim, payments);
  if (payment.kind === 'transfer') {
    // Two phones that each reissue one invoice both move its money.
    const isDuplicate = payment.amountMinor < 0 && imbalanceChange < 0;
    return isDuplicate
      ? null
      : 'This money was moved when an invoice was reissued. To take it off, record a refund on the new invoice.';
  }
  if (imbalanceChange <= 0) return null;
  if (claim.isCancelled) return 'This invoice is cancelled, so its payments are final.';
  return payment.kind === 'refund'
    ? 'Without this refund the invoice would be overpaid. Void the later entry first.'
    : 'Some of this money was refunded. Void the refund first.';
}
