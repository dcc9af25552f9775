import { hash } from 'node:crypto';

import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { MEDIA_TYPES } from '@/protocol/media';

import { mediaFiles } from './tables';
import { assertStorageLimit, lockAccount } from '../account/accounts';
import { accounts } from '../account/tables';
import { HttpError } from '../http/errors';

import type { Session } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { UploadedFile } from '../http/uploads';

function matchesFiles(accountId: string, fileIds: string[]): SQL | undefined {
  return and(eq(mediaFiles.accountId, accountId), inArray(mediaFiles.id, fileIds));
}

export async function findMissingFileIds(
  db: Database,
  accountId: string,
  fileIds: string[],
): Promise<string[]> {
  if (fileIds.length === 0) return [];
  const rows = await db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(matchesFiles(accountId, fileIds));
  const storedIds = new Set(rows.map((row) => row.id));
  return fileIds.filter((id) => !storedIds.has(id));
}

export function assertValidFile(id: string, { content, mimeType }: UploadedFile): void {
  if (!MEDIA_TYPES.includes(mimeType)) {
    throw new HttpError('unsupported_media_type', `Expected one of ${MEDIA_TYPES.join(', ')}`);
  }
  if (hash('sha256', content) !== id) {
    throw new HttpError('hash_mismatch', 'id is not the SHA-256 hash of the file');
  }
}

/** Stores `file` under `id`. A repeated upload only restarts its retention period. */
export async function saveFile(
  { db, config }: ServerContext,
  session: Session,
  id: string,
  file: UploadedFile,
): Promise<void> {
  assertValidFile(id, file);
  const { byteLength } = file.content;

  await db.transaction(async (tx) => {
    const account = await lockAccount(tx, session);
    const { rowCount } = await tx
      .update(mediaFiles)
      .set({ unreferencedAt: null })
      .where(matchesFiles(account.id, [id]));
    if (rowCount === 1) return;

    assertStorageLimit(account, byteLength, config);
    await tx.insert(mediaFiles).values({ accountId: account.id, id, byteLength, ...file });
    await tx
      .update(accounts)
      .set({ storedBytes: account.storedBytes + byteLength })
      .where(eq(accounts.id, account.id));
  });
}

export async function getFile(db: Database, accountId: string, id: string): Promise<UploadedFile> {
  const [file] = await db
    .select({ content: mediaFiles.content, mimeType: mediaFiles.mimeType })
    .from(mediaFiles)
    .where(matchesFiles(accountId, [id]));
  if (!file) throw new HttpError('not_found', `The account has no file ${id}`);
  return file;
}
