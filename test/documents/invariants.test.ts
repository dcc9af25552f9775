import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDaysToDate, getCalendarYear } from '@/domain/dates';
import { sumBy } from '@/domain/decimal';
import { getDisplayStatus } from '@/domain/documents/status';
import { RuleError } from '@/domain/errors';
import { isFinalised } from '@/domain/records/document';
import { listDocuments } from '@/features/documents/repositories/document-list';
import {
  getReceivables,
  getReceivablesByClient,
} from '@/features/documents/repositories/receivables';
import { getProfile } from '@/storage/records';
import { clients } from '@/storage/schema/business';
import { documentSummaries } from '@/storage/schema/document-summaries';
import { dispatches, documents, estimateDecisions, payments } from '@/storage/schema/documents';

import { actionArbitrary, ACTIONS, CLIENTS } from './random-actions';
import { openTestStore } from '../support/store';

const RUN_COUNT = Number(process.env.PROPERTY_RUNS ?? 10);
const actionsArbitrary = fc.noBias(fc.array(actionArbitrary, { minLength: 40, maxLength: 60 }));

async function openSimulation() {
  let today = '2026-11-01';
  let idCount = 0;
  const { store, clock } = await openTestStore({ today, createId: () => `id-${idCount++}` });
  await store.write((tx) => tx.saveRecords('client', CLIENTS));

  /** Resolves to false when a rule refuses the action. */
  async function runAction(action) {
    today = addDaysToDate(today, action.elapsedDays);
    clock.setToday(today);
    try {
      await store.write((tx) => ACTIONS[action.name](tx, action));
      return true;
    } catch (error) {
      if (error instanceof RuleError) return false;
      throw error;
    }
  }

  return { store, runAction, readState: () => store.read((db) => selectState(db, today)) };
}

function selectSummaries(db) {
  return db.select().from(documentSummaries).orderBy(documentSummaries.id);
}

async function selectState(db, today) {
  const clientIds = CLIENTS.map(({ id }) => id);
  return {
    today,
    profile: await getProfile(db),
    issued: (await db.select().from(documents)).filter(isFinalised),
    payments: await db.select().from(payments),
    summaries: await selectSummaries(db),
    receivables: await getReceivables(db, today),
    clientBalances: [...(await getReceivablesByClient(db, clientIds, today)).values()],
    unpaidRows: (await listDocuments(db, { today, status: 'unpaid' }, null, 1_000)).rows,
  };
}

function expectNumbersConsecutive(before, after) {
  expect(new Set(after.issued.map(({ number }) => number)).size).toBe(after.issued.length);
  const added = after.issued.filter(({ id }) => !before.issued.some((old) => old.id === id));
  for (const { type, issueDate, sequence } of added) {
    const year = getCalendarYear(issueDate);
    const successors = before.issued
      .filter((old) => old.type === type && getCalendarYear(old.issueDate) === year)
      .map((old) => old.sequence + 1);
    const start = before.profile.numberStarts.find(
      (candidate) => candidate.type === type && candidate.year === year,
    );
    expect(sequence).toBe(Math.max(start?.sequence ?? 1, ...successors));
  }
}

function expectIssuedUnchanged(before, after) {
  const current = new Set(after.issued.map((document) => JSON.stringify(document)));
  expect(before.issued.filter((document) => !current.has(JSON.stringify(document)))).toEqual([]);
}

function expectInvoicesBalanced(state) {
  for (const invoice of state.issued.filter(({ type }) => type === 'invoice')) {
    const cancellations = state.issued.filter(
      ({ type, sourceDocumentId }) => type === 'cancellation' && sourceDocumentId === invoice.id,
    );
    const entries = state.payments.filter(
      ({ invoiceId, voidedAt }) => invoiceId === invoice.id && voidedAt === null,
    );
    const sumPair = (key) => sumBy([invoice, ...cancellations], (document) => document[key]);
    if (cancellations.length > 0) {
      expect([sumPair('netMinor'), sumPair('vatMinor'), sumPair('grossMinor')]).toEqual([0, 0, 0]);
    }
    const openMinor = sumPair('grossMinor') - sumBy(entries, (entry) => entry.amountMinor);
    expect(openMinor).toBeGreaterThanOrEqual(0);
    expect(state.summaries.find(({ id }) => id === invoice.id).openMinor).toBe(openMinor);
  }
}

function expectTransfersBalanced(state) {
  const transfers = state.payments.filter(({ kind }) => kind === 'transfer');
  expect(sumBy(transfers, (transfer) => transfer.amountMinor)).toBe(0);
  expect(sumBy(transfers, (transfer) => transfer.homeAmountMinor)).toBe(0);
}

function expectReceivablesConsistent({ receivables, clientBalances, unpaidRows, today }) {
  const overdueRows = unpaidRows.filter((row) => getDisplayStatus(row, today) === 'overdue');
  expect(receivables).toEqual({
    unpaidCount: unpaidRows.length,
    unpaidMinor: sumBy(unpaidRows, (row) => row.openHomeMinor),
    overdueCount: overdueRows.length,
    overdueMinor: sumBy(overdueRows, (row) => row.openHomeMinor),
  });
  for (const [key, total] of Object.entries(receivables)) {
    expect(sumBy(clientBalances, (balance) => balance[key])).toBe(total);
  }
}

test('the books stay consistent after every random action', async () => {
  const succeededActions = new Set();
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, async (actions) => {
      const { runAction, readState } = await openSimulation();
      let before = await readState();
      for (const action of actions) {
        if (await runAction(action)) succeededActions.add(action.name);
        const after = await readState();
        expectNumbersConsecutive(before, after);
        expectIssuedUnchanged(before, after);
        expectInvoicesBalanced(after);
        expectTransfersBalanced(after);
        expectReceivablesConsistent(after);
        before = after;
      }
    }),
    { numRuns: RUN_COUNT, endOnFailure: true },
  );
  // The property would hold trivially for an action that is always refused.
  expect(succeededActions).toEqual(new Set(Object.keys(ACTIONS)));
});

test('summaries do not depend on the order in which a sync delivers the records', async () => {
  const tables = Object.entries({
    client: clients,
    document: documents,
    payment: payments,
    dispatch: dispatches,
    estimateDecision: estimateDecisions,
  });
  await fc.assert(
    fc.asyncProperty(actionsArbitrary, fc.gen(), async (actions, generate) => {
      const { store, runAction } = await openSimulation();
      for (const action of actions) await runAction(action);
      const records = [];
      for (const [entity, table] of tables) {
        const rows = await store.read((db) => db.select().from(table));
        records.push(...rows.map((data) => ({ entity, data })));
      }

      const { store: otherStore } = await openTestStore();
      const stamp = { updatedAt: 1, installationId: 'first-phone', remoteVersion: 1 };
      const shuffledRecords = generate(fc.shuffledSubarray, records, { minLength: records.length });
      for (const { entity, data } of shuffledRecords) {
        await otherStore.write((tx) =>
          tx.applyRemoteChanges(entity, [{ recordId: data.id, data, ...stamp }]),
        );
      }

      expect(await otherStore.read(selectSummaries)).toEqual(await store.read(selectSummaries));
    }),
    { numRuns: Math.ceil(RUN_COUNT / 3), endOnFailure: true },
  );
});
