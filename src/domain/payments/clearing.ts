import { negateAmount, sumBy } from '../decimal';
import { RuleError } from '../errors';
import { convertAtReceivedRate, sumPayments } from './balance';

import type { Document } from '../records/document';
import type { PaymentMethod } from '../records/fields';
import type { Payment } from '../records/payment';

export type PaymentContent = Omit<Payment, 'id' | 'date' | 'createdAt' | 'voidedAt'>;

export interface ClearingRequest {
  invoice: Pick<Document, 'id' | 'currency'>;
  /** The payments of `invoice`, oldest first. */
  payments: readonly Payment[];
  replacement?: Pick<Document, 'id' | 'currency' | 'grossMinor'>;
  /** The default is the method of the latest payment. */
  refundMethod?: PaymentMethod;
}

export interface ReceivedMoneySplit {
  transferredMinor: number;
  refundedMinor: number;
}

/** `payments` must be ordered oldest first. */
export function getLatestPaymentMethod(payments: readonly Payment[]): PaymentMethod {
  const latestPayment = payments
    .filter((payment) => payment.kind === 'payment' && payment.voidedAt === null)
    .at(-1);
  return latestPayment?.method ?? 'bank';
}

/** The replacement takes received money up to its total, and the excess is refunded. */
export function splitReceivedMoney(request: ClearingRequest): ReceivedMoneySplit {
  const { invoice, payments, replacement } = request;
  const receivedMinor = Math.max(0, sumPayments(payments).receivedMinor);
  if (receivedMinor > 0 && replacement && replacement.currency !== invoice.currency) {
    const message = `Money was received in ${invoice.currency}, so keep that currency.`;
    throw new RuleError('replacement_currency_differs', message, 'currency');
  }
  const transferredMinor = Math.min(receivedMinor, replacement?.grossMinor ?? 0);
  return { transferredMinor, refundedMinor: receivedMinor - transferredMinor };
}

/**
 * Returns the entries that bring an invoice's payments to 0 so that it can be cancelled.
 * They offset the earlier entries instead of voiding them, which leaves past periods unchanged.
 */
export function buildClearingEntries(request: ClearingRequest): PaymentContent[] {
  const { invoice, payments, replacement } = request;
  const { transferredMinor, refundedMinor } = splitReceivedMoney(request);
  const receivedHomeMinor = convertAtReceivedRate(transferredMinor + refundedMinor, payments);
  const transferredHomeMinor = convertAtReceivedRate(transferredMinor, payments);
  const badDebts = payments.filter(
    ({ kind, voidedAt }) => kind === 'bad_debt' && voidedAt === null,
  );

  const entries: PaymentContent[] = [
    {
      invoiceId: invoice.id,
      kind: 'bad_debt',
      amountMinor: negateAmount(sumBy(badDebts, (payment) => payment.amountMinor)),
      homeAmountMinor: negateAmount(sumBy(badDebts, (payment) => payment.homeAmountMinor)),
      method: null,
    },
    {
      invoiceId: invoice.id,
      kind: 'transfer',
      amountMinor: negateAmount(transferredMinor),
      homeAmountMinor: negateAmount(transferredHomeMinor),
      method: null,
    },
    {
      invoiceId: invoice.id,
      kind: 'refund',
      amountMinor: negateAmount(refundedMinor),
      homeAmountMinor: transferredHomeMinor - receivedHomeMinor,
      method: request.refundMethod ?? getLatestPaymentMethod(payments),
    },
  ];
  if (replacement) {
    entries.push({
      invoiceId: replacement.id,
      kind: 'transfer',
      amountMinor: transferredMinor,
      homeAmountMinor: transferredHomeMinor,
      method: null,
    });
  }
  return entries.filter((entry) => entry.amountMinor !== 0);
}
