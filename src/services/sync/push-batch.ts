import { and, eq } from 'drizzle-orm';

import { sumBy } from '@/domain/decimal';
import { countBatchRecords } from '@/protocol/batch';
import { formatRecordKey, type PushedRecord } from '@/protocol/sync';
import { findRecords } from '@/storage/records';
import { syncStates } from '@/storage/schema/local';

import { groupByEntity, isAwaitingPush } from './sync-queries';

import type { SyncState } from '@/storage/apply-changes';
import type { Database } from '@/storage/database';

export interface PushBatch {
  records: PushedRecord[];
  /** The size of the records' data. Only a batch of one record exceeds MAX_BATCH_BYTES. */
  byteLength: number;
}

async function loadBatch(db: Database, states: SyncState[]): Promise<PushBatch> {
  const dataByKey = new Map<string, object>();
  for (const [entity, group] of groupByEntity(states)) {
    const recordIds = group.map((state) => state.recordId);
    for (const [recordId, data] of await findRecords(db, entity, recordIds)) {
      dataByKey.set(formatRecordKey({ entity, recordId }), data);
    }
  }

  const encoder = new TextEncoder();
  const entries = states.map(({ entity, recordId, updatedAt, installationId, remoteVersion }) => {
    const data = dataByKey.get(formatRecordKey({ entity, recordId })) ?? null;
    return {
      record: { entity, recordId, updatedAt, installationId, remoteVersion, data },
      byteLength: encoder.encode(JSON.stringify(data)).byteLength,
    };
  });
  const fittingEntries = entries.slice(0, countBatchRecords(entries));
  return {
    records: fittingEntries.map((entry) => entry.record),
    byteLength: sumBy(fittingEntries, (entry) => entry.byteLength),
  };
}

/** Returns the profile if it is dirty, or else an empty batch. */
export async function readProfileBatch(db: Database): Promise<PushBatch> {
  const isDirtyProfile = and(eq(syncStates.entity, 'profile'), isAwaitingPush);
  return loadBatch(db, await db.select().from(syncStates).where(isDirtyProfile));
}

/**
 * Returns up to `limit` dirty records, oldest first. A dirty profile goes first and alone, so that
 * no amount is pushed in a home currency that the account has refused.
 */
export async function readPushBatch(db: Database, limit: number): Promise<PushBatch> {
  const profileBatch = await readProfileBatch(db);
  if (profileBatch.records.length > 0) return profileBatch;
  const states = await db
    .select()
    .from(syncStates)
    .where(isAwaitingPush)
    .orderBy(syncStates.updatedAt)
    .limit(limit);
  return loadBatch(db, states);
}
