import { and, eq, exists, isNotNull, isNull, lt, not } from 'drizzle-orm';

import { sumBy } from '@/domain/decimal';

import { mediaFiles } from './tables';
import { lockAccountRow } from '../account/accounts';
import { accounts } from '../account/tables';
import { records } from '../sync/tables';

import type { Database } from '../database/connection';

/** An offline phone may still hold a record that refers to the file. */
const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Marks files that no record refers to, and deletes those marked more than RETENTION_MS ago. */
export async function deleteUnreferencedFiles(db: Database, now: Date): Promise<void> {
  const isReferenced = exists(
    db
      .select({ fileId: records.fileId })
      .from(records)
      .where(and(eq(records.accountId, mediaFiles.accountId), eq(records.fileId, mediaFiles.id))),
  );
  await db
    .update(mediaFiles)
    .set({ unreferencedAt: null })
    .where(and(isNotNull(mediaFiles.unreferencedAt), isReferenced));
  await db
    .update(mediaFiles)
    .set({ unreferencedAt: now })
    .where(and(isNull(mediaFiles.unreferencedAt), not(isReferenced)));

  const isExpired = lt(mediaFiles.unreferencedAt, new Date(now.getTime() - RETENTION_MS));
  const owners = await db
    .selectDistinct({ accountId: mediaFiles.accountId })
    .from(mediaFiles)
    .where(isExpired);
  for (const { accountId } of owners) {
    await db.transaction(async (tx) => {
      const account = await lockAccountRow(tx, accountId);
      const deletedFiles = await tx
        .delete(mediaFiles)
        .where(and(eq(mediaFiles.accountId, accountId), isExpired, not(isReferenced)))
        .returning({ byteLength: mediaFiles.byteLength });
      const freedBytes = sumBy(deletedFiles, (file) => file.byteLength);
      await tx
        .update(accounts)
        .set({ storedBytes: account.storedBytes - freedBytes })
        .where(eq(accounts.id, accountId));
    });
  }
}
