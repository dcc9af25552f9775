import { z } from 'zod';

import { fileIdSchema } from '@/domain/records/fields';

import type { EntityName, EntityRecord } from './entities';

export const MEDIA_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

export const mediaIdSchema = z.object({ id: fileIdSchema });

const FILE_ID_GETTERS: {
  [E in EntityName]?: (record: EntityRecord<E>) => string | null | undefined;
} = {
  profile: (profile) => profile.documentStyle.logoFileId,
  document: (document) => document.snapshot?.style.logoFileId,
  documentPdf: (pdf) => pdf.fileId,
  expense: (expense) => expense.receiptFileId,
};

/** Returns the file that `record` refers to. Phone and server delete files that none refers to. */
export function getReferencedFileId<E extends EntityName>(
  entity: E,
  record: EntityRecord<E> | null,
): string | null {
  return record === null ? null : (FILE_ID_GETTERS[entity]?.(record) ?? null);
}
