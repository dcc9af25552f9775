import { createSession } from './sessions';
import { assertCurrentEpoch, createOrLockAccount } from '../account/accounts';
import { assignSeries } from '../account/series';
import { HttpError } from '../http/errors';
import { assertProtocolVersion } from '../http/protocol-version';
import { getHomeCurrency } from '../sync/profile-rule';
import { findSettingsRecords } from '../sync/record-queries';

import type { Identity } from './id-token';
import type { AccountRow } from '../account/tables';
import type { Database } from '../database/connection';
import type { SignInReply, SignInRequest } from '@/protocol/auth';
import type { RemoteRecord } from '@/protocol/sync';

/** Refuses a phone whose records must not be merged into `account`. */
export function assertCanJoinAccount(
  request: SignInRequest,
  account: Pick<AccountRow, 'id' | 'epoch'>,
  settings: RemoteRecord[],
): void {
  if (request.accountId !== undefined && request.accountId !== account.id) {
    throw new HttpError('account_mismatch', 'accountId differs from the subject of idToken');
  }
  if (request.epoch !== undefined) assertCurrentEpoch(request.epoch, account);

  const currency = getHomeCurrency(settings.find(({ entity }) => entity === 'profile'));
  if (currency && request.homeCurrency && request.homeCurrency !== currency) {
    throw new HttpError('currency_mismatch', `homeCurrency differs from the account's ${currency}`);
  }
}

/** Starts a session. A refusal rolls back, so it creates no account and assigns no series. */
export function signIn(
  db: Database,
  { accountId, email }: Identity,
  request: SignInRequest,
  protocolVersion: number,
): Promise<SignInReply> {
  return db.transaction(async (tx) => {
    const account = await createOrLockAccount(tx, accountId);
    assertProtocolVersion(protocolVersion, account.protocolVersion);
    const settings = await findSettingsRecords(tx, accountId);
    assertCanJoinAccount(request, account, settings);

    const { epoch, historyId } = account;
    const { installationId } = request;
    return {
      account: { id: accountId, email, epoch, historyId },
      tokens: await createSession(tx, { accountId, installationId, email, epoch }),
      seriesLetter: await assignSeries(tx, accountId, request),
      settings,
    };
  });
}
