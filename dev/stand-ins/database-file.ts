import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import { createSqlDriver } from '@/services/device/sql-driver';

import { setFailure, throwIfFailing } from './failures';
import { acquireTabLock } from './tab-lock';

import type { Keyring } from '@/services/device/keyring';
import type { DatabaseFile } from '@/services/services';
import type { SqlDriver } from '@/storage/driver';

const DATABASE_NAME = 'billwren.db';
const BACKUP_NAME = 'billwren-backup.db';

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
      // In place of the phone's WAL mode, this also spares a new journal file for each commit.
      await driver.executeScript('PRAGMA locking_mode = EXCLUSIVE');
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
