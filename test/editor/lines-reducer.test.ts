import { expect, test } from 'vitest';

import { reduceLines } from '@/features/editor/state/lines-reducer';

import { buildCatalogItem } from '../support/records';

const EURO = { decimalMark: '.', currency: 'EUR', homeCurrency: 'EUR', exchangeRate: null };
const DOLLAR = { ...EURO, currency: 'USD', exchangeRate: '0.9' };
const item = buildCatalogItem();

const addItem = (lineId, overrides = {}) => ({
  type: 'add_item',
  lineId,
  item,
  format: EURO,
  ...overrides,
});
const editPrice = (lineId, text) => ({ type: 'edit', lineId, field: 'unitPrice', text });
const applyActions = (...actions) =>
  actions.reduce(reduceLines, { lines: [], expandedLineId: null }).lines;

test('picking an item twice raises its quantity', () => {
  expect(applyActions(addItem('a'), addItem('b'))).toMatchObject([{ id: 'a', quantity: '2' }]);
});

test('picking an item whose line was edited adds another line', () => {
  const lines = applyActions(addItem('a'), editPrice('a', '50'), addItem('b'));
  expect(lines.map((line) => line.unitPrice)).toEqual(['50', '68.00']);
});

test('a catalog price is converted to the currency of the document', () => {
  expect(applyActions(addItem('a', { format: DOLLAR }))[0].unitPrice).toBe('75.56');
});

test('a converted price below a cent keeps four decimals', () => {
  const action = addItem('a', { format: DOLLAR, item: buildCatalogItem({ unitPriceE4: 835 }) });
  expect(applyActions(action)[0].unitPrice).toBe('0.0928');
});

test('a catalog price is empty while the exchange rate is missing', () => {
  const lines = applyActions(addItem('a'), {
    type: 'convert_prices',
    format: { ...DOLLAR, exchangeRate: null },
  });
  expect(lines[0].unitPrice).toBe('');
});

test('a typed price is not converted', () => {
  const lines = applyActions(addItem('a'), editPrice('a', '80'), {
    type: 'convert_prices',
    format: DOLLAR,
  });
  expect(lines[0].unitPrice).toBe('80');
});

test('moving a line swaps it with its neighbour', () => {
  const lines = applyActions(addItem('a'), addItem('b', { item: buildCatalogItem() }), {
    type: 'move',
    lineId: 'a',
    offset: 1,
  });
  expect(lines.map((line) => line.id)).toEqual(['b', 'a']);
});

test('undoing a removal restores the line at its index', () => {
  const lines = applyActions(
    addItem('a'),
    addItem('b', { item: buildCatalogItem() }),
    { type: 'remove', lineId: 'a' },
    { type: 'undo_removal' },
  );
  expect(lines.map((line) => line.id)).toEqual(['a', 'b']);
});

const TO_DOLLAR = { type: 'convert_prices', format: DOLLAR, previousCurrency: 'EUR' };
const TO_EURO = { type: 'convert_prices', format: EURO, previousCurrency: 'USD' };

test('a line restored after a change of currency has the converted price', () => {
  const lines = applyActions(addItem('a'), { type: 'remove', lineId: 'a' }, TO_DOLLAR, {
    type: 'undo_removal',
  });
  expect(lines[0].unitPrice).toBe('75.56');
});

test.each([
  ['a typed price', [editPrice('a', '80'), TO_DOLLAR], 'EUR'],
  ['catalog prices only', [TO_DOLLAR], undefined],
  ['a return to the first currency', [editPrice('a', '80'), TO_DOLLAR, TO_EURO], undefined],
])('the unconverted currency after a change with %s', (_name, actions, expected) => {
  const state = [addItem('a'), ...actions].reduce(reduceLines, { lines: [], expandedLineId: null });
  expect(state.unconvertedCurrency).toBe(expected);
});
