import { openStore, type Store } from '@/storage/store';

import { createFileRepository, type FileRepository } from './files/file-repository';

import type { Services } from './services';

/** The handed-in services, and everything built on them once the database is open. */
export interface Runtime extends Services {
  store: Store;
  files: FileRepository;
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const { databaseFile, clock, cryptography } = services;
  const store = await openStore({
    driver: await databaseFile.openConnection(),
    createBackup: databaseFile.createBackup,
    getNow: clock.getNow,
    createId: cryptography.createId,
  });
  return { ...services, store, files: createFileRepository(store, services) };
}
