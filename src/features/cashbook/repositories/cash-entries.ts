import { findRecord } from '@/storage/records';

import type { CashEntry } from '@/domain/records/cash-entry';
import type { Transaction } from '@/storage/transaction';

export const OWNER_DEPOSIT_DESCRIPTION = 'Own money paid in';

export type CashEntryInput = Omit<CashEntry, 'createdAt'>;

/** Creates or updates a plain entry. The cashbook projection applies the cash rule. */
export async function saveCashEntry(tx: Transaction, input: CashEntryInput): Promise<void> {
  const storedEntry = await findRecord(tx.db, 'cashEntry', input.id);
  await tx.saveRecord('cashEntry', { ...input, createdAt: storedEntry?.createdAt ?? tx.now });
}
