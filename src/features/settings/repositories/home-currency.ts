import { isNotNull } from 'drizzle-orm';

import { RuleError } from '@/domain/errors';
import { hasFinalisedDocuments } from '@/features/documents/repositories/document-list';
import { getProfile, getRecord } from '@/storage/records';
import { cashEntries, expenses } from '@/storage/schema/books';
import { documents, payments } from '@/storage/schema/documents';
import { HAS_OPENING_AMOUNT, taxPayments, taxSettings } from '@/storage/schema/taxes';

import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export function describeFixedCurrency(currency: string): string {
  return `Your books already hold amounts in ${currency}, and another home currency would change what they mean. You can still invoice a client in any currency.`;
}

export async function hasRecordedMoney(db: Database): Promise<boolean> {
  if (await hasFinalisedDocuments(db)) return true;
  for (const table of [payments, expenses, cashEntries, taxPayments]) {
    if (await db.select({ id: table.id }).from(table).limit(1).get()) return true;
  }
  return (await db.$count(taxSettings, HAS_OPENING_AMOUNT)) > 0;
}

/** The stored rates convert to the previous home currency. No document is finalised yet. */
async function clearExchangeRates(tx: Transaction): Promise<void> {
  const rows = await tx.db
    .select({ id: documents.id })
    .from(documents)
    .where(isNotNull(documents.exchangeRate));
  for (const { id } of rows) {
    const draft = await getRecord(tx.db, 'document', id);
    await tx.saveRecord('document', { ...draft, exchangeRate: null });
  }
}

export async function changeHomeCurrency(tx: Transaction, currency: string): Promise<void> {
  const profile = await getProfile(tx.db);
  if (currency === profile.currency) return;
  if (await hasRecordedMoney(tx.db)) {
    throw new RuleError('home_currency_fixed', describeFixedCurrency(profile.currency), 'currency');
  }
  await tx.saveRecord('profile', { ...profile, currency });
  await clearExchangeRates(tx);
}
