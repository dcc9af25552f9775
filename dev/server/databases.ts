import { Client, escapeIdentifier, type QueryResult } from 'pg';

const LOCAL_POSTGRES_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

/** The PostgreSQL server on which development and tests create their own databases. */
export const POSTGRES_URL = process.env.DATABASE_URL || LOCAL_POSTGRES_URL;

async function runStatement(statement: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client({
    connectionString: POSTGRES_URL,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runStatement('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    await runStatement(
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const url = new URL(POSTGRES_URL);
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runStatement(`drop database if exists ${escapeIdentifier(name)} with (force)`);
}

/** Returns the database that DATABASE_URL names, or else the development default. */
export function getDevDatabaseName(): string {
  const url = process.env.DATABASE_URL;
  return (url && new URL(url).pathname.slice(1)) || 'billwren_dev';
}
