import { databaseConfigSchema, parseConfig } from '../config';
import { openDatabase, type Database } from '../database/connection';
import { summariseError } from '../http/errors';

/** Runs an entry point. On failure it prints the cause and sets the exit code to 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(summariseError(error).message);
    process.exitCode = 1;
  });
}

/** Runs an operator's command on the database at DATABASE_URL. */
export function runDatabaseCommand(command: (db: Database) => Promise<void>): void {
  runCommand(async () => {
    const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
    const { db, close } = await openDatabase(DATABASE_URL);
    await command(db).finally(close);
  });
}

/** The handlers stay installed, as npm forwards a signal that the process also receives. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
