import { openStore, type Store } from '@/storage/store';

import { openSession, type Session } from './account/session';
import { createHttpApiClient } from './api/http-api-client';
import { createFileRepository, type FileRepository } from './files/file-repository';

import type { ApiClient } from './api/api-client';
import type { Services } from './services';

/** The handed-in services, and everything built on them once the database is open. */
export interface Runtime extends Services {
  store: Store;
  files: FileRepository;
  session: Session;
  api: ApiClient;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const { databaseFile, clock, cryptography } = services;
  const store = await openStore({
    driver: await databaseFile.openConnection(),
    createBackup: databaseFile.createBackup,
    getNow: clock.getNow,
    createId: cryptography.createId,
  });
  const session = await openSession(store, services.secretStore);
  const api = createHttpApiClient(services.backend, session);
  return { ...services, store, session, api, files: createFileRepository(store, services) };
}
