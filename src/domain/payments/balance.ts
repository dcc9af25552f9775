import { prorateAmount, sumBy } from '../decimal';

import type { Payment } from '../records/payment';

export interface PaymentTotals {
  /** What the client has paid, less refunds. It includes the part that a bank kept as its fee. */
  receivedMinor: number;
  writtenOffMinor: number;
}

export interface InvoiceBalance {
  openMinor: number;
  /** Above 0 only after a sync has merged payments or a cancellation from two phones. */
  overpaidMinor: number;
}

/** The amount that an invoice claims. A cancelled invoice claims nothing. */
export interface InvoiceClaim {
  grossMinor: number;
  isCancelled: boolean;
}

function isReceivedMoney(payment: Payment): boolean {
  return payment.voidedAt === null && payment.kind !== 'bad_debt';
}

function isWriteOff(payment: Payment): boolean {
  return payment.voidedAt === null && payment.kind === 'bad_debt';
}

export function sumPayments(payments: readonly Payment[]): PaymentTotals {
  return {
    receivedMinor: sumBy(payments.filter(isReceivedMoney), (payment) => payment.amountMinor),
    writtenOffMinor: sumBy(payments.filter(isWriteOff), (payment) => payment.amountMinor),
  };
}

export function calculateBalance(claim: InvoiceClaim, totals: PaymentTotals): InvoiceBalance {
  const claimedMinor = claim.isCancelled ? 0 : claim.grossMinor;
  const settledMinor = totals.receivedMinor + totals.writtenOffMinor;
  return {
    openMinor: claim.isCancelled ? 0 : Math.max(0, claimedMinor - settledMinor),
    overpaidMinor: Math.max(0, settledMinor - claimedMinor),
  };
}

/** Values `amountMinor` in the home currency at the average rate of the money received. */
export function convertAtReceivedRate(amountMinor: number, payments: readonly Payment[]): number {
  if (amountMinor === 0) return 0;
  const homeMinor = sumBy(payments.filter(isReceivedMoney), (payment) => payment.homeAmountMinor);
  return prorateAmount(homeMinor, amountMinor, sumPayments(payments).receivedMinor);
}
