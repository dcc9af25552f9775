import { desc, inArray } from 'drizzle-orm';

import { taxKindSchema, type TaxKind, type TaxPayment } from '@/domain/records/tax-payment';
import { getRecord } from '@/storage/records';
import { taxPayments, taxSettings } from '@/storage/schema/taxes';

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

/** Returns sales tax, and the tax on profit of each legal form that the business has had. */
export async function listApplicableTaxKinds(db: Database): Promise<TaxKind[]> {
  const rows = await db.selectDistinct({ legalForm: taxSettings.legalForm }).from(taxSettings);
  const legalForms = rows.map((row) => row.legalForm);
  const isApplicable = {
    income: legalForms.includes('sole') || legalForms.length === 0,
    corporate: legalForms.includes('corporation'),
    sales: true,
  };
  return taxKindSchema.options.filter((kind) => isApplicable[kind]);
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
