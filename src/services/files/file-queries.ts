import { and, eq, isNull, lt, not, sql, type SQL } from 'drizzle-orm';

import { fileReferences, storedFiles } from '@/storage/schema/local';
import { isAnyOf } from '@/storage/sql-helpers';

import type { Database } from '@/storage/database';

export type StoredFile = typeof storedFiles.$inferSelect;
type UploadState = StoredFile['uploadState'];

const isReferenced = sql`exists (
  select 1 from ${fileReferences} where ${fileReferences.fileId} = ${storedFiles.id})`;

/** A file that no record refers to, such as an abandoned scan, is in no queue. */
function isQueuedAs(uploadState: UploadState): SQL | undefined {
  return and(eq(storedFiles.uploadState, uploadState), isReferenced);
}

export function findStoredFile(db: Database, fileId: string): Promise<StoredFile | undefined> {
  return db.select().from(storedFiles).where(eq(storedFiles.id, fileId)).get();
}

export function findNextUpload(db: Database): Promise<StoredFile | undefined> {
  return db.select().from(storedFiles).where(isQueuedAs('pending')).limit(1).get();
}

export function countFiles(db: Database, uploadState: UploadState): Promise<number> {
  return db.$count(storedFiles, isQueuedAs(uploadState));
}

/** Returns the ids of the receipts that expenses refer to and that this phone lacks. */
export async function listMissingReceiptIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectDistinct({ fileId: fileReferences.fileId })
    .from(fileReferences)
    .leftJoin(storedFiles, eq(storedFiles.id, fileReferences.fileId))
    .where(and(eq(fileReferences.entity, 'expense'), isNull(storedFiles.id)));
  return rows.map((row) => row.fileId);
}

export function listUnreferencedFiles(db: Database, savedBefore: number): Promise<StoredFile[]> {
  return db
    .select()
    .from(storedFiles)
    .where(and(lt(storedFiles.savedAt, savedBefore), not(isReferenced)));
}

export async function setUploadState(
  db: Database,
  fileIds: string[],
  uploadState: UploadState,
): Promise<void> {
  if (fileIds.length === 0) return;
  await db.update(storedFiles).set({ uploadState }).where(isAnyOf(storedFiles.id, fileIds));
}

/** Queues every file whose state is `uploadState` for another upload. */
export async function requeueFiles(db: Database, uploadState: UploadState): Promise<void> {
  await db
    .update(storedFiles)
    .set({ uploadState: 'pending' })
    .where(eq(storedFiles.uploadState, uploadState));
}
