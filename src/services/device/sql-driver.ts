import type { SqlDriver, SqlValue } from '@/storage/driver';
import type { SQLiteDatabase } from 'expo-sqlite';

export function createSqlDriver(connection: SQLiteDatabase): SqlDriver {
  return {
    executeScript: (sql) => connection.execAsync(sql),

    async executeQuery(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        // Raw rows are arrays, so joined columns with equal names stay distinct.
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // sqlite3_finalize fails only by repeating the statement's error, with a vaguer message.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
