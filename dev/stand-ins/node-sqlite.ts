import initSqlJs, { type Database } from 'sql.js';

import type { SqlDriver, SqlValue } from '@/storage/driver';

/** Opens real SQLite in memory. `sqlite` is the raw connection behind `driver`. */
export async function openSqlite(
  bytes?: Uint8Array,
): Promise<{ sqlite: Database; driver: SqlDriver }> {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(bytes);
  const driver: SqlDriver = {
    executeScript: async (sql) => void sqlite.run(sql),
    async executeQuery(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: SqlValue[][] = [];
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
  return { sqlite, driver };
}
