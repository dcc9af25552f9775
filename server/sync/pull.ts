import { and, eq, gt, lte } from 'drizzle-orm';

import { countBatchRecords } from '@/protocol/batch';

import { remoteRecordColumns } from './record-queries';
import { records } from './tables';
import { accounts } from '../account/tables';

import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { PullQuery, PullReply } from '@/protocol/sync';

/** Returns the next page of records with a version above `since`. */
export async function pullRecords(
  db: Database,
  { accountId, epoch }: Session,
  { since, limit }: PullQuery,
): Promise<Pick<PullReply, 'records' | 'hasMore'>> {
  const isAfterCursor = and(eq(records.accountId, accountId), gt(records.version, since));

  // The sizes decide where the page ends, so both queries must see one snapshot.
  return db.transaction(
    async (tx) => {
      const sizes = await tx
        .select({ version: records.version, byteLength: records.byteLength })
        .from(records)
        .innerJoin(accounts, and(eq(accounts.id, accountId), eq(accounts.epoch, epoch)))
        .where(isAfterCursor)
        .orderBy(records.version)
        .limit(limit + 1);
      const recordCount = countBatchRecords(sizes.slice(0, limit));
      const lastRow = sizes[recordCount - 1];
      if (!lastRow) return { records: [], hasMore: false };

      const page = await tx
        .select(remoteRecordColumns)
        .from(records)
        .where(and(isAfterCursor, lte(records.version, lastRow.version)))
        .orderBy(records.version);
      return { records: page, hasMore: sizes.length > recordCount };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
