import { describe, expect, test } from 'vitest';

import { redateDraft } from '@/domain/documents/drafts';
import {
  cancelAndReissueInvoice,
  cancelInvoice,
} from '@/features/documents/repositories/cancellation';
import {
  createDeliveryNote,
  duplicateDocument,
} from '@/features/documents/repositories/derived-drafts';
import { buildNewDraft, deleteDraft, saveDraft } from '@/features/documents/repositories/drafts';
import { findLastExchangeRate } from '@/features/documents/repositories/exchange-rates';
import { finaliseDraft } from '@/features/documents/repositories/finalisation';

import { openInvoicingStore } from '../support/invoicing';
import { buildLine } from '../support/records';

function startDraft(app, overrides = {}) {
  const identity = { id: 'new', type: 'invoice', now: app.clock.getNow() };
  return app.runQuery(buildNewDraft, { ...identity, ...overrides });
}

test('a redated draft keeps its payment term', () => {
  expect(redateDraft({ issueDate: '2026-12-29', dueDate: '2027-01-12' }, '2027-01-08')).toEqual({
    issueDate: '2027-01-08',
    dueDate: '2027-01-22',
  });
});

describe('defaults', () => {
  test.each([
    ['invoice', '2027-01-21'],
    ['estimate', '2027-02-06'],
    ['delivery_note', null],
  ])('a new %s is dated today with the due date %s', async (type, dueDate) => {
    const app = await openInvoicingStore();

    expect(await startDraft(app, { type })).toMatchObject({ issueDate: '2027-01-07', dueDate });
  });

  test('the defaults of a client override those of the profile', async () => {
    const defaults = { language: 'de', currency: 'CHF', taxTreatment: 'outside_scope' };
    const app = await openInvoicingStore({ client: { ...defaults, paymentTermDays: 0 } });
    const draft = await startDraft(app, { clientId: app.client.id });

    expect(draft).toMatchObject({ ...defaults, dueDate: '2027-01-07' });
  });

  test('exempt mode overrides the treatment of a client', async () => {
    const app = await openInvoicingStore({
      profile: { taxMode: 'exempt' },
      client: { taxTreatment: 'standard' },
    });

    expect((await startDraft(app, { clientId: app.client.id })).taxTreatment).toBe('exempt');
  });

  test('a duplicate of a draft keeps its exchange rate', async () => {
    const app = await openInvoicingStore();
    const draft = app.buildClientDraft({ currency: 'USD', exchangeRate: '0.9' });
    await app.runCommand(saveDraft, draft);

    expect((await app.runCommand(duplicateDocument, draft.id)).exchangeRate).toBe('0.9');
  });

  test('an issued line loses its link to the home price', async () => {
    const app = await openInvoicingStore();
    const lines = [buildLine({ homePriceE4: 900_000 })];
    const invoice = await app.issueDocument({ currency: 'USD', exchangeRate: '0.9', lines });

    expect(invoice.lines[0]).not.toHaveProperty('homePriceE4');
  });

  test('a duplicate starts at the last rate of its currency', async () => {
    const app = await openInvoicingStore();
    const oldInvoice = await app.issueDocument({ currency: 'USD', exchangeRate: '0.91' });
    await app.issueDocument({ currency: 'USD', exchangeRate: '0.93' });

    expect((await app.runCommand(duplicateDocument, oldInvoice.id)).exchangeRate).toBe('0.93');
  });

  test('cancelling an old invoice does not restore its rate', async () => {
    const app = await openInvoicingStore();
    const oldInvoice = await app.issueDocument({ currency: 'USD', exchangeRate: '0.91' });
    await app.issueDocument({ currency: 'USD', exchangeRate: '0.93' });
    await app.runCommand(cancelInvoice, oldInvoice.id);

    expect((await app.runQuery(findLastExchangeRate, 'USD', 'EUR')).rate).toBe('0.93');
  });
});

describe('saving', () => {
  test('a draft needs neither a client nor a line', async () => {
    const app = await openInvoicingStore();
    const draft = await app.runCommand(saveDraft, await startDraft(app));

    expect(await app.getSummary(draft)).toMatchObject({ status: 'draft', number: null });
  });

  test('stale totals are recalculated', async () => {
    const app = await openInvoicingStore();
    const lines = [buildLine({ quantityE4: 20_000, discountE3: 10_000 })];
    const draft = await app.runCommand(saveDraft, { ...app.buildClientDraft(), lines });

    expect(await app.getDocument(draft)).toMatchObject({ netMinor: 18_000, grossMinor: 21_420 });
  });

  test.each([
    ['too_many_lines', { lines: Array.from({ length: 501 }, () => buildLine()) }],
    ['text_too_long', { notes: 'x'.repeat(10_001) }],
    ['text_unstorable', { lines: [buildLine({ description: 'a\0b' })] }],
    ['amount_too_large', { lines: [buildLine({ quantityE4: 9e14, unitPriceE4: 9e14 })] }],
    ['exchange_rate_invalid', { currency: 'USD', exchangeRate: '0' }],
  ])('a draft is refused with %s', async (code, overrides) => {
    const app = await openInvoicingStore();

    await expect(app.runCommand(saveDraft, app.buildClientDraft(overrides))).rejects.toThrow(code);
  });

  test('a late save does not restore a finalised draft', async () => {
    const app = await openInvoicingStore();
    const draft = await app.runCommand(saveDraft, app.buildClientDraft());
    await app.runCommand(finaliseDraft, draft);

    await expect(app.runCommand(saveDraft, draft)).rejects.toThrow('document_finalised');
  });

  test('a finalised document can be neither saved nor deleted', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument();

    await expect(app.runCommand(saveDraft, invoice)).rejects.toThrow('document_finalised');
    await expect(app.runCommand(deleteDraft, invoice.id)).rejects.toThrow('document_finalised');
  });

  test('the delivery note of an invoice cannot become its replacement', async () => {
    const app = await openInvoicingStore();
    const draft = await app.runCommand(createDeliveryNote, (await app.issueDocument()).id);

    await expect(app.runCommand(saveDraft, { ...draft, type: 'invoice' })).rejects.toThrow(
      'linked_draft_type_changed',
    );
  });
});

test('a duplicate is an unlinked draft with the dates of today', async () => {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument({ notes: 'Thank you', supplyDate: '2027-01-02' });
  app.clock.setToday('2027-03-01');

  expect(await app.runCommand(duplicateDocument, invoice.id)).toMatchObject({
    number: null,
    sourceDocumentId: null,
    clientId: app.client.id,
    issueDate: '2027-03-01',
    dueDate: '2027-03-15',
    supplyDate: null,
    notes: 'Thank you',
    grossMinor: 11_900,
  });
});

describe('copying an exempt invoice in regular mode', () => {
  async function openAfterModeChange() {
    const app = await openInvoicingStore({ profile: { taxMode: 'exempt' } });
    const invoice = await app.issueDocument();
    await app.updateProfile({ taxMode: 'regular' });
    return { app, invoice };
  }

  test('a duplicate charges VAT once the business has left exempt mode', async () => {
    const { app, invoice } = await openAfterModeChange();

    expect((await app.runCommand(duplicateDocument, invoice.id)).vatMinor).toBe(1_900);
  });

  test('a replacement stays exempt', async () => {
    const { app, invoice } = await openAfterModeChange();

    expect((await app.runCommand(cancelAndReissueInvoice, invoice.id)).vatMinor).toBe(0);
  });

  test('a duplicate keeps an exemption that was chosen for the invoice', async () => {
    const app = await openInvoicingStore();
    const invoice = await app.issueDocument({ taxTreatment: 'exempt' });

    expect((await app.runCommand(duplicateDocument, invoice.id)).vatMinor).toBe(0);
  });
});
