import path from 'node:path';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

import { summariseError } from '../http/errors';

import type { PgDatabase } from 'drizzle-orm/pg-core';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConnection {
  db: Database;
  close(): Promise<void>;
}

const MIGRATION_LOCK_KEY = 7_246_001;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases an account's row lock if the instance that holds it stops responding. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** TCP keep-alive fails a query whose database host disappeared without closing the connection. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// A lost connection fails its query and leaves the pool. Without a listener it ends the process.
function ignoreConnectionError(): void {}

async function connectClient(connectionString: string): Promise<Client> {
  try {
    const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    client.on('error', ignoreConnectionError);
    await client.connect();
    return client;
  } catch (error) {
    throw new Error(`Cannot connect to DATABASE_URL: ${summariseError(error).message}`);
  }
}

/** In another encoding, one unsupported character would fail every push of its batch. */
async function assertUtf8Encoding(client: Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('show server_encoding');
  const encoding = rows[0]?.server_encoding;
  if (encoding !== 'UTF8') {
    throw new Error(`The database at DATABASE_URL has the encoding ${encoding}, expected UTF8`);
  }
}

/** The advisory lock serialises instances that start together. It ends with the connection. */
async function migrateDatabase(connectionString: string): Promise<void> {
  const client = await connectClient(connectionString);
  try {
    await assertUtf8Encoding(client);
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

/**
 * Drizzle's own transaction on a pool never releases a connection whose `begin` fails, so lost
 * connections would exhaust the pool. Here each transaction runs on a client that is always released.
 */
function createPooledDatabase(pool: Pool): Database {
  const runTransaction: Database['transaction'] = async (callback, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback, config);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction: runTransaction });
}

/** Applies pending migrations, then opens a pool of at most `poolSize` connections. */
export async function openDatabase(
  connectionString: string,
  poolSize = 1,
): Promise<DatabaseConnection> {
  await migrateDatabase(connectionString);
  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return { db: createPooledDatabase(pool), close: () => pool.end() };
}
