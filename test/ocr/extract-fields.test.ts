import { describe, expect, test } from 'vitest';

import { getDateOrder } from '@/domain/date-order';
import { createFormatter } from '@/domain/formatter';

import { buildLines } from './build-lines';
import { extractFields } from '../../server/ocr/fields/extract-fields';

function extractFromText(text, dateOrder = 'day_first') {
  const passes = [text].flat().map((passText) => buildLines(passText));
  return extractFields(passes, { dateOrder, latestDate: '2027-01-08' }, 'probable');
}

describe('total', () => {
  test.each([
    ['a decimal comma', 'Summe EUR 12,50', '12.50'],
    ['German grouping', 'Gesamtbetrag 1.234,56 €', '1234.56'],
    ['English grouping', 'Total $1,234.56', '1234.56'],
    ['grouping with a space', 'Rechnungsbetrag: 1 234,56 EUR', '1234.56'],
    ['Swiss grouping', "Total CHF 1'234.50", '1234.50'],
    ['a whole amount with a dash', 'Summe 45,-', '45.00'],
    ['a whole amount with a symbol', 'Total £45', '45.00'],
    ['a whole amount with grouping', 'Total $1,200', '1200.00'],
    ['a label on the line above', 'Amount due / $88.20', '88.20'],
    ['a letter O for a zero', 'Total 1O.5O', '10.50'],
    ['an item count in the label', 'Total 3 items 14.97', '14.97'],
    ['tendered cash', 'Total 13.40 / Cash 50.00 / Change 36.60', '13.40'],
    ['an illegible total', 'Tea 13.40 / ### / Gegeben 20,00 Rückgeld 6,60', '13.40'],
    [
      'a misread total',
      'Glue 11.90 / Net 10.00 / VAT 1.90 / Total 11.30 / Cash 20.00 / Change 8.10',
      '11.90',
    ],
    ['sales tax', 'Subtotal 40.00 / Tax 8.25% 3.30 / Total 43.30', '43.30'],
    ['a net sum', 'Summe 100,00 / zzgl. 19% USt 19,00 / Gesamt 119,00', '119.00'],
    ['a tax rate in the label', 'Summe netto 100,00 / Summe inkl. 19% MwSt. 119,00', '119.00'],
    ['a tax total', 'Total 24.00 / Total VAT 4.00', '24.00'],
    ['a tax table', 'Total 74.20 / Code Net Tax / Total 70.00 4.20', '74.20'],
    ['a tip', 'Total 45.00 / Tip 9.00 / Total 54.00', '54.00'],
    [
      'suggested tips',
      'Total 50.00 / 18% Tip 9.00 Total 59.00 / 20% Tip 10.00 Total 60.00',
      '50.00',
    ],
    ['a discount', 'Total 30.00 / Coupon 5.00 / Total 25.00', '25.00'],
    ['a large discount', 'Drill 80.00 / Subtotal 80.00 / Discount 60.00 / Total 20.00', '20.00'],
    ['savings', 'Total 18.20 / Total savings 21.00', '18.20'],
    ['cash rounding', 'Total 31.02 / Rounding -0.02 / Cash 31.00', '31.00'],
    ['a paid invoice', 'Total 240.00 / Paid 240.00 / Balance due 0.00', '240.00'],
    [
      'an invoice with a deposit',
      'Subtotal 200.00 / VAT 40.00 / Total 240.00 / Deposit paid 100.00 / Balance due 140.00',
      '240.00',
    ],
    ['a split payment', 'Total 60.00 / Gift card 20.00 / Visa 40.00', '60.00'],
    [
      'an early-payment discount',
      'Rechnungsbetrag 119,00 / Zahlbetrag mit 2% Skonto 116,62',
      '119.00',
    ],
  ])('is found on a receipt with %s', (_name, text, expected) => {
    expect(extractFromText(text).total).toBe(expected);
  });

  test.each([
    ['no amount has a label', 'Screws 4.20 / Glue 6.10'],
    ['the receipt is a refund', 'Drill -59.00 / Total -59.00 / Cash -59.00'],
    ['a refund has its sign last', 'Bohrer 59,00- / Summe 59,00-'],
    ['two passes disagree', ['Total 28.90', 'Total 29.90']],
    ['the label precedes a date', 'Summe vom 12.03.2025'],
  ])('is empty when %s', (_name, text) => {
    expect(extractFromText(text).total).toBeNull();
  });
});

describe('date', () => {
  test.each([
    '14.03.2025',
    '14.3.25',
    '14/03/2025',
    '03/14/2025',
    '14-03-25',
    '2025-03-14',
    '2025-03-14T10:42:00',
    '14 March 2025',
    '14th Mar 2025',
    "14 MAR'25",
    'March 14, 2025',
    '14. März 2025',
    '14.O3.2O25',
  ])('is read from %s', (text) => {
    expect(extractFromText(text).date).toBe('2025-03-14');
  });

  test.each([
    ['03/04/2025', 'day_first', '2025-04-03'],
    ['03/04/2025', 'month_first', '2025-03-04'],
    ['03.04.2025', 'month_first', '2025-04-03'],
    ['01/07/2027', 'day_first', '2027-01-07'],
  ])('%s with the hint %s is %s', (text, dateOrder, expected) => {
    expect(extractFromText(text, dateOrder).date).toBe(expected);
  });

  test.each([
    'Due date: 28/03/2025 / Invoice date: 14/03/2025',
    'Lieferdatum 10.03.2025 / Rechnungsdatum 14.03.2025 / Zahlbar bis 28.03.2025',
    'Return by 13/04/2025 / 14/03/2025 10:42',
  ])('is the date of purchase in "%s"', (text) => {
    expect(extractFromText(text).date).toBe('2025-03-14');
  });

  test.each(['31.02.2025', '14.03.2035', 'Tel 01.12.10.07.27', 'Valid until 14.03.2025'])(
    'is empty for "%s"',
    (text) => {
      expect(extractFromText(text).date).toBeNull();
    },
  );

  test.each([
    ['en-US', 'month_first'],
    ['en-GB', 'day_first'],
    ['de-DE', 'day_first'],
  ])('the hint for the locale %s is %s', (locale, expected) => {
    expect(getDateOrder(createFormatter(locale, 'EUR'))).toBe(expected);
  });
});

describe('vendor', () => {
  test.each([
    ['below a title', 'TAX INVOICE / Harbour Tools / 12 Mill Road', 'Harbour Tools'],
    ['after a greeting', 'Welcome to Harbour Tools / 12 Mill Road', 'Harbour Tools'],
    ['after a title', 'INVOICE Harbour Tools Ltd / 12 Mill Road', 'Harbour Tools Ltd'],
    ['before a title', 'Harbour Tools INVOICE / 12 Mill Road', 'Harbour Tools'],
    ['between ornaments', '*** Harbour Tools *** / 12 Mill Road', 'Harbour Tools'],
    ['below a slogan', 'Built to last / Harbour Tools Ltd / 12 Mill Road', 'Harbour Tools Ltd'],
    [
      'wrapped over two lines',
      'Harbour Tools / Trading Co. Ltd / 12 Mill Road',
      'Harbour Tools Trading Co. Ltd',
    ],
    ['before a registration number', 'Harbour Tools (123456-X) / 12 Mill Road', 'Harbour Tools'],
    [
      'in a sender line',
      'Holz Weber GmbH · Am Kai 3 · 20457 Hamburg / Lindner Tischlerei',
      'Holz Weber GmbH',
    ],
    ['before a branch', 'Harbour Tools Leeds North / www.harbour-tools.com', 'Harbour Tools'],
    ['above the customer', 'Harbour Tools / 12 Mill Road / Lindner Joinery Ltd', 'Harbour Tools'],
    ['above its company', 'HOLZWELT / Holzwelt Nord GmbH / Am Kaiweg 3', 'HOLZWELT'],
  ])('is found %s', (_name, text, expected) => {
    expect(extractFromText(text).vendor).toBe(expected);
  });

  test('is the start of a name that repeats a barely legible logo', () => {
    const lines = [
      ...buildLines('Holzwelt®', 35),
      ...buildLines('BAUMARKT / Holzwelt Leipzig Nord'),
    ];
    const options = { dateOrder: 'day_first', latestDate: '2027-01-08' };
    expect(extractFields([lines], options, 'probable').vendor).toBe('Holzwelt');
  });

  test.each([
    'INVOICE / Bill to / Lindner Joinery Ltd',
    'RECEIPT / Description Qty Price / Wood glue',
    'Kassenbon / Lindenstraße 12 / 10969 Berlin',
  ])('is empty for "%s"', (text) => {
    expect(extractFromText(text).vendor).toBeNull();
  });
});
