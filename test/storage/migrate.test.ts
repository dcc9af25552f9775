import { expect, test, vi } from 'vitest';

import { migrateDatabase, NewerDatabaseError } from '@/storage/migrate';

import { openSqlite } from '../support/store';

const VERSION_1 = ['CREATE TABLE notes (body text);', "INSERT INTO notes VALUES ('kept');"];
const VERSION_2 = ['ALTER TABLE notes ADD title text;'];
const createBackup = async () => {};

async function openVersion1() {
  const connection = await openSqlite();
  await migrateDatabase(connection.driver, { migrations: [VERSION_1], createBackup });
  return connection;
}

test('applies only the pending migrations', async () => {
  const { driver } = await openVersion1();
  await migrateDatabase(driver, { migrations: [VERSION_1, VERSION_2], createBackup });
  expect(await driver.executeQuery('SELECT * FROM notes', [])).toEqual([['kept', null]]);
});

test('does not migrate when the backup fails', async () => {
  const { driver } = await openVersion1();
  const migration = migrateDatabase(driver, {
    migrations: [VERSION_1, VERSION_2],
    createBackup: vi.fn().mockRejectedValue(new Error('ENOSPC')),
  });
  await expect(migration).rejects.toThrow('ENOSPC');
  expect(await driver.executeQuery('PRAGMA user_version', [])).toEqual([[1]]);
});

test('rolls back every pending migration when one fails', async () => {
  const { driver } = await openVersion1();
  const migrations = [VERSION_1, VERSION_2, ['INVALID SQL;']];
  await expect(migrateDatabase(driver, { migrations, createBackup })).rejects.toThrow('syntax');
  expect(await driver.executeQuery('SELECT * FROM notes', [])).toEqual([['kept']]);
});

test('refuses a newer database and leaves its bytes unchanged', async () => {
  const { driver, sqlite } = await openVersion1();
  sqlite.run('PRAGMA user_version = 999');
  const expectedBytes = sqlite.export();
  await expect(migrateDatabase(driver, { createBackup })).rejects.toThrow(NewerDatabaseError);
  expect(sqlite.export()).toEqual(expectedBytes);
});
