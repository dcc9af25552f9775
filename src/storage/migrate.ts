import { runInTransaction, type SqlDriver } from './driver';
import bundledMigrations from './migrations/bundle.json';

export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(databaseVersion: number, supportedVersion: number) {
    super(`user_version ${databaseVersion} exceeds the supported version ${supportedVersion}`);
  }
}

export interface MigrationOptions {
  /** Called before an existing database is changed. */
  createBackup(): Promise<void>;
  /** The statements of each version, in order. */
  migrations?: string[][];
}

/** Applies every pending migration in one transaction. A newer database is left untouched. */
export async function migrateDatabase(driver: SqlDriver, options: MigrationOptions): Promise<void> {
  const { migrations = bundledMigrations } = options;
  const versionRows = await driver.executeQuery('PRAGMA user_version', []);
  const version = Number(versionRows[0]?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;

  if (version > 0) await options.createBackup();
  await runInTransaction(driver, async () => {
    await driver.executeScript(migrations.slice(version).flat().join('\n'));
    await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
