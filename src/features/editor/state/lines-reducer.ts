import { convertUnitPriceFromHome, type CurrencyConversion } from '@/domain/currency';
import { ONE_E4 } from '@/domain/decimal';
import {
  createQuantityField,
  formatQuantityField,
  formatUnitPriceField,
  type FieldFormat,
} from '@/domain/validation/number-fields';

import { toLineValues, type LineField, type LineValues } from '../validation/line-values';

import type { CatalogItem } from '@/domain/records/catalog-item';

export type PriceFormat = FieldFormat & CurrencyConversion;

export interface LinesState {
  lines: LineValues[];
  /** The line whose fields are all shown. */
  expandedLineId: string | null;
  /** The latest removal, while it can be undone. */
  removal?: { line: LineValues; index: number };
  /** The currency that typed prices were in, when the draft has since changed to another. */
  unconvertedCurrency?: string;
}

export type LinesAction =
  | { type: 'add_blank'; line: LineValues }
  | { type: 'add_item'; lineId: string; item: CatalogItem; format: PriceFormat }
  | { type: 'fill_from_item'; lineId: string; item: CatalogItem; format: PriceFormat }
  | { type: 'link_to_item'; lineId: string; catalogItemId: string }
  | { type: 'edit'; lineId: string; field: LineField; text: string }
  | { type: 'step_quantity'; lineId: string; step: 1 | -1; format: FieldFormat }
  | { type: 'move'; lineId: string; offset: 1 | -1 }
  | { type: 'remove'; lineId: string }
  | { type: 'undo_removal' }
  | { type: 'convert_prices'; format: PriceFormat; previousCurrency: string }
  | { type: 'expand'; lineId: string | null };

/** A catalog price stays empty while the exchange rate is missing. */
function convertPrice(line: LineValues, format: PriceFormat): LineValues {
  if (line.homePriceE4 === null) return line;
  const unitPriceE4 = convertUnitPriceFromHome(line.homePriceE4, format);
  return { ...line, unitPrice: formatUnitPriceField(unitPriceE4, format) };
}

function convertPrices(
  state: LinesState,
  format: PriceFormat,
  previousCurrency: string,
): LinesState {
  const hasTypedPrice = state.lines.some(
    (line) => line.homePriceE4 === null && line.unitPrice !== '',
  );
  const typedCurrency = state.unconvertedCurrency ?? previousCurrency;
  return {
    ...state,
    lines: state.lines.map((line) => convertPrice(line, format)),
    removal: state.removal && { ...state.removal, line: convertPrice(state.removal.line, format) },
    unconvertedCurrency:
      hasTypedPrice && typedCurrency !== format.currency ? typedCurrency : undefined,
  };
}

function buildItemLine(lineId: string, item: CatalogItem, format: PriceFormat): LineValues {
  const values = toLineValues(
    { ...item, id: lineId, catalogItemId: item.id, description: item.name },
    format,
  );
  return convertPrice({ ...values, homePriceE4: item.unitPriceE4 }, format);
}

function stepQuantity(line: LineValues, step: number, format: FieldFormat): LineValues {
  const quantityE4 =
    createQuantityField(format, { sign: 'any' }).safeParse(line.quantity).data ?? 0;
  return { ...line, quantity: formatQuantityField(quantityE4 + step * ONE_E4, format) };
}

function updateLine(
  state: LinesState,
  lineId: string,
  update: (line: LineValues) => LineValues,
): LinesState {
  return { ...state, lines: state.lines.map((line) => (line.id === lineId ? update(line) : line)) };
}

function insertLine(state: LinesState, line: LineValues, index: number): LinesState {
  const lines = state.lines.filter(({ id }) => id !== line.id);
  lines.splice(index, 0, line);
  return { ...state, lines };
}

function removeLine(state: LinesState, lineId: string): LinesState {
  const index = state.lines.findIndex(({ id }) => id === lineId);
  const line = state.lines[index];
  const removal = line?.description ? { line, index } : undefined;
  return { ...state, lines: state.lines.filter(({ id }) => id !== lineId), removal };
}

/** Picking an item again raises the quantity of its line, unless that line has been edited. */
function addItem(state: LinesState, itemLine: LineValues, format: FieldFormat): LinesState {
  const copiedFields = [
    'catalogItemId',
    'description',
    'unit',
    'unitPrice',
    'vatRate',
    'discount',
  ] as const;
  const equalLine = state.lines.find((line) =>
    copiedFields.every((field) => line[field] === itemLine[field]),
  );
  return equalLine
    ? updateLine(state, equalLine.id, (line) => stepQuantity(line, 1, format))
    : insertLine(state, itemLine, state.lines.length);
}

export function reduceLines(state: LinesState, action: LinesAction): LinesState {
  switch (action.type) {
    case 'add_blank':
      return { lines: [...state.lines, action.line], expandedLineId: action.line.id };
    case 'add_item':
      return addItem(
        state,
        buildItemLine(action.lineId, action.item, action.format),
        action.format,
      );
    case 'fill_from_item':
      return updateLine(state, action.lineId, ({ id, quantity, discount }) => ({
        ...buildItemLine(id, action.item, action.format),
        quantity,
        discount,
      }));
    case 'link_to_item':
      return updateLine(state, action.lineId, (line) => ({
        ...line,
        catalogItemId: action.catalogItemId,
      }));
    case 'edit':
      return updateLine(state, action.lineId, (line) => ({
        ...line,
        [action.field]: action.text,
        homePriceE4: action.field === 'unitPrice' ? null : line.homePriceE4,
      }));
    case 'step_quantity':
      return updateLine(state, action.lineId, (line) =>
        stepQuantity(line, action.step, action.format),
      );
    case 'move': {
      const index = state.lines.findIndex(({ id }) => id === action.lineId);
      const line = state.lines[index];
      return line ? insertLine(state, line, Math.max(0, index + action.offset)) : state;
    }
    case 'remove':
      return removeLine(state, action.lineId);
    case 'undo_removal': {
      const { removal, ...rest } = state;
      return removal ? insertLine(rest, removal.line, removal.index) : state;
    }
    case 'convert_prices':
      return convertPrices(state, action.format, action.previousCurrency);
    case 'expand':
      return { ...state, expandedLineId: action.lineId };
  }
}
