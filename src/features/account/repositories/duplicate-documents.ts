import { and, count, eq, gt, inArray, isNotNull, ne } from 'drizzle-orm';
import { z } from 'zod';

import { groupBy } from '@/domain/collections';
import { defineLocalValue } from '@/storage/local-values';
import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { documents } from '@/storage/schema/documents';

import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

/** The column in which the documents of each kind of duplicate agree. */
const SHARED_COLUMNS = {
  same_number: documents.number,
  same_draft: documents.draftId,
  same_source: documents.sourceDocumentId,
};
export type DuplicateKind = keyof typeof SHARED_COLUMNS;

export interface DuplicateGroup {
  key: string;
  kind: DuplicateKind;
  /** Oldest first. */
  summaries: DocumentSummary[];
}

export const keptDuplicatesValue = defineLocalValue('keptDuplicates', z.array(z.string()), []);

async function listGroupsOfKind(db: Database, kind: DuplicateKind): Promise<DuplicateGroup[]> {
  const column = SHARED_COLUMNS[kind];
  // This reads the column's index alone, so only the few repeated documents are loaded.
  const repeatedValues = db
    .select({ value: column })
    .from(documents)
    .where(isNotNull(column))
    .groupBy(column)
    .having(gt(count(), 1));
  const rows = await db
    .select({ value: column, summary: documentSummaries })
    .from(documents)
    .crossJoin(documentSummaries)
    .where(
      and(
        inArray(column, repeatedValues),
        isNotNull(documents.finalisedAt),
        kind === 'same_source' ? eq(documents.type, 'invoice') : undefined,
        eq(documentSummaries.id, documents.id),
        ne(documentSummaries.status, 'cancelled'),
      ),
    )
    .orderBy(documents.finalisedAt, documents.id);

  return [...groupBy(rows, (row) => row.value).values()]
    .filter((group) => group.length > 1)
    .map((group) => group.map((row) => row.summary))
    .map((summaries) => ({ kind, summaries, key: summaries.map(({ id }) => id).join() }));
}

/** Returns the finalised documents that phones duplicated, until they are cancelled or kept. */
export async function listDuplicateGroups(db: Database): Promise<DuplicateGroup[]> {
  const skippedKeys = new Set(await keptDuplicatesValue.read(db));
  const groups: DuplicateGroup[] = [];
  for (const kind of ['same_draft', 'same_source', 'same_number'] as const) {
    for (const group of await listGroupsOfKind(db, kind)) {
      if (!skippedKeys.has(group.key)) groups.push(group);
      skippedKeys.add(group.key);
    }
  }
  return groups;
}

/** Stops listing the group `key` on this phone. */
export async function keepDuplicates({ db }: Transaction, key: string): Promise<void> {
  await keptDuplicatesValue.write(db, [...(await keptDuplicatesValue.read(db)), key]);
}
