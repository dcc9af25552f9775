import { and, eq, isNull } from 'drizzle-orm';

import { CashShortfallError } from '@/domain/cash/shortfall';
import { convertToHomeCurrency } from '@/domain/currency';
import { negateAmount } from '@/domain/decimal';
import { RuleError } from '@/domain/errors';
import {
  assertDateNotInFuture,
  assertPaymentAllowed,
  assertRefundAllowed,
  findVoidRefusal,
  type PaymentEntry,
} from '@/domain/payments/payment-rules';
import { getRecord } from '@/storage/records';
import { payments } from '@/storage/schema/documents';

import {
  findDocumentSummary,
  getFinalisedDocument,
  getSummaryForAction,
  listPayments,
} from './document-lookup';

import type { IsoDate } from '@/domain/dates';
import type { PaymentContent } from '@/domain/payments/clearing';
import type { Payment } from '@/domain/records/payment';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export interface WriteOffEntry {
  kind: 'bank_fee' | 'bad_debt';
  /** The default is today. */
  date?: IsoDate;
}

export function buildPaymentRecord(
  tx: Transaction,
  content: PaymentContent,
  date: IsoDate,
): Payment {
  return { ...content, id: tx.createId(), date, createdAt: tx.now, voidedAt: null };
}

async function savePayment(
  tx: Transaction,
  content: PaymentContent,
  date: IsoDate,
): Promise<Payment> {
  const payment = buildPaymentRecord(tx, content, date);
  await tx.saveRecord('payment', payment);
  return payment;
}

async function resolveHomeAmount(
  db: Database,
  invoiceId: string,
  entry: Pick<PaymentEntry, 'amountMinor' | 'homeAmountMinor'>,
): Promise<number> {
  const { currency, exchangeRate, snapshot } = await getFinalisedDocument(db, invoiceId);
  const { homeCurrency } = snapshot;
  if (currency !== homeCurrency && entry.homeAmountMinor !== undefined) {
    return entry.homeAmountMinor;
  }
  return convertToHomeCurrency(entry.amountMinor, { currency, homeCurrency, exchangeRate });
}

export async function recordPayment(
  tx: Transaction,
  invoiceId: string,
  entry: PaymentEntry,
): Promise<Payment> {
  const { amountMinor, method, date } = entry;
  const summary = await getSummaryForAction(tx, invoiceId, 'record_payment');
  assertPaymentAllowed(entry, summary, tx.today);
  const homeAmountMinor = await resolveHomeAmount(tx.db, invoiceId, entry);
  return savePayment(
    tx,
    { invoiceId, kind: 'payment', amountMinor, homeAmountMinor, method },
    date,
  );
}

/** Records money paid back to the client, which reopens that much of the invoice. */
export async function recordRefund(
  tx: Transaction,
  invoiceId: string,
  entry: PaymentEntry,
): Promise<Payment> {
  const { currency } = await getSummaryForAction(tx, invoiceId, 'refund');
  const invoicePayments = await listPayments(tx.db, invoiceId);
  assertRefundAllowed(entry, { payments: invoicePayments, currency }, tx.today);
  const content: PaymentContent = {
    invoiceId,
    kind: 'refund',
    amountMinor: negateAmount(entry.amountMinor),
    homeAmountMinor: negateAmount(await resolveHomeAmount(tx.db, invoiceId, entry)),
    method: entry.method,
  };
  return savePayment(tx, content, entry.date).catch((error: unknown) => {
    const isCashShortfall = error instanceof CashShortfallError;
    throw isCashShortfall ? new RuleError(error.code, error.userMessage, 'method') : error;
  });
}

function assertBadDebtDate(date: IsoDate, issueDate: IsoDate): void {
  if (date < issueDate) {
    const message = 'An invoice cannot be written off before its issue date.';
    throw new RuleError('write_off_before_issue_date', message, 'date');
  }
}

/** Records a refund and writes off the same amount, so that the open amount does not change. */
export async function refundAndWriteOff(
  tx: Transaction,
  invoiceId: string,
  entry: PaymentEntry,
): Promise<[refund: Payment, writeOff: Payment]> {
  const { amountMinor, date } = entry;
  const { issueDate } = await getSummaryForAction(tx, invoiceId, 'refund');
  assertBadDebtDate(date, issueDate);
  const refund = await recordRefund(tx, invoiceId, entry);
  const homeAmountMinor = await resolveHomeAmount(tx.db, invoiceId, { amountMinor });
  const writeOff = await savePayment(
    tx,
    { invoiceId, kind: 'bad_debt', amountMinor, homeAmountMinor, method: null },
    date,
  );
  return [refund, writeOff];
}

/** Settles the whole open amount as a bank fee or a bad debt. */
export async function writeOffRemainder(
  tx: Transaction,
  invoiceId: string,
  { kind, date = tx.today }: WriteOffEntry,
): Promise<Payment> {
  const summary = await getSummaryForAction(tx, invoiceId, 'write_off');
  assertDateNotInFuture(date, tx.today);
  if (kind === 'bad_debt') assertBadDebtDate(date, summary.issueDate);
  if (kind === 'bank_fee' && summary.receivedMinor <= 0) {
    const message = 'Record the payment first. The fee is what then remains open.';
    throw new RuleError('bank_fee_without_payment', message, 'kind');
  }
  const amounts = { amountMinor: summary.openMinor, homeAmountMinor: summary.openHomeMinor };
  return savePayment(tx, { invoiceId, kind, ...amounts, method: null }, date);
}

/** Both records of a transfer are written in one transaction, so they share `createdAt`. */
function findIncomingTransfer(db: Database, outgoing: Payment): Promise<Payment | undefined> {
  return db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.kind, 'transfer'),
        eq(payments.date, outgoing.date),
        eq(payments.createdAt, outgoing.createdAt),
        eq(payments.amountMinor, negateAmount(outgoing.amountMinor)),
        isNull(payments.voidedAt),
      ),
    )
    .get();
}

/** Marks a payment of any kind as mistaken. It stays in the history. */
export async function voidPayment(tx: Transaction, paymentId: string): Promise<void> {
  const payment = await getRecord(tx.db, 'payment', paymentId);
  const summary = await findDocumentSummary(tx.db, payment.invoiceId);
  const refusal = findVoidRefusal(payment, await listPayments(tx.db, payment.invoiceId), {
    grossMinor: summary?.totalMinor ?? 0,
    isCancelled: summary?.status === 'cancelled',
  });
  if (refusal !== null) throw new RuleError('void_refused', refusal);

  const counterpart = payment.kind === 'transfer' && (await findIncomingTransfer(tx.db, payment));
  const records = counterpart ? [payment, counterpart] : [payment];
  await tx.saveRecords(
    'payment',
    records.map((record) => ({ ...record, voidedAt: tx.now })),
  );
}
