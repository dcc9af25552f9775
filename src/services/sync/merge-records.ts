import { PROFILE_ID, type Profile } from '@/domain/records/profile';
import { entitySchemas, type EntityName } from '@/protocol/entities';
import { isFinalisedRecord, resolveMerge } from '@/protocol/merge';
import { formatRecordKey, type RemoteRecord } from '@/protocol/sync';
import { findSyncStates, type StampedChange } from '@/storage/apply-changes';
import { findRecord, findRecords } from '@/storage/records';

import { restoreInvoicedClients } from './restore-clients';
import { findFinalisedIds, groupByEntity, hasUnsyncedMoney } from './sync-queries';
import { ApiError } from '../api/api-error';

import type { Document } from '@/domain/records/document';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

/** Returns those of `records` that win against this phone's revisions. */
export async function selectWinningRecords(
  db: Database,
  records: RemoteRecord[],
): Promise<RemoteRecord[]> {
  const winners: RemoteRecord[] = [];
  for (const [entity, group] of groupByEntity(records)) {
    const recordIds = group.map((record) => record.recordId);
    const states = await findSyncStates(db, entity, recordIds);
    const finalisedIds = await findFinalisedIds(
      db,
      entity === 'document' ? [...states.keys()] : [],
    );
    for (const record of group) {
      const state = states.get(record.recordId);
      const stored = state && { ...state, isFinalised: finalisedIds.has(record.recordId) };
      const incoming = { ...record, isFinalised: isFinalisedRecord(entity, record.data) };
      if (resolveMerge(stored, incoming) === 'replace') winners.push(record);
    }
  }
  return winners;
}

function toValidChange(record: RemoteRecord): StampedChange<EntityName> {
  const { recordId, updatedAt, installationId, version } = record;
  const change = { recordId, updatedAt, installationId, remoteVersion: version };
  if (record.data === null) return { ...change, data: null };
  const { data } = entitySchemas[record.entity].safeParse(record.data);
  if (data?.id !== recordId) {
    throw new ApiError('invalid_reply', `${formatRecordKey(record)} does not match its schema`);
  }
  return { ...change, data };
}

/** Unsynced amounts would silently change their meaning under another home currency. */
async function assertCompatibleCurrency(db: Database, records: RemoteRecord[]): Promise<void> {
  const incoming = records.find(({ entity }) => entity === 'profile')?.data as Profile | undefined;
  const stored = incoming && (await findRecord(db, 'profile', PROFILE_ID));
  if (stored && stored.currency !== incoming.currency && (await hasUnsyncedMoney(db))) {
    throw new ApiError('currency_mismatch', `${stored.currency} differs from ${incoming.currency}`);
  }
}

/** Stores `records` over this phone's revisions, without comparing their stamps. */
export async function storeRemoteRecords(
  tx: Transaction,
  records: RemoteRecord[],
  installationId: string,
): Promise<void> {
  await assertCompatibleCurrency(tx.db, records);
  const groups = groupByEntity(records);
  const deletedClientIds = (groups.get('client') ?? [])
    .filter((record) => record.data === null)
    .map((record) => record.recordId);
  const deletedClients = await findRecords(tx.db, 'client', deletedClientIds);

  for (const [entity, group] of groups) {
    await tx.applyRemoteChanges(entity, group.map(toValidChange));
  }

  const invoicedClientIds = (groups.get('document') ?? []).flatMap(
    ({ data }) => (data as Document | null)?.clientId ?? [],
  );
  const clientIds = [...new Set([...deletedClientIds, ...invoicedClientIds])];
  await restoreInvoicedClients(tx, { clientIds, deletedClients, installationId });
}
