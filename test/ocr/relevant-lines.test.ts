import { describe, expect, test } from 'vitest';

import { buildLines } from './build-lines';
import { mayContainField } from '../../server/ocr/fields/relevant-lines';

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
