import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DatabaseKeyError } from '../database-key-error';
import { deleteIfExists, ensureDirectory } from './file-system';
import { createSqlDriver } from './sql-driver';

import type { DatabaseFile } from '../services';
import type { Keyring } from './keyring';
import type { SqlDriver } from '@/storage/driver';

const DATABASE_NAME = 'billwren.db';
const BACKUP_NAME = 'billwren-backup.db';
/** The text of SQLITE_NOTADB, which is how SQLCipher reports a wrong key. */
const WRONG_KEY_MESSAGE = 'file is not a database';

async function applyKey(driver: SqlDriver, hexKey: string): Promise<void> {
  // PRAGMA takes no parameters. The x'…' form is a raw key, which skips the slow key derivation.
  await driver.executeScript(`PRAGMA key = "x'${hexKey}'"`);

  // Plain SQLite ignores both pragmas, and would store the records unencrypted.
  const versionRows = await driver.executeQuery('PRAGMA cipher_version', []);
  if (versionRows.length === 0) {
    throw new Error('PRAGMA cipher_version is empty: expo-sqlite was built without useSQLCipher');
  }

  try {
    await driver.executeQuery('SELECT count(*) FROM sqlite_master', []);
  } catch (error) {
    if (!String(error).includes(WRONG_KEY_MESSAGE)) throw error;
    throw new DatabaseKeyError('databaseKey does not decrypt the database', { cause: error });
  }
}

export function createDatabaseFile(keyring: Keyring): DatabaseFile {
  const directory = new Directory(Paths.document, 'database');
  const databaseFile = new File(directory, DATABASE_NAME);
  let connection: SQLiteDatabase | undefined;

  async function closeConnection(): Promise<void> {
    const openConnection = connection;
    connection = undefined;
    await openConnection?.closeAsync();
  }

  return {
    async openConnection() {
      await closeConnection();
      const isNewDatabase = !databaseFile.exists || databaseFile.size === 0;
      const storedKeys = await keyring.findKeys();
      if (storedKeys === null && !isNewDatabase) {
        throw new DatabaseKeyError('The keychain has no key for the existing database');
      }
      const { databaseKey } = storedKeys ?? (await keyring.createKeys());

      connection = await openDatabaseAsync(
        DATABASE_NAME,
        { useNewConnection: true },
        ensureDirectory(directory).uri,
      );
      const driver = createSqlDriver(connection);
      await applyKey(driver, databaseKey);
      // The mode persists in the file, so an existing database is opened without a write.
      if (isNewDatabase) await driver.executeScript('PRAGMA journal_mode = WAL');
      return driver;
    },

    async createBackup() {
      // The checkpoint moves every commit into the main file, which is copied still encrypted.
      await connection?.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
      await databaseFile.copy(new File(directory, BACKUP_NAME), { overwrite: true });
    },

    async deleteDatabase() {
      await closeConnection();
      // The keys go first, so that whatever an interruption leaves behind is unreadable.
      await keyring.deleteKeys();
      deleteIfExists(directory);
    },
  };
}
