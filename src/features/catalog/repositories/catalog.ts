import { desc, sql } from 'drizzle-orm';

import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { findRecords } from '@/storage/records';
import { catalogItems } from '@/storage/schema/business';
import { documentSummaries } from '@/storage/schema/document-summaries';
import { documents } from '@/storage/schema/documents';
import { matchesSearch } from '@/storage/sql-helpers';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

export type CatalogItemInput = Omit<CatalogItem, 'id'>;

/** Usage is counted over this many of the latest documents. */
const USAGE_DOCUMENT_COUNT = 100;

/** Updates the item `itemId`, or creates one when it is omitted. */
export async function saveCatalogItem(
  tx: Transaction,
  input: CatalogItemInput,
  itemId = tx.createId(),
): Promise<CatalogItem> {
  const item = { ...input, id: itemId };
  await tx.saveRecord('catalogItem', item);
  return item;
}

export function listCatalogItems(
  db: Database,
  search: string,
  cursor: Cursor,
  pageSize?: number,
): Promise<Page<CatalogItem>> {
  return selectPage(db.select().from(catalogItems), {
    where: matchesSearch(catalogItems.searchText, search),
    sortColumns: [catalogItems.searchText, catalogItems.id],
    direction: 'asc',
    getSortKey: (row) => [row.searchText, row.id],
    cursor,
    pageSize,
  });
}

/** Returns the items that the latest documents use most, then other items by name. */
export async function listMostUsedCatalogItems(
  db: Database,
  limit: number,
): Promise<CatalogItem[]> {
  const latestDocumentIds = db
    .select({ id: documentSummaries.id })
    .from(documentSummaries)
    .orderBy(desc(documentSummaries.recordedAt))
    .limit(USAGE_DOCUMENT_COUNT);
  const usedIdRows = await db.values<[string]>(sql`
    select line.value ->> 'catalogItemId' as item_id
    from ${documents}, json_each(${documents.lines}) as line
    where ${documents.id} in ${latestDocumentIds} and item_id in (select id from ${catalogItems})
    group by item_id
    order by count(distinct ${documents.id}) desc, max(${documents.createdAt}) desc
    limit ${limit}`);
  const firstPage = await listCatalogItems(db, '', null, limit);

  const ids = [...new Set([...usedIdRows.flat(), ...firstPage.rows.map(({ id }) => id)])].slice(
    0,
    limit,
  );
  const itemsById = await findRecords(db, 'catalogItem', ids);
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}
