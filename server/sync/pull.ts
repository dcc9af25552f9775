import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { countBatchRecords } from '@/protocol/batch';

import { records } from './tables';
import { accounts } from '../account/tables';

import type { Session } from '../auth/sessions';
import type { Database } from '../database/connection';
import type { PullQuery } from '@/protocol/sync';

export interface PulledPage {
  /** An array of RemoteRecord as JSON text, which the server passes on without parsing it. */
  recordsJson: string;
  hasMore: boolean;
}

const recordsJsonColumn = sql<string>`json_agg(json_build_object(
  'entity', ${records.entity}, 'recordId', ${records.recordId}, 'version', ${records.version},
  'updatedAt', ${records.updatedAt}, 'installationId', ${records.installationId},
  'data', ${records.data}) order by ${records.version})::text`;

/** Returns the next page of records with a version above `since`. */
export async function pullRecords(
  db: Database,
  { accountId, epoch }: Session,
  { since, limit }: PullQuery,
): Promise<PulledPage> {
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
      if (!lastRow) return { recordsJson: '[]', hasMore: false };

      const [page] = await tx
        .select({ recordsJson: recordsJsonColumn })
        .from(records)
        .where(and(isAfterCursor, lte(records.version, lastRow.version)));
      return { recordsJson: page?.recordsJson ?? '[]', hasMore: sizes.length > recordCount };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
