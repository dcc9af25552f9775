import { eq } from 'drizzle-orm';

import { accounts, type AccountRow } from './tables';
import { HttpError } from '../http/errors';

import type { Session } from '../auth/sessions';
import type { ServerConfig } from '../config';
import type { Database } from '../database/connection';

export function assertCurrentEpoch(epoch: number, account: Pick<AccountRow, 'epoch'>): void {
  if (epoch !== account.epoch) {
    throw new HttpError('stale_epoch', `The data of epoch ${epoch} was deleted`);
  }
}

/** Locks the account's row until `tx` ends. */
export async function lockAccountRow(tx: Database, accountId: string): Promise<AccountRow> {
  const [account] = await tx
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('update');
  if (!account) throw new HttpError('unauthorised', 'The account does not exist');
  return account;
}

export async function createOrLockAccount(tx: Database, accountId: string): Promise<AccountRow> {
  await tx.insert(accounts).values({ id: accountId }).onConflictDoNothing();
  return lockAccountRow(tx, accountId);
}

/** Starts a write. The epoch is checked again, as a deletion may have held the lock before. */
export async function lockAccount(tx: Database, session: Session): Promise<AccountRow> {
  const account = await lockAccountRow(tx, session.accountId);
  assertCurrentEpoch(session.epoch, account);
  return account;
}

/** A write that adds no bytes is allowed even above the limit. */
export function assertStorageLimit(
  account: AccountRow,
  addedBytes: number,
  { ACCOUNT_STORAGE_MB }: ServerConfig,
): void {
  if (addedBytes > 0 && account.storedBytes + addedBytes > ACCOUNT_STORAGE_MB * 1024 * 1024) {
    throw new HttpError('storage_limit', `The account would exceed ${ACCOUNT_STORAGE_MB} MB`);
  }
}
