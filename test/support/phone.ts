import { hash, randomUUID } from 'node:crypto';

import { openRuntime } from '@/services/runtime';
import { findRecord } from '@/storage/records';

import { buildProfile } from './records';
import { createEmail } from './server';
import { createTestClock, openSqlite } from './store';

/**
 * Opens the app's real runtime on SQLite in memory, with `server` as its backend. Assigning
 * `phone.fetch` changes its network, and `phone.email` the account that the user picks.
 */
export async function openPhone(
  server,
  { email = createEmail(), profile = {}, createId = randomUUID, clock = createTestClock() } = {},
) {
  const { sqlite, driver } = await openSqlite();
  const storedFiles = new Map();
  const secrets = new Map();
  const services = {
    clock,
    cryptography: { createId, hashBytes: async (bytes) => hash('sha256', bytes) },
    databaseFile: { openConnection: async () => driver, createBackup: async () => {} },
    fileStore: {
      writeFile: async (fileId, bytes) => void storedFiles.set(fileId, bytes),
      readFile: async (fileId) => storedFiles.get(fileId) ?? null,
      deleteFile: async (fileId) => void storedFiles.delete(fileId),
    },
    secretStore: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    backend: {
      serverUrl: server.url,
      fetch: (url, init) => phone.fetch(url, init),
      identityProvider: { requestIdToken: () => server.idTokenIssuer.issueIdToken(phone.email) },
    },
  };

  const phone = {
    email,
    sqlite,
    driver,
    storedFiles,
    secrets,
    fetch: (url, init) => fetch(url, init),
    /** Replaces the runtime, and keeps only what is stored. */
    restart: async () => void Object.assign(phone, await openRuntime(services)),
    runCommand: (command, ...args) => phone.store.write((tx) => command(tx, ...args)),
    runQuery: (query, ...args) => phone.store.read((db) => query(db, ...args)),
    saveRecord: (entity, record) => phone.store.write((tx) => tx.saveRecord(entity, record)),
    deleteRecord: (entity, id) => phone.store.write((tx) => tx.deleteRecord(entity, id)),
    findRecord: (entity, id) => phone.runQuery(findRecord, entity, id),
  };
  await phone.restart();
  if (profile !== null) await phone.saveRecord('profile', buildProfile(profile));
  return phone;
}

/** Syncs the records and files of `phones`, in the given order. */
export async function syncPhones(...phones) {
  for (const phone of phones) {
    await phone.sync.syncNow();
    await phone.sync.syncFiles();
  }
}

export async function openSyncedPhone(server, options = {}) {
  const phone = await openPhone(server, options);
  await phone.account.signIn();
  await syncPhones(phone);
  return phone;
}

/** Opens two synced phones on one new account. */
export async function openPhonePair(server) {
  const first = await openSyncedPhone(server);
  return [first, await openSyncedPhone(server, { email: first.email, profile: null })];
}
