import { describe, expect, test } from 'vitest';

import { saveDraft } from '@/features/documents/repositories/drafts';
import { finaliseDraft, previewDraft } from '@/features/documents/repositories/finalisation';
import { documents } from '@/storage/schema/documents';

import { openInvoicingStore } from '../support/invoicing';
import { buildLine } from '../support/records';

test('the issued document has a fresh id, and its draft is deleted', async () => {
  const app = await openInvoicingStore();
  const draft = await app.runCommand(saveDraft, app.buildClientDraft());
  const invoice = await app.runCommand(finaliseDraft, draft);

  expect(await app.getDocument(invoice)).toMatchObject({ draftId: draft.id, number: '2027-0001' });
  expect(await app.getDocument(draft)).toBeNull();
  expect(await app.getSummary(draft)).toBeNull();
});

test('a double tap issues one invoice', async () => {
  const app = await openInvoicingStore();
  const draft = await app.runCommand(saveDraft, app.buildClientDraft());
  const [first, second] = await Promise.all([
    app.runCommand(finaliseDraft, draft),
    app.runCommand(finaliseDraft, draft),
  ]);

  expect(second).toEqual(first);
  expect(await app.store.read((db) => db.$count(documents))).toBe(1);
});

test('a draft that a sync restored after it was issued is not issued again', async () => {
  const app = await openInvoicingStore();
  const draft = app.buildClientDraft();
  await app.runCommand(finaliseDraft, draft);
  await app.store.write((tx) => tx.saveRecord('document', draft));

  await expect(app.runCommand(finaliseDraft, draft)).rejects.toThrow('draft_already_issued');
});

test('editing a client changes no issued invoice', async () => {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument();
  await app.store.write((tx) => tx.saveRecord('client', { ...app.client, name: 'Renamed AG' }));

  expect((await app.getDocument(invoice)).snapshot.client.name).toBe('Müller GmbH');
  expect((await app.getSummary(invoice)).clientName).toBe('Müller GmbH');
});

test.each([
  ['client_missing', 'clientId', { clientId: null }],
  ['client_missing', 'clientId', { clientId: 'deleted' }],
  ['lines_missing', 'lines', { lines: [] }],
  ['description_missing', 'lines.0.description', { lines: [buildLine({ description: ' ' })] }],
  ['total_negative', 'lines', { lines: [buildLine({ unitPriceE4: -100 })] }],
  ['input_unparsed', 'lines.0.quantity', { unparsedInput: { 'lines.0.quantity': '1,2,' } }],
  ['due_date_missing', 'dueDate', { dueDate: null }],
  ['due_date_before_issue_date', 'dueDate', { dueDate: '2027-01-06' }],
  ['supply_period_reversed', 'supplyEndDate', { supplyEndDate: '2027-01-01' }],
  ['exchange_rate_missing', 'exchangeRate', { currency: 'USD' }],
  ['amount_too_large', 'exchangeRate', { currency: 'USD', exchangeRate: '99999999999' }],
  ['client_vat_id_missing', 'taxTreatment', { taxTreatment: 'reverse_charge' }],
])('finalising is refused with %s at %s', async (code, field, overrides) => {
  const app = await openInvoicingStore();

  await expect(app.issueDocument(overrides)).rejects.toMatchObject({ code, field });
});

test('reverse charge needs the VAT id of the seller', async () => {
  const app = await openInvoicingStore({ profile: { vatId: '' }, client: { vatId: 'FR1' } });

  await expect(app.issueDocument({ taxTreatment: 'reverse_charge' })).rejects.toThrow(
    'seller_vat_id_missing',
  );
});

test('an invoice whose lines sum to 0 is paid from the start', async () => {
  const app = await openInvoicingStore();
  const invoice = await app.issueDocument({
    lines: [buildLine(), buildLine({ quantityE4: -10_000 })],
  });

  expect((await app.getSummary(invoice)).status).toBe('paid');
});

test('an invoice without a supply date takes its issue date', async () => {
  const app = await openInvoicingStore();

  expect((await app.issueDocument()).supplyDate).toBe('2027-01-07');
});

test('a delivery note keeps quantities and no prices, so it needs no exchange rate', async () => {
  const app = await openInvoicingStore();

  expect(await app.issueDocument({ type: 'delivery_note', currency: 'USD' })).toMatchObject({
    lines: [{ quantityE4: 10_000, unitPriceE4: 0 }],
    grossMinor: 0,
  });
});

test('an incomplete draft can be previewed without using a number', async () => {
  const app = await openInvoicingStore();
  const preview = await app.runQuery(previewDraft, app.buildClientDraft({ clientId: null }));

  expect(preview.snapshot.seller.name).toBe('Lindner Tischlerei');
  expect((await app.issueDocument()).number).toBe(preview.number);
});

describe('tax treatment', () => {
  test.each([
    ['exempt', 'en', 'No VAT is charged under the small-business exemption.'],
    ['reverse_charge', 'en', 'Reverse charge'],
    ['reverse_charge', 'en', 'Steuerschuldnerschaft des Leistungsempfängers'],
    ['reverse_charge', 'de', 'Steuerschuldnerschaft des Leistungsempfängers'],
    ['outside_scope', 'en', 'outside the scope of VAT'],
    ['outside_scope', 'de', 'nicht steuerbar'],
  ])('%s in %s charges no VAT and notes "%s"', async (taxTreatment, language, expectedNote) => {
    const app = await openInvoicingStore({ client: { vatId: 'FR40303265045' } });
    const invoice = await app.issueDocument({ taxTreatment, language });

    expect(invoice.vatMinor).toBe(0);
    expect(invoice.snapshot.taxNote).toContain(expectedNote);
  });

  test('exempt mode removes the VAT from an older draft', async () => {
    const app = await openInvoicingStore();
    const draft = await app.runCommand(saveDraft, app.buildClientDraft());
    await app.updateProfile({ taxMode: 'exempt' });

    expect(await app.runCommand(finaliseDraft, draft)).toMatchObject({
      taxTreatment: 'exempt',
      grossMinor: 10_000,
    });
  });

  test('a blank exemption note falls back to the default', async () => {
    const app = await openInvoicingStore({ profile: { taxMode: 'exempt', exemptionNote: ' ' } });

    expect((await app.issueDocument()).snapshot.taxNote).toContain('§ 19 UStG');
  });
});
