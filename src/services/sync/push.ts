import { MAX_RECORD_BYTES } from '@/protocol/limits';
import { isFinalisedRecord } from '@/protocol/merge';
import {
  formatRecordKey,
  type PushedRecord,
  type PushReply,
  type RemoteRecord,
} from '@/protocol/sync';
import { findSyncStates, type SyncState } from '@/storage/apply-changes';
import { syncStates } from '@/storage/schema/local';
import { upsertRows } from '@/storage/sql-helpers';

import { discardTaxYears } from './discard-tax-years';
import { storeRemoteRecords } from './merge-records';
import { groupByEntity } from './sync-queries';
import { ApiError } from '../api/api-error';
import { setUploadState } from '../files/file-queries';

import type { PushBatch } from './push-batch';
import type { ApiClient } from '../api/api-client';
import type { Database } from '@/storage/database';
import type { Store } from '@/storage/store';
import type { Transaction } from '@/storage/transaction';

/** Returns, by key, the states of those `sentRecords` that were not edited during the push. */
async function findUnchangedStates(
  db: Database,
  sentRecords: PushedRecord[],
): Promise<Map<string, SyncState>> {
  const unchangedStates = new Map<string, SyncState>();
  for (const [entity, group] of groupByEntity(sentRecords)) {
    const recordIds = group.map((record) => record.recordId);
    const states = await findSyncStates(db, entity, recordIds);
    for (const record of group) {
      const state = states.get(record.recordId);
      if (state?.updatedAt === record.updatedAt)
        unchangedStates.set(formatRecordKey(record), state);
    }
  }
  return unchangedStates;
}

/** A record without a result, or edited during the push, stays dirty for the next batch. */
async function applyPushReply(
  tx: Transaction,
  sentRecords: PushedRecord[],
  reply: PushReply,
  installationId: string,
): Promise<void> {
  const states = await findUnchangedStates(tx.db, sentRecords);
  const finalisedKeys = new Set(
    sentRecords.filter(({ entity, data }) => isFinalisedRecord(entity, data)).map(formatRecordKey),
  );
  const nextStates: SyncState[] = [];
  const winners: RemoteRecord[] = [];

  for (const accepted of reply.accepted) {
    const state = states.get(formatRecordKey(accepted));
    if (state) nextStates.push({ ...state, dirty: false, remoteVersion: accepted.version });
  }
  for (const rejected of reply.rejected) {
    const state = states.get(formatRecordKey(rejected));
    if (state) nextStates.push({ ...state, rejection: rejected.reason });
  }
  for (const winner of reply.conflicts) {
    const state = states.get(formatRecordKey(winner));
    if (!state) continue;
    if (finalisedKeys.has(formatRecordKey(winner))) {
      nextStates.push({ ...state, rejection: 'recordId: another finalised document has it' });
      continue;
    }
    winners.push(winner);
    const isSeparateSetup = winner.entity === 'profile' && state.remoteVersion === 0;
    if (isSeparateSetup) await discardTaxYears(tx, installationId);
  }

  await upsertRows(tx.db, syncStates, [syncStates.entity, syncStates.recordId], nextStates);
  await storeRemoteRecords(tx, winners, installationId);
  await setUploadState(tx.db, reply.missingFileIds, 'pending');
}

async function requestPush(api: ApiClient, { records, byteLength }: PushBatch): Promise<PushReply> {
  if (byteLength > MAX_RECORD_BYTES) {
    const reason = `data: exceeds ${MAX_RECORD_BYTES} bytes`;
    const rejected = records.map(({ entity, recordId }) => ({ entity, recordId, reason }));
    return { accepted: [], conflicts: [], rejected, missingFileIds: [] };
  }
  const reply = await api.pushRecords(records);
  const resultCount = reply.accepted.length + reply.conflicts.length + reply.rejected.length;
  if (resultCount === 0 || resultCount > records.length) {
    throw new ApiError('invalid_reply', `${resultCount} results for ${records.length} records`);
  }
  return reply;
}

/** Pushes `batch` and records the outcome. An empty batch sends nothing. */
export async function pushBatch(store: Store, api: ApiClient, batch: PushBatch): Promise<void> {
  if (batch.records.length === 0) return;
  const reply = await requestPush(api, batch);
  await store.write((tx) => applyPushReply(tx, batch.records, reply, store.installationId));
}
