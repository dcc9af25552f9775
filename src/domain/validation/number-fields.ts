import { z } from 'zod';

import { getCurrencyScale } from '../currency';
import {
  EXCHANGE_RATE_SCALE,
  PERCENT_SCALE,
  QUANTITY_SCALE,
  roundToScale,
  UNIT_PRICE_SCALE,
} from '../decimal';
import {
  formatNumberInput,
  parseNumberInput,
  type DecimalMark,
  type NumberInputOptions,
  type NumberInputResult,
} from '../number-input';

/*
 * Each `create…Field` parses a field's text to a scaled integer. The matching `format…Field`
 * returns the text for a stored value, and empty text for null.
 */

export interface FieldFormat {
  decimalMark: DecimalMark;
  currency: string;
}

type NumberFormat = Pick<FieldFormat, 'decimalMark'>;

export interface NumberRules {
  /** Defaults to `non_negative`. */
  sign?: 'positive' | 'non_negative' | 'any';
  /** Inclusive, and not scaled. */
  max?: number;
  requiredMessage?: string;
}

function parseWithRules(
  text: string,
  options: NumberInputOptions,
  rules: NumberRules,
): NumberInputResult {
  const { sign = 'non_negative', max, requiredMessage = 'Enter a number.' } = rules;
  if (text.trim() === '') return { ok: false, message: requiredMessage };
  const result = parseNumberInput(text, options);
  if (!result.ok) return result;
  if (sign === 'positive' && result.value.lte(0))
    return { ok: false, message: 'Enter more than 0.' };
  if (sign === 'non_negative' && result.value.lt(0))
    return { ok: false, message: 'Enter 0 or more.' };
  if (max !== undefined && result.value.gt(max))
    return { ok: false, message: `Enter ${max} or less.` };
  return result;
}

function createBigField(options: NumberInputOptions, rules: NumberRules) {
  return z.string().transform((text, context) => {
    const result = parseWithRules(text, options, rules);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}

export function createDecimalField(
  { decimalMark }: NumberFormat,
  scale: number,
  rules: NumberRules = {},
) {
  return createBigField({ decimalMark, scale }, rules).transform((value) =>
    roundToScale(value, scale),
  );
}

export function createMoneyField(format: FieldFormat, rules?: NumberRules) {
  return createDecimalField(format, getCurrencyScale(format.currency), {
    requiredMessage: 'Enter an amount.',
    ...rules,
  });
}

export function createUnitPriceField(format: NumberFormat, rules?: NumberRules) {
  return createDecimalField(format, UNIT_PRICE_SCALE, {
    requiredMessage: 'Enter a price.',
    ...rules,
  });
}

export function createQuantityField(format: NumberFormat, rules?: NumberRules) {
  return createDecimalField(format, QUANTITY_SCALE, {
    requiredMessage: 'Enter a quantity.',
    ...rules,
  });
}

export function createIntegerField(format: NumberFormat, rules?: NumberRules) {
  return createDecimalField(format, 0, rules);
}

export function createPercentField({ decimalMark }: NumberFormat, rules?: NumberRules) {
  return createBigField(
    { decimalMark, scale: PERCENT_SCALE, isPercentage: true },
    { max: 100, requiredMessage: 'Enter a percentage.', ...rules },
  ).transform((value) => roundToScale(value, PERCENT_SCALE));
}

/** Parses to decimal text, which is how exchange rates are stored. */
export function createExchangeRateField({ decimalMark }: NumberFormat) {
  return createBigField(
    { decimalMark, scale: EXCHANGE_RATE_SCALE },
    { sign: 'positive', requiredMessage: 'Enter the exchange rate.' },
  ).transform((value) => value.toFixed());
}

export function formatDecimalField(
  scaledValue: number | null,
  { decimalMark }: NumberFormat,
  scale: number,
  minDecimals = 0,
): string {
  return scaledValue === null
    ? ''
    : formatNumberInput(scaledValue, { scale, decimalMark, minDecimals });
}

export function formatMoneyField(amountMinor: number | null, format: FieldFormat): string {
  const scale = getCurrencyScale(format.currency);
  return formatDecimalField(amountMinor, format, scale, scale);
}

export function formatUnitPriceField(unitPriceE4: number | null, format: FieldFormat): string {
  return formatDecimalField(
    unitPriceE4,
    format,
    UNIT_PRICE_SCALE,
    getCurrencyScale(format.currency),
  );
}

export function formatQuantityField(quantityE4: number | null, format: NumberFormat): string {
  return formatDecimalField(quantityE4, format, QUANTITY_SCALE);
}

export function formatIntegerField(value: number | null): string {
  return value?.toString() ?? '';
}

export function formatPercentField(percentE3: number | null, format: NumberFormat): string {
  return formatDecimalField(percentE3, format, PERCENT_SCALE);
}

export function formatExchangeRateField(rate: string | null, format: NumberFormat): string {
  return rate?.replace('.', format.decimalMark) ?? '';
}
