import { PROFILE_ID } from '@/domain/records/profile';
import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@/protocol/entities';
import { cryptography } from '@/services/device/cryptography';
import { findRecord } from '@/storage/records';
import { openStore } from '@/storage/store';

import { saveSampleBusiness } from './sample/sample-business';
import { clock } from './stand-ins/clock';
import { takeSampleRequest } from './url-parameters';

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

/** Stores the requested records before the first render, so that a deep link finds them. */
export async function seedDatabase(driver: SqlDriver): Promise<void> {
  const isSampleRequested = takeSampleRequest();
  const recordsJson = await window.takeInitialRecords?.();
  if (!isSampleRequested && !recordsJson) return;

  const store = await openStore({
    driver,
    getNow: clock.getNow,
    createId: cryptography.createId,
    createBackup: async () => undefined,
  });
  if (isSampleRequested) {
    const profile = await store.read((db) => findRecord(db, 'profile', PROFILE_ID));
    if (profile === null) await saveSampleBusiness(store);
    else console.warn('?sample needs an empty database. Run billwren.eraseLocalData() first.');
  }
  if (recordsJson) await store.write((tx) => saveRecordsByEntity(tx, JSON.parse(recordsJson)));
}
