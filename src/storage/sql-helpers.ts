import { and, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { splitSearchTerms } from '@/domain/search';

import type { Database } from './database';
import type { DateRange } from '@/domain/dates';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Matches any of `values`. They bind as one JSON parameter, so their count has no limit. */
export function isAnyOf(column: SQLWrapper, values: Iterable<string>): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;
}

/** Matches the dates of `range`. With BETWEEN, SQLite would not seek to a page's cursor. */
export function isInRange(column: SQLWrapper, { startDate, endDate }: DateRange): SQL {
  return sql`(${column} >= ${startDate} and ${column} <= ${endDate})`;
}

/** Matches rows whose normalised search column contains every term of `query`. */
export function matchesSearch(column: SQLWrapper, query: string): SQL | undefined {
  return and(...splitSearchTerms(query).map((term) => sql`instr(${column}, ${term}) > 0`));
}

/**
 * Selects `rows` from one JSON parameter, which is far cheaper to build and bind than a parameter
 * for each value. An omitted column is null, whatever its default.
 */
function selectFromJson(table: SQLiteTable, rows: readonly Record<string, unknown>[]): SQL {
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const fields = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite would read a following ON CONFLICT as a join condition.
  return sql`select ${fields} from json_each(${JSON.stringify(tuples)}) where true`;
}

export async function insertRows<T extends SQLiteTable>(
  db: Database,
  table: T,
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  if (rows.length > 0) await db.insert<SQLiteTable>(table).select(selectFromJson(table, rows));
}

/** Inserts `rows`, overwriting every column of a row that has the same `keyColumns`. */
export async function upsertRows<T extends SQLiteTable>(
  db: Database,
  table: T,
  keyColumns: SQLiteColumn[],
  rows: readonly T['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const set = Object.fromEntries(
    Object.entries<SQLiteColumn>(getTableColumns(table))
      .filter(([, column]) => !keyColumns.includes(column))
      .map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  const insert = db.insert<SQLiteTable>(table).select(selectFromJson(table, rows));
  // A table that has key columns only has nothing to update.
  if (Object.keys(set).length === 0) await insert.onConflictDoNothing();
  else await insert.onConflictDoUpdate({ target: keyColumns, set });
}
