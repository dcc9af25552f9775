import { openStore, type Store } from '@/storage/store';

import { createAccountService, type AccountService } from './account/account-service';
import { ensureDeviceId } from './account/device-id';
import { openSession, type Session } from './account/session';
import { createHttpApiClient } from './api/http-api-client';
import { createFileRepository, type FileRepository } from './files/file-repository';
import { openAppLock, type AppLock } from './lock/app-lock';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';

import type { ApiClient } from './api/api-client';
import type { Services } from './services';

/** The handed-in services, and everything built on them once the database is open. */
export interface Runtime extends Services {
  store: Store;
  files: FileRepository;
  session: Session;
  api: ApiClient;
  sync: SyncEngine;
  account: AccountService;
  lock: AppLock;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const { databaseFile, clock, cryptography } = services;
  const store = await openStore({
    driver: await databaseFile.openConnection(),
    createBackup: databaseFile.createBackup,
    getNow: clock.getNow,
    createId: cryptography.createId,
    deviceId: await ensureDeviceId(services),
  });
  const session = await openSession(store, services.secretStore);
  const api = createHttpApiClient(services.backend, session);
  const files = createFileRepository(store, services, api);
  const sync = createSyncEngine(store, api, files);
  const identityProvider = services.backend?.identityProvider;
  const account = createAccountService({ store, session, api, sync, identityProvider });
  const lock = await openAppLock(store, services);
  return { ...services, store, lock, files, session, api, sync, account };
}
