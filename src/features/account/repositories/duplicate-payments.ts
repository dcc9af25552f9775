import { and, desc, eq, isNull, lt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { payments } from '@/storage/schema/documents';
import { syncStates } from '@/storage/schema/local';

import { keptDuplicatesValue } from './duplicate-documents';

import type { Payment } from '@/domain/records/payment';
import type { Database } from '@/storage/database';

/** Only the latest payments are compared, so the cost does not grow with the books. */
const COMPARED_PAYMENT_COUNT = 500;

export interface DuplicatePayment {
  key: string;
  kind: 'same_payment';
  payment: Payment;
  invoice: DocumentSummary;
}

/**
 * Returns the part payments that two phones recorded with the same invoice, date and amount, until
 * one is voided or both are kept. An overpaid invoice is left out, as it is listed on its own.
 */
export async function listDuplicatePayments(db: Database): Promise<DuplicatePayment[]> {
  const isActivePayment = and(eq(payments.kind, 'payment'), isNull(payments.voidedAt));
  const latest = db
    .select()
    .from(payments)
    .where(isActivePayment)
    .orderBy(desc(payments.date))
    .limit(COMPARED_PAYMENT_COUNT)
    .as('latest');
  const latestStates = alias(syncStates, 'latest_states');
  const rows = await db
    .select({ otherId: latest.id, payment: payments, invoice: documentSummaries })
    .from(latest)
    .crossJoin(payments)
    .crossJoin(latestStates)
    .crossJoin(syncStates)
    .crossJoin(documentSummaries)
    .where(
      and(
        isActivePayment,
        eq(payments.invoiceId, latest.invoiceId),
        // The unary plus makes SQLite search by invoice, not through all payments of the date.
        eq(sql`+${payments.date}`, latest.date),
        eq(payments.amountMinor, latest.amountMinor),
        eq(latestStates.entity, 'payment'),
        eq(latestStates.recordId, latest.id),
        eq(syncStates.entity, 'payment'),
        eq(syncStates.recordId, payments.id),
        // The installations differ, and each pair is returned once.
        lt(latestStates.installationId, syncStates.installationId),
        eq(documentSummaries.id, payments.invoiceId),
        eq(documentSummaries.overpaidMinor, 0),
        ne(documentSummaries.status, 'cancelled'),
        // Two full payments that are not an overpayment were resolved by a refund.
        lt(payments.amountMinor, documentSummaries.totalMinor),
      ),
    );

  const keptKeys = await keptDuplicatesValue.read(db);
  return rows
    .map(({ otherId, payment, invoice }): DuplicatePayment => {
      return { kind: 'same_payment', key: `${otherId},${payment.id}`, payment, invoice };
    })
    .filter(({ key }) => !keptKeys.includes(key));
}
