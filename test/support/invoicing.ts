import { findDocumentSummary } from '@/features/documents/repositories/document-lookup';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { recordPayment } from '@/features/documents/repositories/payments';
import { findRecord, getProfile } from '@/storage/records';

import { buildClient, buildDraft } from './records';
import { openTestStore } from './store';

/** Opens a store with one client, and shortcuts that go through the real repositories. */
export async function openInvoicingStore({ client: clientFields = {}, ...options } = {}) {
  const context = await openTestStore(options);
  const { store } = context;
  const client = buildClient(clientFields);
  await store.write((tx) => tx.saveRecord('client', client));

  const runCommand = (command, ...args) => store.write((tx) => command(tx, ...args));
  const runQuery = (query, ...args) => store.read((db) => query(db, ...args));
  const buildClientDraft = (overrides = {}) => buildDraft({ clientId: client.id, ...overrides });

  return {
    ...context,
    client,
    runCommand,
    runQuery,
    buildClientDraft,
    /** By default, an invoice for 119.00 that is issued on 2027-01-07 and due on 2027-01-21. */
    issueDocument: (overrides = {}) => runCommand(finaliseDraft, buildClientDraft(overrides)),
    payInvoice: (invoice, amountMinor, overrides = {}) =>
      store.write((tx) =>
        recordPayment(tx, invoice.id, {
          amountMinor,
          date: tx.today,
          method: 'bank',
          ...overrides,
        }),
      ),
    getSummary: (document) => runQuery(findDocumentSummary, document.id),
    getDocument: (document) => runQuery(findRecord, 'document', document.id),
    updateProfile: (fields) =>
      store.write(async (tx) =>
        tx.saveRecord('profile', { ...(await getProfile(tx.db)), ...fields }),
      ),
  };
}
