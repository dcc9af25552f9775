import { DatabaseKeyError } from '@/services/database-key-error';

const FAILURES = {
  database: new Error('database or disk is full'),
  databaseKey: new DatabaseKeyError('The keychain has no key for the existing database'),
  fileStore: new Error('ENOSPC: no space left on device'),
  printer: new Error('The print job failed'),
  shareSheet: new Error('The share sheet failed to open'),
};

export type FailureName = keyof typeof FAILURES;

const getStorageKey = (name: FailureName): string => `dev.failure.${name}`;

/** Makes a stand-in fail in this tab, across reloads, until it is turned off. */
export function setFailure(name: FailureName, isFailing: boolean): void {
  sessionStorage.setItem(getStorageKey(name), String(isFailing));
}

export function throwIfFailing(name: FailureName): void {
  if (sessionStorage.getItem(getStorageKey(name)) === 'true') {
    throw FAILURES[name];
  }
}
