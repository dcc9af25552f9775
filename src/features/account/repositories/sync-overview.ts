import { countFiles } from '@/services/files/file-queries';
import { countRecordsAwaitingPush, lastSyncedAtValue } from '@/services/sync/sync-queries';

import type { Database } from '@/storage/database';

export interface SyncOverview {
  lastSyncedAt: number | null;
  waitingRecordCount: number;
  waitingFileCount: number;
}

export async function getSyncOverview(db: Database): Promise<SyncOverview> {
  return {
    lastSyncedAt: await lastSyncedAtValue.read(db),
    waitingRecordCount: await countRecordsAwaitingPush(db),
    waitingFileCount: await countFiles(db, 'pending'),
  };
}
