import { randomUUID } from 'node:crypto';

import { calculateTotals } from '@/domain/documents/totals';
import { partySchema } from '@/domain/records/fields';
import { sellerSchema } from '@/domain/records/profile';

export function buildProfile(overrides = {}) {
  return {
    id: 'profile',
    name: 'Lindner Tischlerei',
    address: { street: 'Werkstraße 4', postcode: '10115', city: 'Berlin', country: 'DE' },
    email: 'post@lindner.example',
    phone: '',
    taxId: '30/123/45678',
    vatId: 'DE123456789',
    printsTaxId: true,
    accountHolder: '',
    iban: 'DE89370400440532013000',
    bic: '',
    paymentDetails: '',
    currency: 'EUR',
    language: 'en',
    taxMode: 'regular',
    defaultVatRateE3: 19_000,
    exemptionNote: 'No VAT is charged under the small-business exemption.',
    vatBasis: 'paid',
    vatPeriod: 'quarter',
    taxYearStart: '01-01',
    paymentTermDays: 14,
    numberPattern: '{YYYY}-{seq:4}',
    numberStarts: [],
    documentStyle: {
      template: 'letterhead',
      accentColor: '#1563C7',
      paperSize: 'a4',
      logoFileId: null,
    },
    ...overrides,
  };
}

export function buildClient(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Müller GmbH',
    address: { street: 'Hafenweg 2', postcode: '20457', city: 'Hamburg', country: 'DE' },
    email: '',
    phone: '',
    taxId: '',
    vatId: '',
    language: null,
    currency: null,
    paymentTermDays: null,
    taxTreatment: null,
    createdAt: 0,
    archivedAt: null,
    ...overrides,
  };
}

/** One unit at 100.00 and 19%, without its calculated amounts. */
export function buildLine(overrides = {}) {
  return {
    id: randomUUID(),
    catalogItemId: null,
    description: 'Consulting',
    unit: 'h',
    quantityE4: 10_000,
    unitPriceE4: 1_000_000,
    vatRateE3: 19_000,
    discountE3: 0,
    ...overrides,
  };
}

export function buildDraft(overrides = {}) {
  const draft = {
    id: randomUUID(),
    type: 'invoice',
    clientId: null,
    sourceDocumentId: null,
    draftId: null,
    issueDate: '2027-01-07',
    dueDate: '2027-01-21',
    supplyDate: null,
    supplyEndDate: null,
    clientReference: '',
    notes: '',
    language: 'en',
    currency: 'EUR',
    exchangeRate: null,
    taxTreatment: 'standard',
    lines: [buildLine()],
    reminder: null,
    unparsedInput: null,
    createdAt: 0,
    finalisedAt: null,
    number: null,
    seriesLetter: null,
    sequence: null,
    snapshot: null,
    ...overrides,
  };
  return { ...draft, ...calculateTotals(draft.lines, draft) };
}

export function buildSnapshot(overrides = {}) {
  return {
    seller: sellerSchema.parse(buildProfile()),
    client: partySchema.parse(buildClient()),
    homeCurrency: 'EUR',
    style: buildProfile().documentStyle,
    taxNote: '',
    source: null,
    ...overrides,
  };
}

export function buildFinalisedDocument(overrides = {}) {
  return buildDraft({
    clientId: randomUUID(),
    finalisedAt: 1,
    number: '2027-0001',
    seriesLetter: '',
    sequence: 1,
    snapshot: buildSnapshot(),
    ...overrides,
  });
}

export function buildPayment({ invoiceId, amountMinor, ...overrides }) {
  return {
    id: randomUUID(),
    invoiceId,
    kind: 'payment',
    date: '2027-01-07',
    amountMinor,
    homeAmountMinor: amountMinor,
    method: 'bank',
    createdAt: 0,
    voidedAt: null,
    ...overrides,
  };
}

export function buildExpense(overrides = {}) {
  return {
    id: randomUUID(),
    date: '2027-01-07',
    vendor: 'Timber yard',
    category: 'material',
    isVatReclaimable: true,
    netMinor: 20_000,
    vatMinor: 3_800,
    method: 'bank',
    receiptFileId: null,
    createdAt: 0,
    ...overrides,
  };
}

export function buildCatalogItem(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Joinery',
    unit: 'h',
    unitPriceE4: 680_000,
    vatRateE3: 19_000,
    ...overrides,
  };
}
