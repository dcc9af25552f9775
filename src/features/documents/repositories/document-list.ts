import { and, desc, eq, ne } from 'drizzle-orm';

import { selectPage, type Cursor, type Page } from '@/storage/paging';
import {
  documentSummaries,
  type DocumentListType,
  type DocumentSummary,
} from '@/storage/schema/document-summaries';
import { matchesSearch } from '@/storage/sql-helpers';

import { IS_UNPAID, isOverdueOn } from './receivables';

import type { IsoDate } from '@/domain/dates';
import type { DisplayStatus } from '@/domain/documents/status';
import type { Database } from '@/storage/database';

export type StatusFilter = DisplayStatus | 'unpaid';

export interface DocumentFilter {
  today: IsoDate;
  type?: DocumentListType;
  /** `unpaid` and `overdue` select invoices, whatever `type` is. */
  status?: StatusFilter;
  /** Matches the number and the client's name. */
  search?: string;
  clientId?: string;
}

const RECENT_DOCUMENT_COUNT = 200;

/** Lists unpaid and overdue invoices by earliest due date, and anything else newest first. */
export function listDocuments(
  db: Database,
  { today, type, status, search = '', clientId }: DocumentFilter,
  cursor: Cursor,
  pageSize?: number,
): Promise<Page<DocumentSummary>> {
  const { id, issueDate, dueDate, recordedAt } = documentSummaries;
  const query = db.select().from(documentSummaries);
  const matchesClientAndSearch = and(
    clientId === undefined ? undefined : eq(documentSummaries.clientId, clientId),
    matchesSearch(documentSummaries.searchText, search),
  );

  if (status === 'unpaid' || status === 'overdue') {
    return selectPage(query, {
      where: and(status === 'unpaid' ? IS_UNPAID : isOverdueOn(today), matchesClientAndSearch),
      sortColumns: [dueDate, recordedAt, id],
      direction: 'asc',
      getSortKey: (row) => [row.dueDate, row.recordedAt, row.id],
      cursor,
      pageSize,
    });
  }
  return selectPage(query, {
    where: and(
      type && eq(documentSummaries.listType, type),
      status && eq(documentSummaries.status, status),
      matchesClientAndSearch,
    ),
    sortColumns: [issueDate, recordedAt, id],
    direction: 'desc',
    getSortKey: (row) => [row.issueDate, row.recordedAt, row.id],
    cursor,
    pageSize,
  });
}

export async function listMostOverdueInvoices(
  db: Database,
  today: IsoDate,
  limit: number,
): Promise<DocumentSummary[]> {
  return (await listDocuments(db, { today, status: 'overdue' }, null, limit)).rows;
}

/** Returns the clients of the latest documents, latest first. Some may be archived or deleted. */
export async function listRecentClientIds(db: Database, limit: number): Promise<string[]> {
  const rows = await db
    .select({ clientId: documentSummaries.clientId })
    .from(documentSummaries)
    .orderBy(desc(documentSummaries.recordedAt))
    .limit(RECENT_DOCUMENT_COUNT);
  return [...new Set(rows.flatMap(({ clientId }) => clientId ?? []))].slice(0, limit);
}

/** Whether any finalised document exists, for the client `clientId` if it is given. */
export async function hasFinalisedDocuments(db: Database, clientId?: string): Promise<boolean> {
  const rows = await db
    .select({ id: documentSummaries.id })
    .from(documentSummaries)
    .where(
      and(
        clientId === undefined ? undefined : eq(documentSummaries.clientId, clientId),
        ne(documentSummaries.status, 'draft'),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
