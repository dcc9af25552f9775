import { describe, expect, test } from 'vitest';

import { buildLines } from './build-lines';
import { hasReachedFooter, mayContainField } from '../../server/ocr/fields/relevant-lines';

const VENDOR = 'Harbour Tools / 12 Mill Road';
const DATE = 'Date 14/03/2025 10:42';
const PAID_TOTAL = 'Total 13.40 / Cash 20.00 / Change 6.60';
const FOOTER = 'Thank you / Please come again';

describe('the footer', () => {
  function checkFooter(sections) {
    const lines = buildLines(sections.join(' / '));
    return hasReachedFooter(lines, { dateOrder: 'day_first', latestDate: '2027-01-08' });
  }

  test('is reached two lines after a paid total', () => {
    expect(checkFooter([VENDOR, DATE, PAID_TOTAL, FOOTER])).toBe(true);
  });

  test.each([
    ['the date is missing', [VENDOR, PAID_TOTAL, FOOTER]],
    ['the vendor is missing', [DATE, PAID_TOTAL, FOOTER]],
    ['amounts continue', [VENDOR, DATE, PAID_TOTAL, 'Thank you / Tip 2.00']],
    ['the total is unpaid', [VENDOR, DATE, 'Saw 40.00 / Amount due 40.00', FOOTER]],
    ['an item resembles a payment', [VENDOR, DATE, 'SD card 20.00 3.80 23.80 23.80', FOOTER]],
  ])('is not reached while %s', (_name, sections) => {
    expect(checkFooter(sections)).toBe(false);
  });
});

describe('a further pass', () => {
  test.each([
    ['date', '36/03/2618'],
    ['date', '44.03.25'],
    ['date', 'l4 Mar 25'],
    ['date', 'Datum ###'],
    ['total', 'Summe ###'],
    ['total', 'Cash 20.00'],
  ])('for the %s reads "%s"', (field, text) => {
    expect(mayContainField(field, buildLines(text), 20)).toBe(true);
  });

  test.each(['date', 'total', 'vendor'])('for the %s skips a legible item', (field) => {
    expect(mayContainField(field, buildLines('Wood glue 6.10'), 20)).toBe(false);
  });

  test('for the total reads an amount with an illegible label', () => {
    expect(mayContainField('total', buildLines('#### 6.10', 40), 20)).toBe(true);
  });

  test('for the vendor reads a top band in which nothing was recognised', () => {
    expect(mayContainField('vendor', [], 0)).toBe(true);
  });
});
