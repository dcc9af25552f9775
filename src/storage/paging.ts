import { and, asc, desc, sql, type SQL } from 'drizzle-orm';

import type { SqlValue } from './driver';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

const FIRST_PAGE_SIZE = 30;
/** A commit reloads every page that a list has loaded, so a long list needs few of them. */
const LATER_PAGE_SIZE = 150;

/** The sort key of the last row of the previous page, or null for the first page. */
export type Cursor = SqlValue[] | null;

export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: Cursor;
}

interface PageableQuery<Row> {
  where(condition: SQL | undefined): {
    orderBy(...terms: SQL[]): { limit(rowCount: number): PromiseLike<Row[]> };
  };
}

export interface PageOptions<Row> {
  where?: SQL;
  /** Non-null columns that together are unique, and that an index covers in this order. */
  sortColumns: SQLiteColumn[];
  direction: 'asc' | 'desc';
  /** Returns a row's values of `sortColumns`. */
  getSortKey(row: Row): SqlValue[];
  cursor: Cursor;
  pageSize?: number;
}

/** Runs `query` for one keyset page. */
export async function selectPage<Row>(
  query: PageableQuery<Row>,
  options: PageOptions<NoInfer<Row>>,
): Promise<Page<Row>> {
  const { sortColumns, direction, cursor } = options;
  const { pageSize = cursor === null ? FIRST_PAGE_SIZE : LATER_PAGE_SIZE } = options;
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const isAfterCursor = cursor ? sql`${sortColumns} ${operator} ${cursor}` : undefined;
  const rows = await query
    // Of two bounds on one column, SQLite seeks by the first.
    .where(and(isAfterCursor, options.where))
    .orderBy(...sortColumns.map(direction === 'asc' ? asc : desc))
    .limit(pageSize + 1);

  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: lastRow === undefined ? null : options.getSortKey(lastRow),
  };
}
