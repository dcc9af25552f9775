import { z } from 'zod';

import { COUNTRY_CODES, getCountry } from '@/domain/countries';
import { profileSchema } from '@/domain/records/profile';
import { legalFormSchema } from '@/domain/records/tax-settings';
import {
  findTaxPreset,
  SUGGESTED_FLAT_RATE_E3,
  type Jurisdiction,
} from '@/domain/tax/tax-settings';
import { createPercentField, formatPercentField } from '@/domain/validation/number-fields';
import { bankFormSchema } from '@/features/settings/validation/bank-form';
import { businessFormSchema } from '@/features/settings/validation/business-form';
import {
  lastSequenceField,
  numberPatternField,
} from '@/features/settings/validation/numbering-form';
import {
  createTaxModeFormSchema,
  type TaxModeFormValues,
} from '@/features/settings/validation/tax-mode-form';

import type { DecimalMark } from '@/domain/number-input';

export const regionStepSchema = z.object({
  country: z.string().min(1, 'Choose your country.'),
  currency: z.string().min(1, 'Choose your currency.'),
});

export const businessStepSchema = businessFormSchema.extend(bankFormSchema.shape);
export type BusinessStepValues = z.input<typeof businessStepSchema>;

export function createTaxStepSchema(region: Jurisdiction, decimalMark: DecimalMark) {
  const flatRateField = createPercentField({ decimalMark });
  return createTaxModeFormSchema(
    decimalMark,
    getCountry(region.country).standardVatRateE3 ?? 0,
  ).and(
    z.object({
      vatBasis: profileSchema.shape.vatBasis,
      legalForm: legalFormSchema,
      // A preset hides the field, so its text must not block the form.
      flatRateE3: findTaxPreset(region)
        ? flatRateField.catch(SUGGESTED_FLAT_RATE_E3)
        : flatRateField,
      numberPattern: numberPatternField,
      lastSequence: lastSequenceField,
    }),
  );
}
export type TaxStepValues = z.input<ReturnType<typeof createTaxStepSchema>>;
export type TaxStepAnswers = z.output<ReturnType<typeof createTaxStepSchema>>;

/** `regionCode` is the device's. It can be missing, or an area such as 419 (Latin America). */
export function suggestRegion(regionCode: string | null): Jurisdiction {
  if (regionCode === null || !COUNTRY_CODES.includes(regionCode))
    return { country: '', currency: '' };
  return { country: regionCode, currency: getCountry(regionCode).currency };
}

export function suggestTaxMode(country: string, decimalMark: DecimalMark): TaxModeFormValues {
  const { standardVatRateE3, exemptionNote } = getCountry(country);
  return {
    taxMode: 'regular',
    defaultVatRateE3: formatPercentField(standardVatRateE3, { decimalMark }),
    exemptionNote,
  };
}
