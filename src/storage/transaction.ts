import { toLocalDate, type IsoDate } from '@/domain/dates';
import { entitySchemas, type EntityName, type EntityRecord } from '@/protocol/entities';
import { getNextUpdatedAt } from '@/protocol/merge';

import { applyChanges, findSyncStates, type StampedChange } from './apply-changes';

import type { Database } from './database';
import type { ChangeOrigin } from './projections/projection';

export interface Transaction {
  /** For reads, and for writes to local tables. Records are written through the methods below. */
  db: Database;
  now: number;
  today: IsoDate;
  createId(): string;
  saveRecord<E extends EntityName>(entity: E, record: EntityRecord<E>): Promise<void>;
  saveRecords<E extends EntityName>(entity: E, records: readonly EntityRecord<E>[]): Promise<void>;
  deleteRecord(entity: EntityName, id: string): Promise<void>;
  /** Stores validated revisions from the server, which have already won their merge. */
  applyRemoteChanges<E extends EntityName>(entity: E, changes: StampedChange<E>[]): Promise<void>;
}

export interface TransactionOptions {
  db: Database;
  now: number;
  installationId: string;
  createId(): string;
  onChange(entity: EntityName, origin: ChangeOrigin): void;
}

export function createTransaction(options: TransactionOptions): Transaction {
  const { db, now, installationId, createId } = options;

  async function applyAndReport<E extends EntityName>(
    entity: E,
    changes: StampedChange<E>[],
    origin: ChangeOrigin,
  ): Promise<void> {
    if (changes.length === 0) return;
    await applyChanges(db, entity, changes, origin);
    options.onChange(entity, origin);
  }

  async function applyLocalChanges<E extends EntityName>(
    entity: E,
    changes: Pick<StampedChange<E>, 'recordId' | 'data'>[],
  ): Promise<void> {
    const states = await findSyncStates(
      db,
      entity,
      changes.map(({ recordId }) => recordId),
    );
    const stampedChanges = changes.map((change) => {
      const state = states.get(change.recordId);
      return {
        ...change,
        installationId,
        updatedAt: getNextUpdatedAt(now, state?.updatedAt),
        remoteVersion: state?.remoteVersion ?? 0,
      };
    });
    await applyAndReport(entity, stampedChanges, 'local');
  }

  async function saveRecords<E extends EntityName>(
    entity: E,
    records: readonly EntityRecord<E>[],
  ): Promise<void> {
    const changes = records.map((record) => ({
      recordId: record.id,
      data: entitySchemas[entity].parse(record) as EntityRecord<E>,
    }));
    await applyLocalChanges(entity, changes);
  }

  return {
    db,
    now,
    today: toLocalDate(now),
    createId,
    saveRecords,
    saveRecord: (entity, record) => saveRecords(entity, [record]),
    deleteRecord: (entity, recordId) => applyLocalChanges(entity, [{ recordId, data: null }]),
    applyRemoteChanges: (entity, changes) => applyAndReport(entity, changes, 'remote'),
  };
}
