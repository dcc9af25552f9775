import { z } from 'zod';

import { createPercentField } from '@/domain/validation/number-fields';
import { createRequiredTextField, createTextField } from '@/domain/validation/text-fields';

import type { DecimalMark } from '@/domain/number-input';

/** Exempt mode hides the rate field, so a rate that does not parse becomes `fallbackRateE3`. */
export function createTaxModeFormSchema(decimalMark: DecimalMark, fallbackRateE3: number) {
  const rateField = createPercentField(
    { decimalMark },
    { requiredMessage: 'Enter the rate that you usually charge.' },
  );
  return z.discriminatedUnion('taxMode', [
    z.object({
      taxMode: z.literal('regular'),
      defaultVatRateE3: rateField,
      exemptionNote: createTextField(),
    }),
    z.object({
      taxMode: z.literal('exempt'),
      defaultVatRateE3: rateField.catch(fallbackRateE3),
      exemptionNote: createRequiredTextField('Say why your invoices carry no tax.'),
    }),
  ]);
}
export type TaxModeFormValues = z.input<ReturnType<typeof createTaxModeFormSchema>>;
