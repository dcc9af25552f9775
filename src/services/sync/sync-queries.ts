import { and, eq, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { z } from 'zod';

import { groupBy } from '@/domain/collections';
import { MONEY_ENTITIES } from '@/protocol/sync';
import { defineLocalValue } from '@/storage/local-values';
import { documents } from '@/storage/schema/documents';
import { syncStates } from '@/storage/schema/local';
import { HAS_OPENING_AMOUNT, taxSettings } from '@/storage/schema/taxes';
import { isAnyOf } from '@/storage/sql-helpers';

import { requeueFiles } from '../files/file-queries';

import type { EntityName } from '@/protocol/entities';
import type { SyncState } from '@/storage/apply-changes';
import type { Database } from '@/storage/database';

/** The version of the last record that was pulled. */
export const pullCursorValue = defineLocalValue('pullCursor', z.int(), 0);
export const lastSyncedAtValue = defineLocalValue('lastSyncedAt', z.int().nullable(), null);

// SQLite uses the partial index only when the query repeats its condition as a literal.
const isDirty = sql`${syncStates.dirty} = 1`;
export const isAwaitingPush = and(isDirty, isNull(syncStates.rejection));
const isRejected = and(isDirty, isNotNull(syncStates.rejection));

export function groupByEntity<T extends { entity: EntityName }>(items: T[]): Map<EntityName, T[]> {
  return groupBy(items, (item) => item.entity);
}

export function countRecordsAwaitingPush(db: Database): Promise<number> {
  return db.$count(syncStates, isAwaitingPush);
}

export function findOldestAwaitingPush(db: Database): Promise<SyncState | undefined> {
  return db
    .select()
    .from(syncStates)
    .where(isAwaitingPush)
    .orderBy(syncStates.updatedAt)
    .limit(1)
    .get();
}

export function countRejectedRecords(db: Database): Promise<number> {
  return db.$count(syncStates, isRejected);
}

export function listRejectedRecords(db: Database): Promise<SyncState[]> {
  return db.select().from(syncStates).where(isRejected).orderBy(syncStates.updatedAt);
}

/** Whether an amount that depends on the home currency has not reached the server yet. */
export async function hasUnsyncedMoney(db: Database): Promise<boolean> {
  const isMoney = or(
    inArray(syncStates.entity, MONEY_ENTITIES),
    isNotNull(documents.finalisedAt),
    HAS_OPENING_AMOUNT,
  );
  const rows = await db
    .select({ recordId: syncStates.recordId })
    .from(syncStates)
    .leftJoin(documents, eq(documents.id, syncStates.recordId))
    .leftJoin(taxSettings, eq(taxSettings.id, syncStates.recordId))
    .where(and(isDirty, eq(syncStates.deleted, false), isMoney))
    .limit(1);
  return rows.length > 0;
}

export async function retryRejectedUploads(db: Database): Promise<void> {
  await db.update(syncStates).set({ rejection: null }).where(isRejected);
  await requeueFiles(db, 'rejected');
}

/** Makes the next sync pull from the start, and upload every record and file. */
export async function resetSyncProgress(db: Database): Promise<void> {
  await pullCursorValue.write(db, 0);
  await db.update(syncStates).set({ dirty: true }).where(eq(syncStates.dirty, false));
  await requeueFiles(db, 'uploaded');
}

export async function findFinalisedIds(db: Database, documentIds: string[]): Promise<Set<string>> {
  if (documentIds.length === 0) return new Set();
  const rows = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(isAnyOf(documents.id, documentIds), isNotNull(documents.finalisedAt)));
  return new Set(rows.map((row) => row.id));
}
