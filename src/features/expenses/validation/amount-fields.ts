import { HUNDRED_PERCENT_E3, prorateAmount } from '@/domain/decimal';
import { splitGrossAmount } from '@/domain/expenses';
import {
  createMoneyField,
  formatMoneyField,
  type FieldFormat,
} from '@/domain/validation/number-fields';

export interface AmountFields {
  /** Whichever of `total` and `net` was typed last. The other one is derived. */
  typedAmount: 'total' | 'net';
  /** Null when `vat` was typed. Otherwise `vat` is derived from this rate. */
  vatRateE3: number | null;
  total: string;
  net: string;
  vat: string;
}

export type AmountTexts = Pick<AmountFields, 'total' | 'net' | 'vat'>;

function calculateVat({ typedAmount }: AmountFields, amountMinor: number, rateE3: number): number {
  return typedAmount === 'total'
    ? splitGrossAmount(amountMinor, rateE3).vatMinor
    : prorateAmount(amountMinor, rateE3, HUNDRED_PERCENT_E3);
}

/** Recalculates the derived fields, and empties those that have no valid value. Typed text is kept. */
export function deriveAmountFields(fields: AmountFields, format: FieldFormat): AmountTexts {
  const moneyField = createMoneyField(format);
  const parseAmount = (text: string) => moneyField.safeParse(text).data ?? null;
  const { typedAmount, vatRateE3, total, net } = fields;
  const amountMinor = parseAmount(fields[typedAmount]);

  let vatMinor: number | null = null;
  if (vatRateE3 === null) vatMinor = parseAmount(fields.vat.trim() || '0');
  else if (amountMinor !== null) vatMinor = calculateVat(fields, amountMinor, vatRateE3);
  const vat = vatRateE3 === null ? fields.vat : formatMoneyField(vatMinor, format);

  let derivedText = '';
  if (amountMinor !== null && vatMinor !== null) {
    const derivedMinor = typedAmount === 'total' ? amountMinor - vatMinor : amountMinor + vatMinor;
    if (derivedMinor >= 0) derivedText = formatMoneyField(derivedMinor, format);
  }
  return typedAmount === 'total'
    ? { total, net: derivedText, vat }
    : { total: derivedText, net, vat };
}
