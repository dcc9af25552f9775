import Big from 'big.js';

import { toDecimal } from './decimal';
import { MAX_AMOUNT_MAJOR } from './limits';

export type DecimalMark = '.' | ',';

export interface NumberInputOptions {
  /** Maximum number of decimals. */
  scale: number;
  /** The device's decimal mark, which resolves input such as `1,234`. */
  decimalMark: DecimalMark;
  isPercentage?: boolean;
}

export type NumberInputResult = { ok: true; value: Big } | { ok: false; message: string };

const MAX_INPUT_LENGTH = 64;
const INVALID_NUMBER: NumberInputResult = { ok: false, message: 'Enter a number, using digits.' };

// A currency symbol with an optional country prefix (US$), an ISO code, or a percent sign.
const UNIT = '(?:[A-Z]{0,2}[$¢£¥\\u20a0-\\u20c0]|[A-Z]{3}|[Ee]uro?|kr\\.?|zł|Kč|Fr\\.?|%)';
const NUMBER_WITH_UNIT = new RegExp(`^([+-]?) ?${UNIT}? ?([+-]?) ?([\\d.,' ]+?) ?${UNIT}?$`);
// Western (1,234,567) or Indian (12,34,567) grouping with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function normaliseInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u2019/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(\d[.,])--?(?!\d)/, (_match, integerEnd) => `${integerEnd}0`) // "12,-" is a whole amount.
    .trim();
}

/** Splits at the last mark, unless that mark repeats and is therefore a group separator. */
function splitAtDecimalMark(digits: string): { integer: string; mark: string; fraction: string } {
  const [, integer = '', mark = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const hasDecimalMark = mark !== '' && !integer.includes(mark);
  return hasDecimalMark ? { integer, mark, fraction } : { integer: digits, mark: '', fraction: '' };
}

/** Parses a number as people type or paste it, in any locale. Ambiguous input is refused. */
export function parseNumberInput(text: string, options: NumberInputOptions): NumberInputResult {
  if (text.length > MAX_INPUT_LENGTH) return INVALID_NUMBER;
  const [, outerSign, innerSign, digits] = NUMBER_WITH_UNIT.exec(normaliseInput(text)) ?? [];
  if (digits === undefined || !/\d/.test(digits) || (outerSign && innerSign)) return INVALID_NUMBER;

  // A field without decimals leaves "45,120" one meaning, unless "," is the device's decimal mark.
  const isGroupedWholeNumber =
    options.scale === 0 && GROUPED_INTEGER.test(digits) && !digits.includes(options.decimalMark);
  const { integer, mark, fraction } = splitAtDecimalMark(
    isGroupedWholeNumber ? digits.replace(/\D/g, '') : digits,
  );
  const isGrouped = GROUPED_INTEGER.test(integer);
  if (!isGrouped && !/^\d*$/.test(integer)) return INVALID_NUMBER;

  const mayBeGroupSeparator = !isGrouped && fraction.length === 3 && Number(integer) !== 0;
  if (mayBeGroupSeparator && mark !== options.decimalMark && !options.isPercentage) {
    const decimalText = `${integer}${options.decimalMark}${fraction}`;
    return {
      ok: false,
      message: `Type ${integer}${fraction} without the separator, or ${decimalText} for a decimal.`,
    };
  }

  const sign = outerSign === '-' || innerSign === '-' ? '-' : '';
  const value = new Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}0`);
  if (!value.round(options.scale).eq(value)) {
    const message =
      options.scale === 0 ? 'Enter a whole number.' : `Use at most ${options.scale} decimals.`;
    return { ok: false, message };
  }
  if (value.abs().gte(MAX_AMOUNT_MAJOR)) {
    return { ok: false, message: 'Enter a number below 100 billion.' };
  }
  return { ok: true, value };
}

/** Formats a scaled integer as ungrouped field text that `parseNumberInput` reads back exactly. */
export function formatNumberInput(
  scaledValue: number,
  options: { scale: number; decimalMark: DecimalMark; minDecimals?: number },
): string {
  const [integer = '0', fraction = ''] = toDecimal(scaledValue, options.scale).toFixed().split('.');
  const paddedFraction = fraction.padEnd(options.minDecimals ?? 0, '0');
  return paddedFraction ? `${integer}${options.decimalMark}${paddedFraction}` : integer;
}
