import { desc, inArray } from 'drizzle-orm';

import { getRecord } from '@/storage/records';
import { taxPayments } from '@/storage/schema/taxes';

import type { TaxPayment } from '@/domain/records/tax-payment';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export type TaxPaymentInput = Omit<TaxPayment, 'id' | 'createdAt'>;

/** Returns the payments and refunds that are for `taxYears`, newest first. */
export async function listTaxPayments(
  db: Database,
  taxYears: readonly number[],
): Promise<TaxPayment[]> {
  return db
    .select()
    .from(taxPayments)
    .where(inArray(taxPayments.taxYear, taxYears))
    .orderBy(desc(taxPayments.date), desc(taxPayments.createdAt));
}

/** Creates a tax payment, or replaces the one with `taxPaymentId`. */
export async function saveTaxPayment(
  tx: Transaction,
  input: TaxPaymentInput,
  taxPaymentId?: string,
): Promise<void> {
  const identity =
    taxPaymentId === undefined
      ? { id: tx.createId(), createdAt: tx.now }
      : await getRecord(tx.db, 'taxPayment', taxPaymentId);
  await tx.saveRecord('taxPayment', { ...identity, ...input });
}
