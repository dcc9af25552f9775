import { PROFILE_ID } from '@/domain/records/profile';
import { seriesLetterValue } from '@/storage/local-values';
import { findRecord } from '@/storage/records';

import { accountBindingValue, type AccountBinding } from './session';
import { discardTaxYears } from '../sync/discard-tax-years';
import { storeRemoteRecords } from '../sync/merge-records';
import { resetSyncProgress } from '../sync/sync-queries';

import type { SignInReply, SignInRequest } from '@/protocol/auth';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export interface SignInOptions {
  /** The user has agreed to upload this phone's books to an account whose data was deleted. */
  acceptsNewEpoch?: boolean;
}

/** Returns the conditions that the server checks before it lets this database join an account. */
export async function readSignInConditions(
  db: Database,
  { acceptsNewEpoch }: SignInOptions,
): Promise<Omit<SignInRequest, 'idToken' | 'installationId'>> {
  const binding = await accountBindingValue.read(db);
  if (binding && !acceptsNewEpoch) {
    const seriesLetter = await seriesLetterValue.read(db);
    return { accountId: binding.id, epoch: binding.epoch, seriesLetter };
  }
  const profile = await findRecord(db, 'profile', PROFILE_ID);
  return { accountId: binding?.id, homeCurrency: profile?.currency };
}

/** Binds the database to the account in `reply`, and returns the binding. */
export async function bindAccount(
  tx: Transaction,
  { account, seriesLetter, settings }: SignInReply,
  installationId: string,
): Promise<AccountBinding> {
  const previousBinding = await accountBindingValue.read(tx.db);
  const isJoining = previousBinding?.epoch !== account.epoch;
  if (isJoining || previousBinding.historyId !== account.historyId) await resetSyncProgress(tx.db);

  if (isJoining && settings.some(({ entity }) => entity === 'profile')) {
    await discardTaxYears(tx, installationId);
    await storeRemoteRecords(tx, settings, installationId);
  }

  const binding = { ...account, isSyncEnabled: true };
  await accountBindingValue.write(tx.db, binding);
  await seriesLetterValue.write(tx.db, seriesLetter);
  return binding;
}
