import { decideEstimate, markSent } from '@/features/documents/repositories/annotations';
import { cancelInvoice } from '@/features/documents/repositories/cancellation';
import {
  convertEstimate,
  createDeliveryNote,
} from '@/features/documents/repositories/derived-drafts';
import { buildNewDraft, saveDraft } from '@/features/documents/repositories/drafts';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';
import { recordPayment, writeOffRemainder } from '@/features/documents/repositories/payments';
import { buildReminderDraft } from '@/features/documents/repositories/reminders';

import { CATALOG, CLIENTS } from './business';
import { getCyclicItem, listRecurringDays, type SampleEvent } from './timeline';

import type { DraftInput } from '@/domain/documents/drafts';
import type { FinalisedDocument } from '@/domain/records/document';
import type { PaymentMethod } from '@/domain/records/fields';
import type { Transaction } from '@/storage/transaction';

const USD_EXCHANGE_RATE = '0.92';

interface Order {
  client: keyof typeof CLIENTS;
  quantities: Partial<Record<keyof typeof CATALOG, number>>;
}

type FollowUp = (tx: Transaction, document: FinalisedDocument) => Promise<unknown>;
type OrderDocumentType = 'invoice' | 'estimate';

const ORDERS = {
  office: { client: 'architects', quantities: { design: 4, workshop: 22, fitting: 6 } },
  counter: { client: 'cafe', quantities: { worktop: 1.8, fitting: 5, delivery: 1 } },
  wardrobes: { client: 'hotel', quantities: { door: 16, fitting: 14, delivery: 2 } },
  shelving: { client: 'bookshop', quantities: { shelf: 12, fitting: 7.5, guide: 10 } },
  repairs: { client: 'landlord', quantities: { workshop: 9, fitting: 12 } },
  kitchen: { client: 'family', quantities: { design: 6, worktop: 3.2, door: 9, fitting: 16 } },
  shelf: { client: 'family', quantities: { shelf: 1.5, fitting: 1 } },
  exhibition: { client: 'gallery', quantities: { design: 18 } },
  drawings: { client: 'studio', quantities: { design: 14 } },
} satisfies Record<string, Order>;

async function buildOrderDraft(
  tx: Transaction,
  type: OrderDocumentType,
  { client, quantities }: Order,
): Promise<DraftInput> {
  const clientId = CLIENTS[client].id;
  const draft = await buildNewDraft(tx.db, { id: tx.createId(), type, now: tx.now, clientId });
  const lines = Object.entries(quantities).map(([itemKey, quantity]) => {
    const { id: catalogItemId, name, ...pricing } = CATALOG[itemKey as keyof typeof CATALOG];
    const quantityE4 = Math.round(quantity * 1e4);
    return {
      ...pricing,
      id: tx.createId(),
      catalogItemId,
      description: name,
      quantityE4,
      discountE3: 0,
    };
  });
  return { ...draft, lines, exchangeRate: draft.currency === 'USD' ? USD_EXCHANGE_RATE : null };
}

async function finaliseAndSend(tx: Transaction, draft: DraftInput): Promise<FinalisedDocument> {
  const document = await finaliseDraft(tx, draft);
  await markSent(tx, document.id);
  return document;
}

/** @param followUps Later actions on the document, by the number of days after its issue. */
function buildDocumentEvents(
  type: OrderDocumentType,
  daysAgo: number,
  order: Order,
  followUps: Record<number, FollowUp> = {},
): SampleEvent[] {
  let document: FinalisedDocument;
  async function issueDocument(tx: Transaction): Promise<void> {
    document = await finaliseAndSend(tx, await buildOrderDraft(tx, type, order));
  }
  return [
    { daysAgo, run: issueDocument },
    ...Object.entries(followUps).map(([delayDays, followUp]) => ({
      daysAgo: daysAgo - Number(delayDays),
      run: (tx: Transaction) => followUp(tx, document),
    })),
  ];
}

function createPaymentFollowUp(fraction: number, method: PaymentMethod): FollowUp {
  return (tx, { id, grossMinor }) =>
    recordPayment(tx, id, {
      date: tx.today,
      amountMinor: Math.round(grossMinor * fraction),
      method,
    });
}

const payByBank = createPaymentFollowUp(1, 'bank');
const payInCash = createPaymentFollowUp(1, 'cash');
const payHalf = createPaymentFollowUp(0.5, 'bank');
const sendReminder: FollowUp = async (tx, { id }) =>
  finaliseAndSend(tx, await buildReminderDraft(tx.db, id, { id: tx.createId(), now: tx.now }));
const sendDeliveryNote: FollowUp = async (tx, { id }) =>
  finaliseAndSend(tx, await createDeliveryNote(tx, id));
const invoiceEstimate: FollowUp = async (tx, { id }) =>
  finaliseAndSend(tx, await convertEstimate(tx, id));
const acceptEstimate: FollowUp = (tx, { id }) => decideEstimate(tx, id, 'accepted');
const rejectEstimate: FollowUp = (tx, { id }) => decideEstimate(tx, id, 'rejected');
const issueCancellation: FollowUp = (tx, { id }) => cancelInvoice(tx, id);
const writeOffDebt: FollowUp = (tx, { id }) => writeOffRemainder(tx, id, { kind: 'bad_debt' });

function buildDraftEvent(type: OrderDocumentType, daysAgo: number, order: Order): SampleEvent {
  return { daysAgo, run: async (tx) => saveDraft(tx, await buildOrderDraft(tx, type, order)) };
}

export function listDocumentEvents(): SampleEvent[] {
  const paidInvoiceEvents = listRecurringDays(13, 10).map((daysAgo, index) => {
    const order = getCyclicItem<Order>(Object.values(ORDERS), index);
    return buildDocumentEvents('invoice', daysAgo, order, {
      11: order === ORDERS.shelf ? payInCash : payByBank,
    });
  });
  return [
    ...paidInvoiceEvents,
    buildDocumentEvents('invoice', 230, ORDERS.counter, { 25: sendReminder, 150: writeOffDebt }),
    buildDocumentEvents('invoice', 58, ORDERS.repairs, { 21: sendReminder, 38: sendReminder }),
    buildDocumentEvents('invoice', 36, ORDERS.shelving, { 2: issueCancellation }),
    buildDocumentEvents('invoice', 27, ORDERS.wardrobes, { 0: sendDeliveryNote, 26: payByBank }),
    buildDocumentEvents('invoice', 20, ORDERS.counter),
    buildDocumentEvents('invoice', 9, ORDERS.office, { 6: payHalf }),
    buildDocumentEvents('invoice', 5, ORDERS.drawings),
    buildDocumentEvents('invoice', 1, ORDERS.shelf, { 1: payInCash }),
    buildDocumentEvents('estimate', 75, ORDERS.exhibition, { 12: rejectEstimate }),
    buildDocumentEvents('estimate', 31, ORDERS.shelving, {
      5: acceptEstimate,
      29: invoiceEstimate,
    }),
    buildDocumentEvents('estimate', 16, ORDERS.wardrobes, { 8: acceptEstimate }),
    buildDocumentEvents('estimate', 3, ORDERS.kitchen),
    buildDraftEvent('estimate', 1, ORDERS.office),
    buildDraftEvent('invoice', 0, ORDERS.repairs),
  ].flat();
}
