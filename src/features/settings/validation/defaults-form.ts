import { z } from 'zod';

import { languageSchema, MAX_PAYMENT_TERM_DAYS } from '@/domain/records/fields';
import { createIntegerField, type FieldFormat } from '@/domain/validation/number-fields';

export function createDefaultsFormSchema(format: FieldFormat) {
  return z.object({
    paymentTermDays: createIntegerField(format, {
      max: MAX_PAYMENT_TERM_DAYS,
      requiredMessage: 'Enter the number of days.',
    }),
    language: languageSchema,
  });
}
