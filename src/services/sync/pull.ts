import { seriesLetterValue } from '@/storage/local-values';

import { selectWinningRecords, storeRemoteRecords } from './merge-records';
import { pullCursorValue } from './sync-queries';

import type { ApiClient } from '../api/api-client';
import type { Store } from '@/storage/store';

export interface PullResult {
  hasMore: boolean;
  /** The share of the account's versions that this phone has, from 0 to 1. */
  progress: number;
}

/** Pulls the next page. Its records and the cursor are stored in one transaction. */
export async function pullPage(store: Store, api: ApiClient, limit: number): Promise<PullResult> {
  const since = await store.read(pullCursorValue.read);
  const { records, hasMore, lastVersion, seriesLetter } = await api.pullRecords({ since, limit });
  const cursor = records.at(-1)?.version ?? since;

  if (records.length > 0) {
    await store.write(async (tx) => {
      const winners = await selectWinningRecords(tx.db, records);
      await storeRemoteRecords(tx, winners, store.installationId);
      await pullCursorValue.write(tx.db, cursor);
    });
  }
  // A series that was taken over is used only once every number issued in it is on this phone.
  if (!hasMore && seriesLetter !== (await store.read(seriesLetterValue.read))) {
    await store.write(({ db }) => seriesLetterValue.write(db, seriesLetter));
  }
  return { hasMore, progress: cursor < lastVersion ? cursor / lastVersion : 1 };
}
