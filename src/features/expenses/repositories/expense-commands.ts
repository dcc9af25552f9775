import { describeError, RuleError } from '@/domain/errors';
import { canReclaimVat } from '@/domain/expenses';
import {
  OWNER_DEPOSIT_DESCRIPTION,
  saveCashEntry,
} from '@/features/cashbook/repositories/cash-entries';
import { findRecord, getProfile, getRecord } from '@/storage/records';

import type { Expense } from '@/domain/records/expense';
import type { Runtime } from '@/services/runtime';
import type { FileContent } from '@/services/services';
import type { Transaction } from '@/storage/transaction';

export type ExpenseInput = Omit<Expense, 'isVatReclaimable' | 'receiptFileId' | 'createdAt'>;

/** Creates or updates an expense, keeping its receipt. VAT that cannot be reclaimed becomes cost. */
export async function saveExpense(tx: Transaction, input: ExpenseInput): Promise<void> {
  const storedExpense = await findRecord(tx.db, 'expense', input.id);
  const isVatReclaimable = canReclaimVat(await getProfile(tx.db), storedExpense);
  await tx.saveRecord('expense', {
    ...input,
    isVatReclaimable,
    netMinor: isVatReclaimable ? input.netMinor : input.netMinor + input.vatMinor,
    vatMinor: isVatReclaimable ? input.vatMinor : 0,
    receiptFileId: storedExpense?.receiptFileId ?? null,
    createdAt: storedExpense?.createdAt ?? tx.now,
  });
}

/** Saves a cash expense together with `depositMinor` of the owner's money, paid in on its date. */
export async function saveExpenseWithDeposit(
  tx: Transaction,
  input: ExpenseInput,
  depositMinor: number,
): Promise<void> {
  await saveCashEntry(tx, {
    id: tx.createId(),
    date: input.date,
    direction: 'in',
    amountMinor: depositMinor,
    description: OWNER_DEPOSIT_DESCRIPTION,
  });
  await saveExpense(tx, input);
}

/**
 * Stores `image` as the receipt of a saved expense; null removes the receipt. This is a separate
 * step, so that the expense is kept when there is no room for the file.
 */
export async function saveReceipt(
  { store, files }: Pick<Runtime, 'store' | 'files'>,
  expenseId: string,
  image: FileContent | null,
): Promise<void> {
  try {
    const receiptFileId = image && (await files.saveFile(image));
    await store.write(async (tx) => {
      const expense = await getRecord(tx.db, 'expense', expenseId);
      await tx.saveRecord('expense', { ...expense, receiptFileId });
    });
  } catch (error) {
    throw new RuleError(
      'receipt_not_saved',
      (formatter) =>
        `The expense is saved, but its receipt isn’t. ${describeError(error, formatter)}`,
    );
  }
}
