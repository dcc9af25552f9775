import Big from 'big.js';
import { describe, expect, test } from 'vitest';

import { getCurrencyScale } from '@/domain/currency';
import {
  PERCENT_SCALE,
  QUANTITY_SCALE,
  roundToScale,
  toDecimal,
  UNIT_PRICE_SCALE,
} from '@/domain/decimal';
import { calculateTotals } from '@/domain/documents/totals';

import { loadCases } from './load-cases';

const cases = loadCases('totals.json');

describe.skipIf(cases.length === 0)('totals.json', () => {
  test.each(cases)('$name', ({ currency, lines, expected }) => {
    const pricing = lines.map((line) => ({
      quantityE4: roundToScale(new Big(line.qty), QUANTITY_SCALE),
      unitPriceE4: roundToScale(new Big(line.unitPrice), UNIT_PRICE_SCALE),
      vatRateE3: roundToScale(new Big(line.vatRate), PERCENT_SCALE),
      discountE3: roundToScale(new Big(line.discountPct), PERCENT_SCALE),
    }));
    const scale = getCurrencyScale(currency);
    const formatAmount = (amountMinor) => toDecimal(amountMinor, scale).toFixed(scale);

    const totals = calculateTotals(pricing, { currency, taxTreatment: 'standard' });

    expect({
      net: formatAmount(totals.netMinor),
      vat: formatAmount(totals.vatMinor),
      gross: formatAmount(totals.grossMinor),
    }).toEqual(expected);
  });
});
