import { z } from 'zod';

import {
  createPercentField,
  createUnitPriceField,
  formatPercentField,
  formatUnitPriceField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import { createRequiredTextField, createTextField } from '@/domain/validation/text-fields';

import type { CatalogItem } from '@/domain/records/catalog-item';

export function createCatalogItemFormSchema(format: FieldFormat) {
  return z
    .object({
      name: createRequiredTextField('Enter a name.'),
      unit: createTextField(),
      unitPrice: createUnitPriceField(format, { sign: 'any' }),
      vatRate: createPercentField(format),
    })
    .transform(({ name, unit, unitPrice, vatRate }) => ({
      name,
      unit,
      unitPriceE4: unitPrice,
      vatRateE3: vatRate,
    }));
}

export type CatalogItemFormValues = z.input<ReturnType<typeof createCatalogItemFormSchema>>;

export function toCatalogItemValues(
  item: Partial<CatalogItem>,
  format: FieldFormat,
): CatalogItemFormValues {
  return {
    name: item.name ?? '',
    unit: item.unit ?? '',
    unitPrice: formatUnitPriceField(item.unitPriceE4 ?? null, format),
    vatRate: formatPercentField(item.vatRateE3 ?? null, format),
  };
}
