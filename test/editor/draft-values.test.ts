import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  listLineValues,
  toDraftInput,
  toHeaderValues,
} from '@/features/editor/validation/draft-values';
import { createLineParser } from '@/features/editor/validation/line-values';

import { buildDraft, buildLine } from '../support/records';

const FORMAT = { decimalMark: ',', currency: 'EUR' };

/** Opens `draft` as the editor does, types `lineTexts` into every line, and returns the result. */
function editDraft(draft, lineTexts = {}) {
  const parseLine = createLineParser({
    ...FORMAT,
    taxTreatment: draft.taxTreatment,
    hasPrices: draft.type !== 'delivery_note',
  });
  const parsedLines = listLineValues(draft, FORMAT).map((values) =>
    parseLine({ ...values, ...lineTexts }),
  );
  return toDraftInput(draft, { header: toHeaderValues(draft, FORMAT), parsedLines }, FORMAT);
}

test('an unedited draft passes through the editor unchanged', () => {
  const pricing = fc.record({
    quantityE4: fc.integer({ min: -1e8, max: 1e8 }),
    unitPriceE4: fc.integer({ min: -1e9, max: 1e9 }),
    vatRateE3: fc.nat(100_000),
    discountE3: fc.nat(100_000),
  });
  fc.assert(
    fc.property(fc.array(pricing), (pricings) => {
      const draft = buildDraft({ lines: pricings.map(buildLine) });
      expect(editDraft(draft)).toEqual(draft);
    }),
  );
});

test('a number that does not parse is shown again as typed', () => {
  const savedDraft = editDraft(buildDraft(), { unitPrice: 'about 40' });
  expect(listLineValues(savedDraft, FORMAT)[0].unitPrice).toBe('about 40');
});

test('an empty price is marked as unparsed, so it is not billed as 0', () => {
  expect(editDraft(buildDraft(), { unitPrice: '' }).unparsedInput).toEqual({
    'lines.0.unitPrice': '',
  });
});

test('a delivery note needs no price', () => {
  expect(
    editDraft(buildDraft({ type: 'delivery_note' }), { unitPrice: '' }).unparsedInput,
  ).toBeNull();
});

test('a line with neither description nor price is not saved', () => {
  expect(editDraft(buildDraft(), { description: ' ', unitPrice: '' }).lines).toEqual([]);
});

test('a catalog price that waits for the exchange rate survives reopening', () => {
  const draft = buildDraft({ currency: 'USD' });
  const savedDraft = editDraft(draft, { unitPrice: '', homePriceE4: 950_000 });
  expect(listLineValues(savedDraft, FORMAT)[0].homePriceE4).toBe(950_000);
});
