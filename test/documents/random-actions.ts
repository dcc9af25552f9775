import fc from 'fast-check';

import { decideEstimate, markSent, undoSent } from '@/features/documents/repositories/annotations';
import {
  cancelAndReissueInvoice,
  cancelInvoice,
} from '@/features/documents/repositories/cancellation';
import {
  convertEstimate,
  createDeliveryNote,
  duplicateDocument,
} from '@/features/documents/repositories/derived-drafts';
import { buildNewDraft, deleteDraft, saveDraft } from '@/features/documents/repositories/drafts';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { saveNumbering } from '@/features/documents/repositories/numbering';
import {
  recordPayment,
  recordRefund,
  voidPayment,
  writeOffRemainder,
} from '@/features/documents/repositories/payments';
import { buildReminderDraft } from '@/features/documents/repositories/reminders';
import { getProfile, getRecord } from '@/storage/records';
import { documentSummaries } from '@/storage/schema/document-summaries';
import { payments } from '@/storage/schema/documents';

import { buildClient, buildLine } from '../support/records';

export const CLIENTS = [
  buildClient({ id: 'euro-client' }),
  buildClient({ id: 'dollar-client', currency: 'USD', taxTreatment: 'outside_scope' }),
  buildClient({ id: 'yen-client', currency: 'JPY', paymentTermDays: 0 }),
];

const lineArbitrary = fc.record({
  quantityE4: fc.integer({ min: -5_000, max: 90_000 }),
  unitPriceE4: fc.integer({ min: 10_000, max: 9_000_000 }),
  vatRateE3: fc.constantFrom(19_000, 7_000, 8_875, 0),
  discountE3: fc.constantFrom(0, 12_500),
});

/** Chooses a document that matches `isSuitable`, or any document when `input.ignoresState`. */
async function chooseDocument(tx, input, isSuitable) {
  const rows = await tx.db.select().from(documentSummaries).orderBy(documentSummaries.id);
  const candidates = input.ignoresState ? rows : rows.filter(isSuitable);
  return candidates[input.index % candidates.length] ?? { id: 'missing' };
}

function targetDocument(isSuitable, command) {
  return async (tx, input) => command(tx, await chooseDocument(tx, input, isSuitable), input);
}

const isDraft = ({ status }) => status === 'draft';
const isIssued = ({ status }) => status !== 'draft';
const isUnpaid = ({ openMinor }) => openMinor > 0;
const hasMoney = ({ receivedMinor }) => receivedMinor > 0;
const isIssuedEstimate = (row) => row.type === 'estimate' && isIssued(row);
const isValidInvoice = (row) =>
  row.type === 'invoice' && isIssued(row) && row.status !== 'cancelled';

async function buildRandomDraft(tx, { clientId, lines, exchangeRate }, type) {
  const draft = await buildNewDraft(tx.db, { id: tx.createId(), type, now: tx.now, clientId });
  return { ...draft, lines, exchangeRate };
}

function buildEntry(tx, { percent, method }, baseMinor = 0) {
  return { date: tx.today, method, amountMinor: Math.round((baseMinor * percent) / 100) };
}

/** Every user action on documents, as a function of a transaction and a random input. */
export const ACTIONS = {
  issueInvoice: async (tx, input) =>
    finaliseDraft(tx, await buildRandomDraft(tx, input, 'invoice')),
  async sendEstimate(tx, input) {
    const estimate = await finaliseDraft(tx, await buildRandomDraft(tx, input, 'estimate'));
    await markSent(tx, estimate.id);
  },
  saveDraft: async (tx, input) => saveDraft(tx, await buildRandomDraft(tx, input, 'invoice')),
  deleteDraft: targetDocument(isDraft, (tx, { id }) => deleteDraft(tx, id)),
  finaliseDraft: targetDocument(isDraft, async (tx, { id }, { lines }) =>
    finaliseDraft(tx, { ...(await getRecord(tx.db, 'document', id)), lines }),
  ),
  markSent: targetDocument(isIssued, (tx, { id }) => markSent(tx, id)),
  undoSent: targetDocument(isIssued, (tx, { id }) => undoSent(tx, id)),
  decideEstimate: targetDocument(isIssuedEstimate, (tx, { id }, { outcome }) =>
    decideEstimate(tx, id, outcome),
  ),
  convertEstimate: targetDocument(isIssuedEstimate, (tx, { id }) => convertEstimate(tx, id)),
  createDeliveryNote: targetDocument(isValidInvoice, (tx, { id }) => createDeliveryNote(tx, id)),
  duplicateDocument: targetDocument(isIssued, (tx, { id }) => duplicateDocument(tx, id)),
  issueReminder: targetDocument(isUnpaid, async (tx, { id }) =>
    finaliseDraft(tx, await buildReminderDraft(tx.db, id, { id: tx.createId(), now: tx.now })),
  ),
  recordPayment: targetDocument(isUnpaid, (tx, { id, openMinor }, input) =>
    recordPayment(tx, id, buildEntry(tx, input, openMinor)),
  ),
  recordRefund: targetDocument(hasMoney, (tx, { id, receivedMinor }, input) =>
    recordRefund(tx, id, buildEntry(tx, input, receivedMinor)),
  ),
  writeOffRemainder: targetDocument(isUnpaid, (tx, { id }, { kind }) =>
    writeOffRemainder(tx, id, { kind }),
  ),
  async voidPayment(tx, { index }) {
    const rows = await tx.db.select().from(payments).orderBy(payments.id);
    await voidPayment(tx, rows[index % rows.length]?.id ?? 'missing');
  },
  cancelInvoice: targetDocument(isValidInvoice, (tx, { id }, { method }) =>
    cancelInvoice(tx, id, { refundMethod: method }),
  ),
  startReissue: targetDocument(isValidInvoice, (tx, { id }) => cancelAndReissueInvoice(tx, id)),
  reissuePaidInvoice: targetDocument(hasMoney, async (tx, { id }, { lines }) =>
    finaliseDraft(tx, { ...(await cancelAndReissueInvoice(tx, id)), lines }),
  ),
  changeStart: (tx, { index }) => saveNumbering(tx, { lastSequence: index }),
  changeTaxMode: async (tx, { taxMode }) =>
    tx.saveRecord('profile', { ...(await getProfile(tx.db)), taxMode }),
  async renameClient(tx, { clientId, index }) {
    const client = await getRecord(tx.db, 'client', clientId);
    await tx.saveRecord('client', { ...client, name: `Client ${index}` });
  },
};

export const actionArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom('issueInvoice', 'recordPayment'), weight: 1 },
    { arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 3 },
  ),
  elapsedDays: fc.constantFrom(0, 1, 16),
  index: fc.nat(40),
  ignoresState: fc.constantFrom(false, false, false, false, true),
  clientId: fc.constantFrom(...CLIENTS.map(({ id }) => id)),
  lines: fc.array(lineArbitrary.map(buildLine), { minLength: 1, maxLength: 3 }),
  exchangeRate: fc.constantFrom('0.9137', '0.0061234567'),
  percent: fc.constantFrom(100, 33, 50, 97, 101),
  method: fc.constantFrom('bank', 'cash', 'card'),
  kind: fc.constantFrom('bank_fee', 'bad_debt'),
  outcome: fc.constantFrom('accepted', 'rejected', null),
  taxMode: fc.constantFrom('regular', 'exempt'),
});
