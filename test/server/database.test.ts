import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { dropDatabase, ensureDatabase } from '../../dev/server/databases';
import { startLocalServer } from '../../dev/server/local-server';
import { openDatabase } from '../../server/database/connection';

let server;
beforeAll(async () => {
  const environment = { DATABASE_POOL_SIZE: '1', LOG_LEVEL: 'silent' };
  server = await startLocalServer({ environment });
});
afterAll(() => server?.close());

const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

test('releases the connection of a transaction whose begin fails', async () => {
  const transaction = server.db.transaction(async () => {}, { isolationLevel: 'invalid' });
  await expect(transaction).rejects.toThrow('begin');
  expect(await getHealthStatus()).toBe(200);
});

test('fails the health check when its query gets no connection', async () => {
  expect(await server.db.transaction(getHealthStatus)).toBe(503);
});

test('names DATABASE_URL, and not its password, when it cannot be parsed', async () => {
  await expect(openDatabase('postgres://user:pass#word@127.0.0.1/billwren')).rejects.toThrow(
    /^Cannot connect to DATABASE_URL: Invalid URL$/,
  );
});

test('refuses a database that is not UTF-8', async () => {
  const name = `billwren_test_${randomUUID().slice(0, 8)}`;
  await server.db.execute(
    sql`create database ${sql.identifier(name)} template template0 encoding 'LATIN1' locale 'C'`,
  );
  onTestFinished(() => dropDatabase(name));
  await expect(openDatabase(await ensureDatabase(name))).rejects.toThrow('LATIN1, expected UTF8');
});
