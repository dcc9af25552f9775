import { describe, expect, test } from 'vitest';

import { buildDocumentView } from '@/features/pdf/view/document-view';

import { buildPartyIn, buildPrintedDocument, REMINDER, SOURCE_INVOICE } from './documents';
import { buildLine } from '../support/records';

const US_PARTIES = { seller: buildPartyIn('US'), client: buildPartyIn('US') };

const buildView = (fields, isDraft) => buildDocumentView(buildPrintedDocument(fields), isDraft);
const listHeadings = (view) => view.table.headings.map(({ text }) => text);

function formatEntries(entries) {
  return entries.map(({ label, value }) => `${label}: ${value}`.replace(/\s/g, ' '));
}

function listTotals({ totals }) {
  return formatEntries([...totals.subtotals, totals.total]);
}

describe('formats', () => {
  test.each([
    ['en', 'US', 'US', 'Invoice date: Jan 7, 2027'],
    ['en', 'DE', 'US', 'Invoice date: Jan 7, 2027'],
    ['en', 'US', 'FR', 'Invoice date: Jan 7, 2027'],
    ['en', 'US', 'GB', 'Invoice date: 7 Jan 2027'],
    ['en', 'DE', 'FR', 'Invoice date: 7 Jan 2027'],
    ['de', 'US', 'US', 'Rechnungsdatum: 07.01.2027'],
  ])(
    'language %s from %s to %s prints "%s"',
    (language, sellerCountry, clientCountry, expected) => {
      const view = buildView({
        language,
        seller: buildPartyIn(sellerCountry),
        client: buildPartyIn(clientCountry),
      });

      expect(formatEntries(view.facts)).toContain(expected);
    },
  );

  test('German totals use German words and numbers', () => {
    const view = buildView({ language: 'de', lines: [buildLine({ quantityE4: 125_000 })] });

    expect(listTotals(view)).toEqual([
      'Summe netto: 1.250,00 €',
      'USt. 19 %: 237,50 €',
      'Gesamtbetrag: 1.487,50 €',
    ]);
  });

  test.each([
    ['DE', ['1 Main St', '12345 Springfield']],
    ['FR', ['1 Main St', '12345 Springfield', 'France']],
    ['CA', ['1 Main St', 'Springfield 12345', 'Canada']],
    ['GB', ['1 Main St', 'Springfield', '12345', 'United Kingdom']],
  ])('an address in %s follows that country’s order', (country, expected) => {
    expect(buildView({ client: buildPartyIn(country) }).recipient.addressLines).toEqual(expected);
  });

  test('a supply period prints both of its dates', () => {
    const view = buildView({ supplyDate: '2026-12-01', supplyEndDate: '2026-12-31' });

    expect(formatEntries(view.facts)).toContain('Supply period: 1 Dec 2026 – 31 Dec 2026');
  });

  test('the discount column appears only when a line has a discount', () => {
    expect(listHeadings(buildView())).not.toContain('Discount');
    expect(listHeadings(buildView({ lines: [buildLine({ discountE3: 1 })] }))).toContain(
      'Discount',
    );
  });
});

describe('tax', () => {
  test('several rates each state their net and their VAT', () => {
    const view = buildView({ lines: [buildLine({ vatRateE3: 7_000 }), buildLine(), buildLine()] });

    expect(listTotals(view)).toEqual([
      'Subtotal: €300.00',
      'VAT 19% on €200.00: €38.00',
      'VAT 7% on €100.00: €7.00',
      'Total: €345.00',
    ]);
  });

  test.each(['exempt', 'reverse_charge', 'outside_scope'])(
    'treatment %s prints its note instead of any rate',
    (taxTreatment) => {
      const view = buildView({ taxTreatment, snapshot: { taxNote: 'No VAT applies.' } });

      expect(view.totals.taxNote).toBe('No VAT applies.');
      expect(JSON.stringify([view.table, view.totals])).not.toContain('%');
    },
  );

  test('a US seller charges sales tax', () => {
    const lines = [buildLine({ vatRateE3: 8_875 })];

    const view = buildView({ ...US_PARTIES, currency: 'USD', lines });

    expect(listTotals(view)).toContain('Sales tax 8.875%: $8.88');
  });

  test('a US invoice without sales tax does not mention it', () => {
    const view = buildView({
      ...US_PARTIES,
      currency: 'USD',
      lines: [buildLine({ vatRateE3: 0 })],
    });

    expect(listTotals(view)).toEqual(['Total: $100.00']);
  });

  test('the tax id stays off the page unless the seller prints it', () => {
    const view = buildView({ seller: { printsTaxId: false } });

    expect(view.seller.taxLines).toEqual(['VAT ID DE123456789']);
  });

  test('a foreign-currency invoice without VAT does not print the exchange rate', () => {
    const lines = [buildLine({ vatRateE3: 0 })];

    expect(buildView({ currency: 'USD', exchangeRate: '0.86', lines }).totals.conversions).toEqual(
      [],
    );
  });

  test('the deadline of a reminder is not called a due date', () => {
    expect(formatEntries(buildView(REMINDER).facts)).toContain('Pay by: 21 Jan 2027');
  });

  test('a foreign currency adds the VAT in the home currency, and the rate', () => {
    const view = buildView({ currency: 'USD', exchangeRate: '0.9137' });

    expect(formatEntries(view.totals.conversions)).toEqual([
      'VAT 19% in EUR: €17.36',
      'Exchange rate: 1 USD = 0.9137 EUR',
    ]);
  });
});

describe('payment request', () => {
  test.each(['estimate', 'delivery_note', 'cancellation'])('type %s has none', (type) => {
    expect(buildView({ type }).payment).toBeNull();
  });

  test('a reminder deducts what was already settled', () => {
    expect(listTotals(buildView(REMINDER))).toEqual([
      'Already settled: -€100.00',
      'Amount outstanding: €114.20',
    ]);
  });

  test('a replacement invoice requests only what was not moved to it', () => {
    const { payment } = buildView({ snapshot: { prepaidMinor: 10_000 } });

    expect(payment.request).toBe('Please pay €19.00 by 21 Jan 2027.');
    expect(payment.qrPayload).toContain('\nEUR19.00\n');
  });

  test('the account holder replaces the business name as the payee', () => {
    const { payment } = buildView({ seller: { accountHolder: 'Jördis Weiß' } });

    expect(formatEntries(payment.bankDetails)).toContain('Account holder: Jördis Weiß');
    expect(payment.qrPayload).toContain('\nJördis Weiß\n');
  });

  test('an account holder is printed without an IBAN', () => {
    const { payment } = buildView({ seller: { accountHolder: 'J Smith', iban: '' } });

    expect(formatEntries(payment.bankDetails)).toContain('Account holder: J Smith');
  });

  test('a fully prepaid invoice has none', () => {
    expect(buildView({ snapshot: { prepaidMinor: 11_900 } }).payment).toBeNull();
  });
});

test.each([
  [1, 'Payment reminder'],
  [2, 'Second reminder'],
  [3, 'Final reminder'],
])('a reminder of level %i is titled "%s"', (level, expected) => {
  expect(buildView({ ...REMINDER, reminder: { level, openMinor: 1 } }).title).toBe(expected);
});

test('a cancellation names the invoice that it cancels', () => {
  const view = buildView({ type: 'cancellation', snapshot: { source: SOURCE_INVOICE } });

  expect(view.introduction).toBe('This cancels invoice 2026-0041 of 1 Dec 2026 in full.');
});

test('a draft shows its provisional number nowhere', () => {
  expect(JSON.stringify(buildView({ number: '2027-0099' }, true))).not.toContain('2027-0099');
});
