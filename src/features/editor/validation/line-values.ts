import { ONE_E4 } from '@/domain/decimal';
import { calculateLineAmounts, type PricingContext } from '@/domain/documents/totals';
import {
  createPercentField,
  createQuantityField,
  createUnitPriceField,
  formatPercentField,
  formatQuantityField,
  formatUnitPriceField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import {
  createOptionalField,
  createRequiredTextField,
  createTextField,
  sanitiseText,
} from '@/domain/validation/text-fields';

import type { Line } from '@/domain/records/document';

export const NUMERIC_LINE_FIELDS = ['quantity', 'unitPrice', 'vatRate', 'discount'] as const;
const LINE_FIELDS = ['description', 'unit', ...NUMERIC_LINE_FIELDS] as const;

export type LineField = (typeof LINE_FIELDS)[number];

/** A line as it is typed. Instances are immutable, and parse results are cached by identity. */
export interface LineValues extends Record<LineField, string>, Pick<Line, 'id' | 'catalogItemId'> {
  /** The catalog price that `unitPrice` is converted from, until the user types another price. */
  homePriceE4: number | null;
}

export interface LineContext extends FieldFormat, PricingContext {
  hasPrices: boolean;
}

export interface ParsedLine {
  values: LineValues;
  /** A number that does not parse is 0 here. */
  line: Line;
  /** The messages of the visible fields that are invalid. */
  errors: Partial<Record<LineField, string>>;
  /** True for a line with neither description nor price, which is not saved. */
  isBlank: boolean;
}

export function isLineFieldVisible(field: LineField, context: LineContext): boolean {
  if (field === 'vatRate') return context.hasPrices && context.taxTreatment === 'standard';
  return context.hasPrices || (field !== 'unitPrice' && field !== 'discount');
}

export function toLineValues(
  line: Pick<Line, 'id' | 'vatRateE3'> & Partial<Line>,
  format: FieldFormat,
): LineValues {
  return {
    id: line.id,
    catalogItemId: line.catalogItemId ?? null,
    homePriceE4: null,
    description: line.description ?? '',
    unit: line.unit ?? '',
    quantity: formatQuantityField(line.quantityE4 ?? ONE_E4, format),
    unitPrice: formatUnitPriceField(line.unitPriceE4 ?? null, format),
    vatRate: formatPercentField(line.vatRateE3, format),
    discount: formatPercentField(line.discountE3 || null, format),
  };
}

/** Returns a parser with a cache, so that a keystroke parses and renders only its own line. */
export function createLineParser(context: LineContext): (values: LineValues) => ParsedLine {
  const cache = new WeakMap<LineValues, ParsedLine>();
  const descriptionField = createRequiredTextField('Describe this line, or remove it.');
  const unitField = createTextField();
  const quantityField = createQuantityField(context, { sign: 'any' });
  const unitPriceField = createUnitPriceField(context, { sign: 'any' });
  const vatRateField = createPercentField(context);
  const discountField = createOptionalField(vatRateField);

  function parseLine(values: LineValues): ParsedLine {
    const results = {
      description: descriptionField.safeParse(values.description),
      unit: unitField.safeParse(values.unit),
      quantity: quantityField.safeParse(values.quantity),
      unitPrice: unitPriceField.safeParse(values.unitPrice),
      vatRate: vatRateField.safeParse(values.vatRate),
      discount: discountField.safeParse(values.discount),
    };
    const errors: ParsedLine['errors'] = {};
    for (const field of LINE_FIELDS) {
      const message = results[field].error?.issues[0]?.message;
      if (message !== undefined && isLineFieldVisible(field, context)) errors[field] = message;
    }
    if (errors.unitPrice && values.unitPrice === '' && values.homePriceE4 !== null) {
      errors.unitPrice = 'Enter the exchange rate to get a price.';
    }
    const line = {
      id: values.id,
      catalogItemId: values.catalogItemId,
      description: sanitiseText(values.description),
      unit: sanitiseText(values.unit),
      quantityE4: results.quantity.data ?? 0,
      unitPriceE4: results.unitPrice.data ?? 0,
      vatRateE3: results.vatRate.data ?? 0,
      discountE3: results.discount.data ?? 0,
    };
    const isBlank = line.description === '' && values.unitPrice.trim() === '';
    return { values, line: { ...line, ...calculateLineAmounts(line, context) }, errors, isBlank };
  }

  return (values) => {
    const parsedLine = cache.get(values) ?? parseLine(values);
    cache.set(values, parsedLine);
    return parsedLine;
  };
}
