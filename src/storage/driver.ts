export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return no rows. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement, and returns each row as an array in column order. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** Commits if `work` resolves, and rolls back if it or the commit throws. */
export async function runInTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After errors such as SQLITE_FULL, SQLite has already rolled back and ROLLBACK fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
