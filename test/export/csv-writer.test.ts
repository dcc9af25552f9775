import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCountry } from '@/domain/countries';
import { createCheckpoint } from '@/features/export/checkpoint';
import { defineTable, encodeCsv } from '@/features/export/csv/csv-writer';

import { parseCsv } from './exports';

function encodeRow(text, country = 'DE') {
  const amount = { scaledValue: -123_450, scale: 2, minDecimals: 2 };
  const table = defineTable([text], { Text: (row) => row, Amount: () => amount });
  return encodeCsv(table, getCountry(country), createCheckpoint());
}

async function roundTripText(text) {
  return parseCsv(await encodeRow(text))[0].Text;
}

test.each([
  ['DE', '\ufeffText;Amount\r\nMüller;-1234,50\r\n'],
  ['US', '\ufeffText,Amount\r\nMüller,-1234.50\r\n'],
])(
  'a file for %s has a BOM, its separator and a plain negative number',
  async (country, expected) => {
    expect(Buffer.from(await encodeRow('Müller', country)).toString()).toBe(expected);
  },
);

test.each(['=1+1', '+49 30', '-2+3', '@SUM(A1)', '\t=1', '\r=1', '  =1', '＝1', '=A("b";"c")'])(
  'the text %j cannot become a formula',
  async (text) => {
    expect(await roundTripText(text)).toBe(`'${text}`);
  },
);

test('text with quotes, separators and line breaks reads back unchanged', async () => {
  const unit = fc.constantFrom('"', ';', ',', '\n', '\r', '\t', ' ', 'a', 'ż', '网');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await roundTripText(text)).toBe(text);
    }),
  );
});
