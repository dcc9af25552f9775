import { eq } from 'drizzle-orm';

import { planPush } from './plan-push';
import { isProfileProtected } from './profile-rule';
import {
  findRemoteRecords,
  findRevisions,
  hasRecordedMoney,
  upsertRecords,
} from './record-queries';
import { assertStorageLimit, lockAccount } from '../account/accounts';
import { accounts } from '../account/tables';
import { assertProtocolVersion } from '../http/protocol-version';
import { findMissingFileIds } from '../media/files';

import type { ValidRecord } from './validate-records';
import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { PushReply } from '@/protocol/sync';

async function shouldKeepProfile(
  db: Database,
  accountId: string,
  pushedRecords: ValidRecord[],
): Promise<boolean> {
  const pushed = pushedRecords.find(({ entity }) => entity === 'profile');
  if (!pushed) return false;
  const [stored] = await findRemoteRecords(db, accountId, [pushed]);
  if (!stored) return false;
  return isProfileProtected(stored, pushed, await hasRecordedMoney(db, accountId));
}

/** Merges and stores one batch under the account lock. */
export function pushRecords(
  { db, config }: Pick<ServerContext, 'db' | 'config'>,
  session: Session,
  pushedRecords: ValidRecord[],
  protocolVersion: number,
): Promise<Omit<PushReply, 'rejected'>> {
  return db.transaction(async (tx) => {
    const account = await lockAccount(tx, session);
    assertProtocolVersion(protocolVersion, account.protocolVersion);
    const plan = planPush(pushedRecords, {
      revisions: await findRevisions(tx, account.id, pushedRecords),
      lastVersion: account.lastVersion,
      keepsProfile: await shouldKeepProfile(tx, account.id, pushedRecords),
    });

    if (plan.writes.length > 0) {
      assertStorageLimit(account, plan.addedBytes, config);
      await upsertRecords(tx, account.id, plan.writes);
      const storedBytes = account.storedBytes + plan.addedBytes;
      await tx
        .update(accounts)
        .set({ lastVersion: plan.lastVersion, storedBytes, protocolVersion })
        .where(eq(accounts.id, account.id));
    }
    return {
      accepted: plan.accepted,
      conflicts: await findRemoteRecords(tx, account.id, plan.conflictKeys),
      missingFileIds: await findMissingFileIds(tx, account.id, [...plan.fileIds]),
    };
  });
}
