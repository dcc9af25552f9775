import type { SqlDriver, SqlValue } from '@/storage/driver';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

export const MAX_CACHED_STATEMENTS = 100;

/** Reuses prepared statements. expo-sqlite finalises them when `connection` closes. */
export function createSqlDriver(connection: SQLiteDatabase): SqlDriver {
  // Least recently used first. A statement has one cursor, so it is absent while it runs.
  const idleStatements = new Map<string, SQLiteStatement>();

  function takeStatement(sql: string): SQLiteStatement | undefined {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement;
  }

  async function cacheStatement(sql: string, statement: SQLiteStatement): Promise<void> {
    if (idleStatements.has(sql)) return statement.finalizeAsync();
    idleStatements.set(sql, statement);
    if (idleStatements.size <= MAX_CACHED_STATEMENTS) return;
    const [oldestSql = sql] = idleStatements.keys();
    await takeStatement(oldestSql)?.finalizeAsync();
  }

  return {
    executeScript: (sql) => connection.execAsync(sql),

    async executeQuery(sql, parameters) {
      const statement = takeStatement(sql) ?? (await connection.prepareAsync(sql));
      let rows: SqlValue[][];
      try {
        // Raw rows are arrays, so joined columns with equal names stay distinct.
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        rows = await result.getAllAsync();
      } catch (error) {
        // sqlite3_finalize repeats the statement's error, with a vaguer message.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await cacheStatement(sql, statement);
      return rows;
    },
  };
}
