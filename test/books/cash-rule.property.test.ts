import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findCashShortfall } from '@/features/cashbook/repositories/cashbook-queries';

import {
  applyRemoteChange,
  buildCashExpense,
  buildCashIn,
  buildCashOut,
  buildCashPayment,
  listAllCashbookRows,
  toJanuaryDate,
} from './cash-helpers';
import { openTestStore } from '../support/store';

const DAYS = [1, 2, 3, 4, 5];

/** Each kind of change, with the sign of its effect on the cash balance. */
const CHANGE_KINDS = [
  { entity: 'cashEntry', sign: 1, build: buildCashIn },
  { entity: 'cashEntry', sign: -1, build: buildCashOut },
  { entity: 'cashEntry', sign: 0, build: () => null },
  { entity: 'payment', sign: 1, build: buildCashPayment },
  {
    entity: 'payment',
    sign: -1,
    build: (day, amount) => buildCashPayment(day, -amount, { kind: 'refund' }),
  },
  {
    entity: 'payment',
    sign: 0,
    build: (day, amount) => buildCashPayment(day, amount, { voidedAt: 1 }),
  },
  {
    entity: 'expense',
    sign: -1,
    build: (day, amount) => buildCashExpense(day, amount - 1, { vatMinor: 1 }),
  },
  {
    entity: 'expense',
    sign: 0,
    build: (day, amount) => buildCashExpense(day, amount, { method: 'card' }),
  },
  { entity: 'expense', sign: 0, build: () => null },
];

// Few ids, so that most changes edit or delete an earlier record.
function createChangesArbitrary(origins) {
  const change = fc
    .record({
      kind: fc.constantFrom(...CHANGE_KINDS),
      recordIndex: fc.nat(3),
      day: fc.constantFrom(...DAYS),
      amount: fc.integer({ min: 1, max: 9 }),
      origin: fc.constantFrom(...origins),
    })
    .map(({ kind: { entity, sign, build }, recordIndex, day, amount, origin }) => {
      const id = `${entity}-${recordIndex}`;
      const record = build(day, amount);
      return { entity, id, origin, day, effect: sign * amount, data: record && { ...record, id } };
    });
  return fc.array(change, { minLength: 10, maxLength: 30 });
}

function getModelBalance(model, day) {
  return [...model.values()]
    .filter((change) => change.day <= day)
    .reduce((balance, { effect }) => balance + effect, 0);
}

function findModelShortfall(model, days) {
  const day = days.find((candidate) => getModelBalance(model, candidate) < 0);
  return day ? { date: toJanuaryDate(day), shortfallMinor: -getModelBalance(model, day) } : null;
}

/** Resolves to the shortfall for which the change was refused, or null. */
async function applyChange(store, { entity, id, data, origin }) {
  try {
    if (origin === 'remote') await applyRemoteChange(store, entity, id, data);
    else if (data === null) await store.write((tx) => tx.deleteRecord(entity, id));
    else await store.write((tx) => tx.saveRecord(entity, data));
    return null;
  } catch (error) {
    if (error.code !== 'cash_balance_negative') throw error;
    return error.shortfall;
  }
}

test('refuses exactly the local changes that lower a day’s balance to below 0', async () => {
  const changesArbitrary = createChangesArbitrary(['local', 'local', 'local', 'remote']);
  const property = fc.asyncProperty(changesArbitrary, async (changes) => {
    const { store } = await openTestStore();
    let model = new Map();
    for (const change of changes) {
      const nextModel = new Map(model).set(change.id, change);
      const loweredDays = DAYS.filter(
        (day) => getModelBalance(nextModel, day) < getModelBalance(model, day),
      );
      const expected =
        change.origin === 'local' ? findModelShortfall(nextModel, loweredDays) : null;
      expect(await applyChange(store, change)).toEqual(expected);
      if (expected === null) model = nextModel;
    }
    expect(await store.read(findCashShortfall)).toEqual(findModelShortfall(model, DAYS));
  });
  await fc.assert(property, { numRuns: 40 });
});

test('local changes leave a running balance that adds up and is never negative', async () => {
  const property = fc.asyncProperty(createChangesArbitrary(['local']), async (changes) => {
    const { store } = await openTestStore();
    const model = new Map();
    for (const change of changes) {
      if ((await applyChange(store, change)) === null) model.set(change.id, change);
    }

    const rows = await listAllCashbookRows(store, { direction: 'desc', pageSize: 2 });
    let balance = 0;
    for (const row of rows.reverse()) {
      balance += model.get(row.sourceId).effect;
      expect(row.balanceAfterMinor).toBe(balance);
      expect(balance).toBeGreaterThanOrEqual(0);
    }
    expect(balance).toBe(getModelBalance(model, DAYS.at(-1)));
  });
  await fc.assert(property, { numRuns: 20 });
});
