import { expect, test } from 'vitest';

import { ACTIONS, CLIENTS } from './random-actions';
import { buildLine } from '../support/records';
import { openTestStore } from '../support/store';

const INPUT = {
  index: 0,
  clientId: CLIENTS[0].id,
  lines: [buildLine()],
  exchangeRate: null,
  percent: 50,
  method: 'cash',
  kind: 'bank_fee',
  outcome: 'accepted',
  taxMode: 'exempt',
};

/** A sent estimate, an overdue invoice that is half paid in cash, and a draft. */
async function openPreparedStore() {
  let idCount = 100;
  const context = await openTestStore({ createId: () => `id-${idCount++}` });
  await context.store.write(async (tx) => {
    await tx.saveRecords('client', CLIENTS);
    for (const name of ['sendEstimate', 'issueInvoice', 'recordPayment', 'saveDraft']) {
      await ACTIONS[name](tx, INPUT);
    }
  });
  context.clock.setToday('2027-02-01');
  return context;
}

function dumpTables(sqlite) {
  const [{ values }] = sqlite.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  return JSON.stringify(sqlite.exec(values.map(([name]) => `SELECT * FROM ${name};`).join('')));
}

/** Returns a function that makes the statement at `failingIndex`, counted from its call, throw. */
function interceptStatements(driver) {
  let remainingCount = Infinity;
  for (const method of ['executeQuery', 'executeScript']) {
    const executeStatement = driver[method];
    driver[method] = async (...args) => {
      if (remainingCount-- === 0) throw new Error('injected failure');
      return executeStatement(...args);
    };
  }
  return (failingIndex) => void (remainingCount = failingIndex);
}

test.each(Object.keys(ACTIONS))('%s leaves nothing when any statement fails', async (name) => {
  const { store, sqlite, driver } = await openPreparedStore();
  const injectFailure = interceptStatements(driver);
  const initialDump = dumpTables(sqlite);
  // The small line makes a reissue both move and refund money.
  const input = { ...INPUT, lines: [buildLine({ quantityE4: 1_000 })] };

  for (let failingIndex = 0; ; failingIndex++) {
    injectFailure(failingIndex);
    const result = await store.write((tx) => ACTIONS[name](tx, input)).catch((error) => error);
    if (!(result instanceof Error)) break;
    expect((result.cause ?? result).message).toBe('injected failure');
    expect(dumpTables(sqlite)).toBe(initialDump);
  }

  // The failure is still pending, so the action passed every statement and swallowed no error.
  await expect(driver.executeQuery('SELECT 1', [])).rejects.toThrow('injected failure');
});
