import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createHttpApiClient } from '@/services/api/http-api-client';

import { spawnEntryPoint, spawnInstance } from './server-process';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { startLocalServer } from '../../dev/server/local-server';
import { lockAccountRow } from '../../server/account/accounts';
import { accounts } from '../../server/account/tables';
import { openDatabase } from '../../server/database/connection';
import { mediaFiles } from '../../server/media/tables';
import { records } from '../../server/sync/tables';
import { buildClient } from '../support/records';
import { buildFile, buildPushedRecord, pullAllRecords, signInClient } from '../support/server';

const WAIT_TIMEOUT_MS = 30_000;

let server;
beforeAll(async () => {
  const environment = { RATE_LIMIT_PER_MINUTE: '1000000', LOG_LEVEL: 'silent' };
  server = await startLocalServer({ environment });
});
afterAll(() => server?.close());

function buildBatch(recordCount = 5) {
  return Array.from({ length: recordCount }, () => buildPushedRecord('client', buildClient()));
}

function connectTo(instance, { tokenStore }) {
  return createHttpApiClient({ serverUrl: instance.url, fetch }, tokenStore);
}

function waitForBlockedQueries(queryCount) {
  const query = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(
    async () => (await server.db.execute(query)).rowCount === queryCount,
    WAIT_TIMEOUT_MS,
  );
}

/** Holds the account's lock until `calls` wait for it in order. Returns how each call settled. */
async function queueBehindLock({ account }, calls, beforeRelease = () => {}) {
  const outcomes = [];
  await server.db.transaction(async (tx) => {
    await lockAccountRow(tx, account.id);
    for (const call of calls) {
      outcomes.push(
        call().then(
          () => 'ok',
          (error) => error.code,
        ),
      );
      await waitForBlockedQueries(outcomes.length);
    }
    await beforeRelease();
  });
  return Promise.all(outcomes);
}

async function countAccountRows({ account }) {
  const countRows = (table) => server.db.$count(table, eq(table.accountId, account.id));
  return (await countRows(records)) + (await countRows(mediaFiles));
}

describe('two instances', () => {
  test('migrate one empty database at the same time', async () => {
    const name = `billwren_test_${randomUUID().slice(0, 8)}`;
    const url = await ensureDatabase(name);
    onTestFinished(() => dropDatabase(name));
    for (const { db, close } of await Promise.all([openDatabase(url), openDatabase(url)])) {
      expect(await db.$count(accounts)).toBe(0);
      await close();
    }
  });

  test('let a puller miss nothing, although one is killed during the writes', async () => {
    const client = await signInClient(server);
    const instance = await spawnInstance(server);
    const apis = [client.api, connectTo(instance, client)];
    const acceptedIds = [];
    const pulledRecords = [];
    let failoverCount = 0;

    function callWithFailover(callIndex, call) {
      return call(apis[callIndex % 2]).catch(() => {
        failoverCount++;
        return call(client.api);
      });
    }

    async function runWriter(writerIndex) {
      for (let batchIndex = 0; batchIndex < 30; batchIndex++) {
        if (writerIndex === 0 && batchIndex === 20) instance.child.kill('SIGKILL');
        const batch = buildBatch();
        const reply = await callWithFailover(writerIndex, (api) => api.pushRecords(batch));
        acceptedIds.push(...reply.accepted.map(({ recordId }) => recordId));
      }
    }

    async function pullNewRecords(callIndex) {
      const since = pulledRecords.at(-1)?.version ?? 0;
      pulledRecords.push(
        ...(await callWithFailover(callIndex, (api) => pullAllRecords(api, since))),
      );
    }

    let isWriting = true;
    const writers = Promise.all([0, 1, 2, 3].map(runWriter)).finally(() => (isWriting = false));
    for (let callIndex = 0; isWriting; callIndex++) await pullNewRecords(callIndex);
    await writers;
    await pullNewRecords(0);

    expect(failoverCount).toBeGreaterThan(0);
    expect(acceptedIds).toHaveLength(600);
    expect(pulledRecords.map(({ recordId }) => recordId).sort()).toEqual(acceptedIds.sort());
  });
});

describe('delete-all leaves nothing when it races writes that', () => {
  const { fileId, file } = buildFile();

  test('were authenticated before it and commit after it', async () => {
    const client = await signInClient(server);
    const outcomes = await queueBehindLock(client, [
      () => client.api.deleteAccountData(),
      () => client.api.pushRecords(buildBatch()),
      () => client.api.uploadFile(fileId, file),
    ]);
    expect(outcomes).toEqual(['ok', 'stale_epoch', 'stale_epoch']);
    expect(await countAccountRows(client)).toBe(0);
  });

  test('commit just before it', async () => {
    const client = await signInClient(server);
    const outcomes = await queueBehindLock(client, [
      () => client.api.pushRecords(buildBatch()),
      () => client.api.deleteAccountData(),
    ]);
    expect(outcomes).toEqual(['ok', 'ok']);
    expect(await countAccountRows(client)).toBe(0);
  });
});

describe('the production entry', () => {
  test('names every missing or invalid setting', async () => {
    const entryPoint = spawnEntryPoint('server/main.ts', { PORT: 'http' });
    expect(await entryPoint.exitCode).toBe(1);
    expect(entryPoint.output).toMatch(
      /DATABASE_URL: is missing.*GOOGLE_CLIENT_IDS: is missing.*PORT/s,
    );
  });

  test('finishes a request in progress on SIGTERM', async () => {
    const client = await signInClient(server);
    const instance = await spawnInstance(server);
    const isRefusingRequests = () =>
      fetch(`${instance.url}/health`).then(
        ({ ok }) => !ok,
        () => true,
      );
    const push = () => connectTo(instance, client).pushRecords(buildBatch());
    const outcomes = await queueBehindLock(client, [push], async () => {
      instance.child.kill('SIGTERM');
      await vi.waitUntil(isRefusingRequests, WAIT_TIMEOUT_MS);
    });
    expect([outcomes, await instance.exitCode]).toEqual([['ok'], 0]);
  });

  test('logs a failed query without its records or the token', async () => {
    const client = await signInClient(server);
    const instance = await spawnInstance(server);
    await server.db.execute(sql`alter table records add constraint fault check (updated_at <> 13)`);
    const record = buildPushedRecord('client', buildClient({ name: 'Private Ltd' }), {
      updatedAt: 13,
    });
    const push = connectTo(instance, client).pushRecords([record]);
    await expect(push).rejects.toMatchObject({ code: 'server_error' });

    await vi.waitUntil(
      () => instance.output.includes('violates check constraint'),
      WAIT_TIMEOUT_MS,
    );
    expect(instance.output).not.toContain('Private Ltd');
    expect(instance.output).not.toContain(client.tokens.sessionToken);
  });
});

test('the after-restore command gives accounts a new history', async () => {
  const { email, account } = await signInClient(server);
  const { DATABASE_URL } = server.config;
  expect(await spawnEntryPoint('server/commands/after-restore.ts', { DATABASE_URL }).exitCode).toBe(
    0,
  );
  expect((await signInClient(server, { email })).account.historyId).not.toBe(account.historyId);
});

test('the health check fails once the database is gone', async () => {
  const ownServer = await startLocalServer({ environment: { LOG_LEVEL: 'silent' } });
  onTestFinished(ownServer.close);
  const getHealthStatus = async () => (await fetch(`${ownServer.url}/health`)).status;
  expect(await getHealthStatus()).toBe(200);
  await dropDatabase(ownServer.databaseName);
  expect(await getHealthStatus()).toBe(503);
});
