import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { RuleError } from '@/domain/errors';
import { createSqlDriver } from '@/services/device/sql-driver';

import { setFailure, throwIfFailing } from './failures';

import type { Keyring } from '@/services/device/keyring';
import type { DatabaseFile } from '@/services/services';
import type { SqlDriver } from '@/storage/driver';

const DATABASE_NAME = 'billwren.db';
const BACKUP_NAME = 'billwren-backup.db';
// After a reload, the previous page can hold the lock for a moment.
const TAB_LOCK_TIMEOUT_MS = 3000;

/** Holds a lock until the tab closes, since a browser opens the file in one tab at a time. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => {
        const message = 'Billwren is open in another tab. Close that tab, then try again.';
        reject(new RuleError('database_in_use', message));
      });
  });
}

function addCommitFailure(driver: SqlDriver): SqlDriver {
  return {
    ...driver,
    async executeScript(sql) {
      if (sql === 'COMMIT') throwIfFailing('database');
      await driver.executeScript(sql);
    },
  };
}

/**
 * expo-sqlite's web build, which has no encryption. The keys are managed as on a phone, since
 * the file store uses them.
 * @param prepareDatabase Runs on each new connection before the app receives it.
 */
export function createDatabaseFile(
  keyring: Keyring,
  prepareDatabase: (driver: SqlDriver) => Promise<void>,
): DatabaseFile {
  let hasTabLock = false;
  let connection: SQLiteDatabase | undefined;

  async function getConnection(): Promise<SQLiteDatabase> {
    if (!hasTabLock) await acquireTabLock();
    hasTabLock = true;
    connection ??= await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return connection;
  }

  return {
    async openConnection() {
      throwIfFailing('databaseKey');
      const driver = createSqlDriver(await getConnection());
      if ((await keyring.findKeys()) === null) await keyring.createKeys();
      await prepareDatabase(driver);
      return addCommitFailure(driver);
    },

    async createBackup() {
      const destDatabase = await openDatabaseAsync(BACKUP_NAME, { useNewConnection: true });
      await backupDatabaseAsync({ sourceDatabase: await getConnection(), destDatabase });
      await destDatabase.closeAsync();
    },

    async deleteDatabase() {
      await connection?.closeAsync();
      connection = undefined;
      await keyring.deleteKeys();
      setFailure('databaseKey', false);
      await deleteDatabaseAsync(DATABASE_NAME);
      await deleteDatabaseAsync(BACKUP_NAME);
    },
  };
}
