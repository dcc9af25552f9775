import { listCashbookRows } from '@/features/cashbook/repositories/cashbook-queries';

import { buildCashEntry } from '../support/books';
import { buildExpense, buildPayment } from '../support/records';

export const toJanuaryDate = (day) => `2027-01-${String(day).padStart(2, '0')}`;

export const buildCashIn = (day, amountMinor, overrides = {}) =>
  buildCashEntry({ date: toJanuaryDate(day), amountMinor, ...overrides });

export const buildCashOut = (day, amountMinor, overrides = {}) =>
  buildCashIn(day, amountMinor, { direction: 'out', ...overrides });

export const buildCashPayment = (day, amountMinor, overrides = {}) =>
  buildPayment({
    invoiceId: 'invoice',
    method: 'cash',
    date: toJanuaryDate(day),
    amountMinor,
    ...overrides,
  });

export const buildCashExpense = (day, netMinor, overrides = {}) =>
  buildExpense({ method: 'cash', date: toJanuaryDate(day), netMinor, vatMinor: 0, ...overrides });

export function saveLocalRecords(store, entity, ...records) {
  return store.write((tx) => tx.saveRecords(entity, records));
}

/** `data` is null for a deletion. */
export function applyRemoteChange(store, entity, recordId, data) {
  const change = { recordId, data, updatedAt: 1, installationId: 'other', remoteVersion: 1 };
  return store.write((tx) => tx.applyRemoteChanges(entity, [change]));
}

export async function listAllCashbookRows(store, options = {}) {
  const rows = [];
  let cursor = null;
  do {
    const page = await store.read((db) =>
      listCashbookRows(db, { direction: 'asc', cursor, ...options }),
    );
    rows.push(...page.rows);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return rows;
}
