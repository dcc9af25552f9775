import { and, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { splitSearchTerms } from '@/domain/search';

import type { Database } from './database';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Matches any of `values`. They bind as one JSON parameter, so their count has no limit. */
export function isAnyOf(column: SQLWrapper, values: Iterable<string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/** Matches rows whose normalised search column contains every term of `query`. */
export function matchesSearch(column: SQLWrapper, query: string): SQL | undefined {
  return and(...splitSearchTerms(query).map((term) => sql`instr(${column}, ${term}) > 0`));
}

// Keeps a statement on the widest table well under SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 250;

function splitIntoBatches<T>(rows: readonly T[]): T[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

export async function insertRows<T extends SQLiteTable>(
  db: Database,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await db.insert<SQLiteTable>(table).values(batch);
}

/** Inserts `rows`, overwriting every column of a row that has the same `keyColumns`. */
export async function upsertRows<T extends SQLiteTable>(
  db: Database,
  table: T,
  keyColumns: SQLiteColumn[],
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  const set = Object.fromEntries(
    Object.entries<SQLiteColumn>(getTableColumns(table))
      .filter(([, column]) => !keyColumns.includes(column))
      .map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  for (const batch of splitIntoBatches(rows)) {
    const insert = db.insert<SQLiteTable>(table).values(batch);
    // A table that has key columns only has nothing to update.
    if (Object.keys(set).length === 0) await insert.onConflictDoNothing();
    else await insert.onConflictDoUpdate({ target: keyColumns, set });
  }
}
