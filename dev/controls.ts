import { sql } from 'drizzle-orm';
import { router } from 'expo-router';

import { saveRecordsByEntity, type RecordsByEntity } from './seed';
import { setBiometrics } from './stand-ins/biometrics';
import { setNow } from './stand-ins/clock';
import { setFailure } from './stand-ins/failures';

import type { BootState, Lifecycle } from '@/services/lifecycle';
import type { Runtime } from '@/services/runtime';
import type { FileContent } from '@/services/services';

interface ConsoleControls extends Pick<Lifecycle, 'eraseLocalData'> {
  router: typeof router;
  setNow: typeof setNow;
  setFailure: typeof setFailure;
  setBiometrics: typeof setBiometrics;
  getRuntime(): Runtime;
  getBootStatus(): BootState['status'];
  saveRecords(records: RecordsByEntity): Promise<void>;
  saveFile(file: FileContent): Promise<string>;
  executeSql(statement: string): Promise<unknown[][]>;
}

declare global {
  interface Window {
    billwren: ConsoleControls;
  }
}

/** Defines `billwren`, the object that the browser's console and the browser tests use. */
export function installConsoleControls({ bootStore, eraseLocalData }: Lifecycle): void {
  function getRuntime(): Runtime {
    const state = bootStore.getState();
    if (state.status !== 'ready') throw new Error(`The boot status is ${state.status}, not ready`);
    return state.runtime;
  }

  window.billwren = {
    setNow,
    setFailure,
    setBiometrics,
    eraseLocalData,
    getRuntime,
    router,
    getBootStatus: () => bootStore.getState().status,
    saveRecords: (records: RecordsByEntity) =>
      getRuntime().store.write((tx) => saveRecordsByEntity(tx, records)),
    saveFile: (file: FileContent) => getRuntime().files.saveFile(file),
    executeSql: (statement: string) =>
      getRuntime().store.read((db) => db.values(sql.raw(statement))),
  };
}
