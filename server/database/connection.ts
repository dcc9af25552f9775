import path from 'node:path';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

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

/** The advisory lock serialises instances that start together. It ends with the connection. */
async function migrateDatabase(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

// A lost connection fails its query and leaves the pool. Without a listener it ends the process.
function ignoreConnectionError(): void {}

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
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return { db: drizzle(pool, { casing: 'snake_case' }), close: () => pool.end() };
}
