import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { getReserveSummary } from '@/features/taxes/repositories/reserve';
import { openStore } from '@/storage/store';

import { openSqlite } from '../support/store';

const DUMP_DIRECTORY = path.join(import.meta.dirname, 'released');

async function restoreDump(fileName) {
  const connection = await openSqlite();
  connection.sqlite.exec(readFileSync(path.join(DUMP_DIRECTORY, fileName), 'utf8'));
  return connection;
}

function openMigratedStore(driver) {
  return openStore({
    driver,
    getNow: Date.now,
    createId: randomUUID,
    createBackup: async () => {},
  });
}

function readRowsByTable(sqlite) {
  const selectRows = (statement) =>
    sqlite
      .exec(statement)
      .flatMap(({ columns, values }) =>
        values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
      );
  const tables = selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(tables.map(({ name }) => [name, selectRows(`SELECT * FROM ${name}`)]));
}

describe.each(readdirSync(DUMP_DIRECTORY))('%s', (fileName) => {
  test('keeps every row', async () => {
    const { driver, sqlite } = await restoreDump(fileName);
    const expectedRows = readRowsByTable(sqlite);

    await openMigratedStore(driver);

    expect(expectedRows.documents).toHaveLength(2);
    expect(readRowsByTable(sqlite)).toMatchObject(expectedRows);
  });

  test('gives the reserve that its release showed', async () => {
    const store = await openMigratedStore((await restoreDump(fileName)).driver);

    const summary = await store.read((db) => getReserveSummary(db, '2027-01-07'));

    expect(summary.setAsideMinor).toBe(250_00);
  });
});
