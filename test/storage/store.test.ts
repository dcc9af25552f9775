import { expect, test, vi } from 'vitest';

import { selectPage } from '@/storage/paging';
import { findRecord } from '@/storage/records';
import { clients } from '@/storage/schema/business';
import { syncStates } from '@/storage/schema/local';
import { matchesSearch } from '@/storage/sql-helpers';

import { buildClient } from '../support/records';
import { openTestStore } from '../support/store';

const client = buildClient();
const saveClient = (tx) => tx.saveRecord('client', client);
const readClient = (db) => findRecord(db, 'client', client.id);
const readSyncState = (db) => db.select().from(syncStates).get();

async function openStoreWithClient() {
  const context = await openTestStore({ profile: null });
  await context.store.write(saveClient);
  return context;
}

test('a saved record reads back unchanged', async () => {
  const { store } = await openStoreWithClient();
  expect(await store.read(readClient)).toEqual(client);
});

test('a save marks the record dirty', async () => {
  const { store } = await openStoreWithClient();
  expect(await store.read(readSyncState)).toMatchObject({ recordId: client.id, dirty: true });
});

test('the stamp increases when the clock goes back', async () => {
  const { store, clock } = await openStoreWithClient();
  const firstState = await store.read(readSyncState);
  clock.setToday('2020-01-01');
  await store.write(saveClient);
  expect((await store.read(readSyncState)).updatedAt).toBe(firstState.updatedAt + 1);
});

test('a delete leaves a tombstone', async () => {
  const { store } = await openStoreWithClient();
  await store.write((tx) => tx.deleteRecord('client', client.id));
  expect(await store.read(readClient)).toBeNull();
  expect(await store.read(readSyncState)).toMatchObject({ deleted: true, dirty: true });
});

test('a rollback does not affect a concurrent write', async () => {
  const { store } = await openTestStore();
  const failingWrite = store.write(async (tx) => {
    await tx.saveRecord('client', buildClient());
    throw new Error('injected failure');
  });
  await Promise.allSettled([failingWrite, store.write(saveClient)]);
  const rows = await store.read((db) => db.select({ id: clients.id }).from(clients));
  expect(rows).toEqual([{ id: client.id }]);
});

test('subscribers receive the changed entities', async () => {
  const { store } = await openTestStore();
  const listener = vi.fn();
  store.subscribe(listener);
  await store.write(saveClient);
  expect(listener.mock.calls).toEqual([
    [{ changedEntities: new Set(['client']), hasLocalChanges: true }],
  ]);
});

test.each([
  ['muller', 1],
  ['GMBH  mül', 1],
  ['%', 0],
  ["' or 1=1 --", 0],
])('a search for %j matches %i rows', async (query, expectedCount) => {
  const { store } = await openStoreWithClient();
  const rowCount = await store.read((db) =>
    db.$count(clients, matchesSearch(clients.searchText, query)),
  );
  expect(rowCount).toBe(expectedCount);
});

test('keyset pages return each row once when sort values repeat', async () => {
  const { store } = await openTestStore();
  const records = Array.from({ length: 600 }, () => buildClient());
  await store.write((tx) => tx.saveRecords('client', records));

  const pagedIds = [];
  let cursor = null;
  do {
    const page = await store.read((db) =>
      selectPage(db.select().from(clients), {
        sortColumns: [clients.searchText, clients.id],
        direction: 'asc',
        getSortKey: (row) => [row.searchText, row.id],
        cursor,
      }),
    );
    pagedIds.push(...page.rows.map((row) => row.id));
    cursor = page.nextCursor;
  } while (cursor !== null);

  expect(pagedIds).toEqual(records.map((record) => record.id).sort());
});
