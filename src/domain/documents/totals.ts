import { getCurrencyScale } from '../currency';
import {
  HUNDRED_PERCENT_E3,
  prorateAmount,
  QUANTITY_SCALE,
  roundToScale,
  sumBy,
  toDecimal,
  toFraction,
  UNIT_PRICE_SCALE,
} from '../decimal';

import type { Document, Line } from '../records/document';
import type { TaxTreatment } from '../records/fields';

export type LinePricing = Pick<Line, 'quantityE4' | 'unitPriceE4' | 'vatRateE3' | 'discountE3'>;
export type LineAmounts = Pick<Line, 'netMinor' | 'vatMinor'>;
export type PricingContext = Pick<Document, 'currency' | 'taxTreatment'>;
export type Totals = Pick<Document, 'netMinor' | 'vatMinor' | 'grossMinor'>;
export type RateTotal = Pick<Line, 'vatRateE3' | 'netMinor' | 'vatMinor'>;

export function getChargedVatRate(vatRateE3: number, taxTreatment: TaxTreatment): number {
  return taxTreatment === 'standard' ? vatRateE3 : 0;
}

/** Rounds the line's net once, then its VAT from that rounded net. */
export function calculateLineAmounts(line: LinePricing, context: PricingContext): LineAmounts {
  const net = toDecimal(line.quantityE4, QUANTITY_SCALE)
    .times(toDecimal(line.unitPriceE4, UNIT_PRICE_SCALE))
    .times(toFraction(HUNDRED_PERCENT_E3 - line.discountE3));
  const netMinor = roundToScale(net, getCurrencyScale(context.currency));
  const vatRateE3 = getChargedVatRate(line.vatRateE3, context.taxTreatment);
  return { netMinor, vatMinor: prorateAmount(netMinor, vatRateE3, HUNDRED_PERCENT_E3) };
}

export function sumLineAmounts(lines: readonly LineAmounts[]): Totals {
  const netMinor = sumBy(lines, (line) => line.netMinor);
  const vatMinor = sumBy(lines, (line) => line.vatMinor);
  return { netMinor, vatMinor, grossMinor: netMinor + vatMinor };
}

/** Returns `lines` with their amounts, and the document's totals. */
export function calculateTotals<T extends LinePricing>(
  lines: readonly T[],
  context: PricingContext,
): Totals & { lines: (T & LineAmounts)[] } {
  const pricedLines = lines.map((line) => ({ ...line, ...calculateLineAmounts(line, context) }));
  return { lines: pricedLines, ...sumLineAmounts(pricedLines) };
}

/** Sums the stored line amounts per charged VAT rate, highest rate first. */
export function sumByVatRate(document: {
  lines: readonly RateTotal[];
  taxTreatment: TaxTreatment;
}): RateTotal[] {
  const totalsByRate = new Map<number, RateTotal>();
  for (const line of document.lines) {
    const vatRateE3 = getChargedVatRate(line.vatRateE3, document.taxTreatment);
    const total = totalsByRate.get(vatRateE3) ?? { vatRateE3, netMinor: 0, vatMinor: 0 };
    total.netMinor += line.netMinor;
    total.vatMinor += line.vatMinor;
    totalsByRate.set(vatRateE3, total);
  }
  return [...totalsByRate.values()].sort((first, second) => second.vatRateE3 - first.vatRateE3);
}
