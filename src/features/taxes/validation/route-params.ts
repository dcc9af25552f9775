import { z } from 'zod';

import { dateSchema } from '@/domain/records/fields';
import { COST_CATEGORIES, SALES_CATEGORIES } from '@/domain/tax/ledger';

export const yearParamSchema = z.coerce.number().int().min(1900).max(2999);

const rangeParamsSchema = z.object({ startDate: dateSchema, endDate: dateSchema });

export const deductionParamsSchema = rangeParamsSchema.extend({
  kind: z.enum(['trips', 'home-office']),
});

export const recordsParamsSchema = rangeParamsSchema.extend({
  title: z.string(),
  account: z.enum(['paid', 'invoiced', 'expense']),
  amount: z.enum(['netMinor', 'taxableMinor', 'vatMinor']),
  categories: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum([...SALES_CATEGORIES, ...COST_CATEGORIES])))
    .optional(),
  vatRateE3: z.coerce.number().int().optional(),
});
export type RecordsParams = z.infer<typeof recordsParamsSchema>;
