import { z } from 'zod';

import { cashEntrySchema } from '@/domain/records/cash-entry';
import { dateSchema } from '@/domain/records/fields';
import { createMoneyField, type FieldFormat } from '@/domain/validation/number-fields';
import { createDateField, createTextField } from '@/domain/validation/text-fields';

export function createCashEntryFormSchema(format: FieldFormat) {
  return z
    .object({
      direction: cashEntrySchema.shape.direction,
      amount: createMoneyField(format, { sign: 'positive' }),
      date: createDateField(),
      description: createTextField(),
    })
    .transform(({ amount, ...fields }) => ({ ...fields, amountMinor: amount }));
}

/** The route parameters that prefill a new entry. An invalid one is ignored. */
export const cashEntryPrefillSchema = z.object({
  date: dateSchema.optional().catch(undefined),
  amountMinor: z.coerce.number().int().positive().optional().catch(undefined),
});
