import { randomUUID } from 'node:crypto';

import { openStore } from '@/storage/store';

import { buildProfile } from './records';
import { openSqlite } from '../../dev/stand-ins/node-sqlite';

export { openSqlite };

/** A clock that starts at local noon and advances 1 ms on every reading. */
export function createTestClock(today = '2027-01-07') {
  let now;
  const clock = {
    getNow: () => now++,
    setToday: (date) => void (now = new Date(`${date}T12:00:00`).getTime()),
  };
  clock.setToday(today);
  return clock;
}

/** Opens a migrated store. `profile` overrides the default profile's fields; null saves none. */
export async function openTestStore({
  today = '2027-01-07',
  profile = {},
  createId = randomUUID,
} = {}) {
  const { sqlite, driver } = await openSqlite();
  const clock = createTestClock(today);
  const store = await openStore({
    driver,
    getNow: clock.getNow,
    createId,
    createBackup: async () => {},
  });
  if (profile !== null) await store.write((tx) => tx.saveRecord('profile', buildProfile(profile)));
  return { store, sqlite, driver, clock };
}
