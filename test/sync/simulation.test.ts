import { afterAll, beforeAll, expect, test } from 'vitest';

import { groupBy } from '@/domain/collections';
import { entitySchemas } from '@/protocol/entities';
import { formatRecordKey, SETTINGS_ENTITIES } from '@/protocol/sync';

import { runSimulation } from './simulation/run-simulation';
import { startLocalServer } from '../../dev/server/local-server';

const RUN_COUNT = Number(process.env.SYNC_RUNS ?? 8);
const FIRST_SEED = Number(process.env.SYNC_SEED ?? 1);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);
const INSTALLATION_TABLES = ['local_values', 'stored_files', 'sync_states'];
// A total whose entries were all removed stays as an empty row, which no query reads.
const ROW_FILTERS = { ledger_totals: 'where entry_count > 0' };

let server;
beforeAll(async () => {
  server = await startLocalServer({ environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });
});
afterAll(() => server?.close());

function selectRows(phone, sql) {
  return phone.sqlite.exec(sql)[0]?.values ?? [];
}

/** Returns the sorted rows of every record table and derived table. */
function dumpTables(phone) {
  const tableNames = selectRows(phone, "select name from sqlite_master where type = 'table'")
    .flat()
    .filter((name) => !INSTALLATION_TABLES.includes(name));
  const dumpTable = (name) =>
    selectRows(phone, `select * from ${name} ${ROW_FILTERS[name] ?? ''}`)
      .map((row) => JSON.stringify(row))
      .sort();
  return Object.fromEntries(tableNames.map((name) => [name, dumpTable(name)]));
}

function compareStamps([time, installationId], [otherTime, otherInstallationId]) {
  return time - otherTime || installationId.localeCompare(otherInstallationId);
}

function expectConverged({ phones, newPhone }) {
  const expectedTables = dumpTables(newPhone);
  for (const phone of phones) {
    expect(dumpTables(phone)).toEqual(expectedTables);
    expect(selectRows(phone, 'select * from sync_states where dirty')).toEqual([]);
  }
}

async function expectDocumentsAndPaymentsKept({ newPhone, writes }) {
  for (const { entity, recordId, data } of writes) {
    const stored = await newPhone.findRecord(entity, recordId);
    if (data?.finalisedAt) {
      expect(stored).toEqual(entitySchemas.document.parse(data));
      expect(await newPhone.findRecord('client', data.clientId)).not.toBeNull();
    } else if (entity === 'payment') {
      const voidedAt = data.voidedAt === null ? stored?.voidedAt : expect.any(Number);
      expect(stored).toEqual({ ...entitySchemas.payment.parse(data), voidedAt });
    }
  }
}

async function expectNewestWritesWon({ newPhone, writes }) {
  for (const { stamp, previousStamp } of writes) {
    if (previousStamp) expect(stamp[0]).toBeGreaterThan(previousStamp[0]);
  }
  for (const history of groupBy(writes, formatRecordKey).values()) {
    const { entity, recordId, data } = history
      .sort((a, b) => compareStamps(a.stamp, b.stamp))
      .at(-1);
    // A joining phone's settings give way, and a deleted client can be restored.
    if (SETTINGS_ENTITIES.includes(entity)) continue;
    if (entity === 'client' && history.some((write) => write.data === null)) continue;
    const expectedRecord = data && entitySchemas[entity].parse(data);
    expect(await newPhone.findRecord(entity, recordId)).toEqual(expectedRecord);
  }
}

function expectUniqueNumbers({ writes }) {
  const numbers = writes.flatMap(
    ({ data, isAfterSignIn }) => (isAfterSignIn && data?.number) || [],
  );
  expect(numbers).toEqual([...new Set(numbers)]);
}

async function expectFilesAvailable({ newPhone }) {
  for (const [fileId] of selectRows(newPhone, 'select receipt_file_id from expenses')) {
    expect(await newPhone.files.loadFile(fileId)).not.toBeNull();
  }
}

test.each(SEEDS)('three phones converge and lose nothing (SYNC_SEED=%i)', async (seed) => {
  const outcome = await runSimulation(server, seed);

  expect(outcome.unexpectedErrors).toEqual([]);
  expectConverged(outcome);
  await expectDocumentsAndPaymentsKept(outcome);
  await expectNewestWritesWon(outcome);
  expectUniqueNumbers(outcome);
  await expectFilesAvailable(outcome);
  for (const phone of [...outcome.phones, outcome.newPhone]) phone.sqlite.close();
});
