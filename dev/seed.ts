import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@/protocol/entities';
import { cryptography } from '@/services/device/cryptography';
import { openStore } from '@/storage/store';

import { clock } from './stand-ins/clock';

import type { SqlDriver } from '@/storage/driver';
import type { Transaction } from '@/storage/transaction';

export type RecordsByEntity = { [E in EntityName]?: EntityRecord<E>[] };

declare global {
  interface Window {
    /** Defined by browser tests. Resolves to RecordsByEntity as JSON once, then to null. */
    takeInitialRecords?(): Promise<string | null>;
  }
}

export async function saveRecordsByEntity(
  tx: Transaction,
  records: RecordsByEntity,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const entityRecords = records[entity];
    if (entityRecords) await tx.saveRecords(entity, entityRecords);
  }
}

/** Stores a test's records before the first render, so that a deep link finds them. */
export async function seedDatabase(driver: SqlDriver): Promise<void> {
  const recordsJson = await window.takeInitialRecords?.();
  if (!recordsJson) return;
  const store = await openStore({
    driver,
    getNow: clock.getNow,
    createId: cryptography.createId,
    createBackup: async () => undefined,
  });
  await store.write((tx) => saveRecordsByEntity(tx, JSON.parse(recordsJson)));
}
