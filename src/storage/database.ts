import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDriver } from './driver';

export type Database = SqliteRemoteDatabase;

export function createDatabase(driver: SqlDriver): Database {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await driver.executeQuery(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // No batch callback. Drizzle reads `casing` from the third argument only.
    undefined,
    { casing: 'snake_case' },
  );
}
