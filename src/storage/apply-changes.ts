import { and, eq } from 'drizzle-orm';

import { PROJECTIONS } from './projections';
import { findRecords, writeRecordRows } from './records';
import { syncStates } from './schema/local';
import { isAnyOf, upsertRows } from './sql-helpers';

import type { Database } from './database';
import type { ChangeBatch, ChangeOrigin } from './projections/projection';
import type { EntityName, EntityRecord } from '@/protocol/entities';
import type { Stamp } from '@/protocol/merge';

export type SyncState = typeof syncStates.$inferSelect;

export interface StampedChange<E extends EntityName> extends Stamp {
  recordId: string;
  /** Null deletes the record. */
  data: EntityRecord<E> | null;
  remoteVersion: number;
}

export async function findSyncStates(
  db: Database,
  entity: EntityName,
  recordIds: readonly string[],
): Promise<Map<string, SyncState>> {
  const rows = await db
    .select()
    .from(syncStates)
    .where(and(eq(syncStates.entity, entity), isAnyOf(syncStates.recordId, recordIds)));
  return new Map(rows.map((row) => [row.recordId, row]));
}

/** The one write path: stores records and their stamps, then updates the derived tables. */
export async function applyChanges<E extends EntityName>(
  db: Database,
  entity: E,
  stampedChanges: readonly StampedChange<E>[],
  origin: ChangeOrigin,
): Promise<void> {
  const previousRecords = await findRecords(
    db,
    entity,
    stampedChanges.map(({ recordId }) => recordId),
  );

  await writeRecordRows(db, entity, {
    records: stampedChanges.flatMap(({ data }) => (data === null ? [] : [data])),
    deletedIds: stampedChanges.filter(({ data }) => data === null).map(({ recordId }) => recordId),
  });

  const states = stampedChanges.map(
    ({ recordId, updatedAt, installationId, remoteVersion, data }): SyncState => ({
      entity,
      recordId,
      updatedAt,
      installationId,
      remoteVersion,
      deleted: data === null,
      dirty: origin === 'local',
      rejection: null,
    }),
  );
  await upsertRows(db, syncStates, [syncStates.entity, syncStates.recordId], states);

  const changes = stampedChanges.map(({ recordId, data }) => ({
    id: recordId,
    previous: previousRecords.get(recordId) ?? null,
    current: data,
  }));
  for (const project of PROJECTIONS) await project(db, { entity, changes, origin } as ChangeBatch);
}
