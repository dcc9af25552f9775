import { countDaysBetween, toLocalDate, type IsoDate } from '@/domain/dates';
import { countFiles, listMissingReceiptIds } from '@/services/files/file-queries';
import {
  countRecordsAwaitingPush,
  countRejectedRecords,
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
  /** Records and files that the server refused. They are not counted as waiting. */
  rejectedCount: number;
}

export async function getSyncOverview(db: Database): Promise<SyncOverview> {
  return {
    lastSyncedAt: await lastSyncedAtValue.read(db),
    waitingRecordCount: await countRecordsAwaitingPush(db),
    waitingFileCount: await countFiles(db, 'pending'),
    missingReceiptCount: (await listMissingReceiptIds(db)).length,
    rejectedCount: (await countRejectedRecords(db)) + (await countFiles(db, 'rejected')),
  };
}

/** Counts the records and files that exist on this phone only. */
export async function countUnsyncedChanges(db: Database): Promise<number> {
  const { waitingRecordCount, waitingFileCount, rejectedCount } = await getSyncOverview(db);
  return waitingRecordCount + waitingFileCount + rejectedCount;
}

/** Returns the date of the oldest unsynced change if it is UPLOAD_WARNING_DAYS old, else null. */
export async function findOverdueChangeDate(db: Database, today: IsoDate): Promise<IsoDate | null> {
  const state = await findOldestAwaitingPush(db);
  if (!state) return null;
  const changeDate = toLocalDate(state.updatedAt);
  return countDaysBetween(changeDate, today) >= UPLOAD_WARNING_DAYS ? changeDate : null;
}
