import { and, eq } from 'drizzle-orm';

import { getReferencedFileId } from '@/protocol/media';

import { fileReferences } from '../schema/local';
import { insertRows, isAnyOf } from '../sql-helpers';

import type { Projection, RecordChange } from './projection';
import type { EntityName } from '@/protocol/entities';

export const projectFileReferences: Projection = async (db, { entity, changes }) => {
  const outdatedIds: string[] = [];
  const newRows: (typeof fileReferences.$inferInsert)[] = [];
  for (const { id, previous, current } of changes as RecordChange<EntityName>[]) {
    const previousFileId = getReferencedFileId(entity, previous);
    const fileId = getReferencedFileId(entity, current);
    if (fileId === previousFileId) continue;
    if (previousFileId !== null) outdatedIds.push(id);
    if (fileId !== null) newRows.push({ entity, recordId: id, fileId });
  }

  if (outdatedIds.length > 0) {
    await db
      .delete(fileReferences)
      .where(and(eq(fileReferences.entity, entity), isAnyOf(fileReferences.recordId, outdatedIds)));
  }
  await insertRows(db, fileReferences, newRows);
};
