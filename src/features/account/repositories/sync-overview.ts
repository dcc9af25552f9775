import { countDaysBetween, toLocalDate, type IsoDate } from '@/domain/dates';
import { countFiles, listMissingReceiptIds } from '@/services/files/file-queries';
import {
  countRecordsAwaitingPush,
  findOldestAwaitingPush,
  lastSyncedAtValue,
} from '@/services/sync/sync-queries';

import type { Database } from '@/storage/database';

const UPLOAD_WARNING_DAYS = 3;

export interface SyncOverview {
  lastSyncedAt: number | null;
  waitingRecordCount: number;
  waitingFileCount: number;
  missingReceiptCount: number;
}

export async function getSyncOverview(db: Database): Promise<SyncOverview> {
  return {
    lastSyncedAt: await lastSyncedAtValue.read(db),
    waitingRecordCount: await countRecordsAwaitingPush(db),
    waitingFileCount: await countFiles(db, 'pending'),
    missingReceiptCount: (await listMissingReceiptIds(db)).length,
  };
}

/** Returns the date of the oldest unsynced change if it is UPLOAD_WARNING_DAYS old, else null. */
export async function findOverdueChangeDate(db: Database, today: IsoDate): Promise<IsoDate | null> {
  const state = await findOldestAwaitingPush(db);
  if (!state) return null;
  const changeDate = toLocalDate(state.updatedAt);
  return countDaysBetween(changeDate, today) >= UPLOAD_WARNING_DAYS ? changeDate : null;
}
