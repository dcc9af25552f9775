import { createDatabase, type Database } from './database';
import { runInTransaction, type SqlDriver } from './driver';
import { createJobQueue } from './job-queue';
import { deviceIdValue, installationIdValue } from './local-values';
import { migrateDatabase, type MigrationOptions } from './migrate';
import { createTransaction, type Transaction } from './transaction';

import type { EntityName } from '@/protocol/entities';

/** Holds the indexes of ten years of books. The default of 2 MiB would read and decrypt them anew. */
const PAGE_CACHE_KIB = 16 * 1024;

export interface Commit {
  /** Empty when only local tables were written. */
  changedEntities: Set<EntityName>;
  /** True when a record became dirty. */
  hasLocalChanges: boolean;
}

/**
 * The one connection, behind one queue. A job has the connection to itself until it settles, so
 * it must not call `read` or `write`, or wait for the network.
 */
export interface Store {
  installationId: string;
  read<T>(query: (db: Database) => PromiseLike<T>): Promise<T>;
  /** Runs `command` in one transaction, then notifies subscribers. */
  write<T>(command: (tx: Transaction) => PromiseLike<T>): Promise<T>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (commit: Commit) => void): () => void;
  /** Resolves when the queued jobs have settled. Later jobs are rejected. */
  close(): Promise<void>;
}

export interface StoreOptions extends MigrationOptions {
  driver: SqlDriver;
  getNow(): number;
  createId(): string;
  /** Identifies the phone. A database that another phone last opened gets a new installation id. */
  deviceId?: string;
}

async function ensureInstallationId(
  db: Database,
  { createId, deviceId }: StoreOptions,
): Promise<string> {
  const storedId = await installationIdValue.read(db);
  const isNewDevice = deviceId !== undefined && deviceId !== (await deviceIdValue.read(db));
  if (storedId !== null && !isNewDevice) return storedId;
  const installationId = createId();
  await installationIdValue.write(db, installationId);
  if (isNewDevice) await deviceIdValue.write(db, deviceId);
  return installationId;
}

/** Migrates the database behind `options.driver` and returns its store. */
export async function openStore(options: StoreOptions): Promise<Store> {
  const { driver, getNow, createId } = options;
  await migrateDatabase(driver, options);
  await driver.executeScript(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const db = createDatabase(driver);
  const installationId = await ensureInstallationId(db, options);
  const listeners = new Set<(commit: Commit) => void>();
  const jobQueue = createJobQueue();
  let isClosed = false;

  function enqueueJob<T>(job: () => PromiseLike<T>): Promise<T> {
    return isClosed ? Promise.reject(new Error('The store is closed')) : jobQueue(job);
  }

  return {
    installationId,
    read: (query) => enqueueJob(() => query(db)),
    async write(command) {
      const commit: Commit = { changedEntities: new Set(), hasLocalChanges: false };
      const result = await enqueueJob(() => {
        const tx = createTransaction({
          db,
          now: getNow(),
          installationId,
          createId,
          onChange(entity, origin) {
            commit.changedEntities.add(entity);
            commit.hasLocalChanges ||= origin === 'local';
          },
        });
        return runInTransaction(driver, async () => command(tx));
      });
      for (const listener of listeners) listener(commit);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      isClosed = true;
      return jobQueue(async () => undefined);
    },
  };
}
