const FAILURE_MESSAGES = {
  database: 'database or disk is full',
  fileStore: 'ENOSPC: no space left on device',
  printer: 'The print job failed',
  shareSheet: 'The share sheet failed to open',
};

export type FailureName = keyof typeof FAILURE_MESSAGES;

const getStorageKey = (name: FailureName): string => `dev.failure.${name}`;

/** Makes a stand-in fail in this tab, across reloads, until it is turned off. */
export function setFailure(name: FailureName, isFailing: boolean): void {
  sessionStorage.setItem(getStorageKey(name), String(isFailing));
}

export function throwIfFailing(name: FailureName): void {
  if (sessionStorage.getItem(getStorageKey(name)) === 'true') {
    throw new Error(FAILURE_MESSAGES[name]);
  }
}
