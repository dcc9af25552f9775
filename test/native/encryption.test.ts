import { Buffer } from 'node:buffer';

import { expect, test } from '@jest/globals';

import { createSqlDriver } from '@/services/device/sql-driver';
import { findRecord } from '@/storage/records';

import { buildClient } from '../support/records';
import { File, Paths, readSandbox } from './support/expo-file-system';
import { openDatabaseAsync } from './support/expo-sqlite';
import { keychain } from './support/keychain';
import { launchApp } from './support/launch';

const CLIENT_NAME = 'Quillfeather Consulting';
const client = buildClient({ name: CLIENT_NAME });
const pdf = {
  bytes: new Uint8Array(Buffer.from(`%PDF Invoice for ${CLIENT_NAME}`)),
  mimeType: 'application/pdf',
};

async function storeClientAndPdf() {
  const { runtime } = await launchApp();
  await runtime.store.write((tx) => tx.saveRecord('client', client));
  return { runtime, fileId: await runtime.files.saveFile(pdf) };
}

function listFilesContaining(text) {
  return Object.entries(readSandbox())
    .filter(([, content]) => content.includes(text))
    .map(([path]) => path);
}

test('the scan finds a name in a database that has no key', async () => {
  const connection = await openDatabaseAsync('plain.db', {}, Paths.document.uri);
  await connection.execAsync(
    `CREATE TABLE clients (name); INSERT INTO clients VALUES ('${CLIENT_NAME}')`,
  );
  expect(listFilesContaining(CLIENT_NAME)).toEqual(['document/plain.db']);
});

test('neither the database, its log nor a stored file contains a client’s name', async () => {
  const { fileId } = await storeClientAndPdf();

  expect(Object.keys(readSandbox())).toEqual(
    expect.arrayContaining(['document/database/billwren.db-wal', `document/files/${fileId}`]),
  );
  expect(listFilesContaining(CLIENT_NAME)).toEqual([]);
});

test('neither the checkpointed database nor its backup contains a client’s name', async () => {
  const { runtime } = await storeClientAndPdf();
  await runtime.databaseFile.createBackup();
  expect(listFilesContaining(CLIENT_NAME)).toEqual([]);
});

test('the next launch decrypts the records and files', async () => {
  const { fileId } = await storeClientAndPdf();

  const { runtime } = await launchApp();

  expect(await runtime.store.read((db) => findRecord(db, 'client', client.id))).toEqual(client);
  expect(await runtime.files.loadFile(fileId)).toEqual(pdf);
});

test('a second backup replaces the first, and holds the latest commit', async () => {
  const { runtime } = await launchApp();
  await runtime.databaseFile.createBackup();
  await runtime.store.write((tx) => tx.saveRecord('client', client));

  await runtime.databaseFile.createBackup();

  const backup = await openDatabaseAsync('database/billwren-backup.db', {}, Paths.document.uri);
  const { databaseKey } = JSON.parse(keychain.get('encryptionKeys'));
  await backup.execAsync(`PRAGMA key = "x'${databaseKey}'"`);
  const rows = await createSqlDriver(backup).executeQuery('SELECT name FROM clients', []);
  expect(rows).toEqual([[CLIENT_NAME]]);
});

test('a modified file is not decrypted', async () => {
  const { runtime, fileId } = await storeClientAndPdf();
  const file = new File(Paths.document, 'files', fileId);
  file.write((await file.bytes()).reverse());

  await expect(runtime.fileStore.readFile(fileId)).rejects.toMatchObject({
    name: 'OperationError',
  });
});
