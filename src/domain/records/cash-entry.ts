import { z } from 'zod';

import { dateSchema, idSchema, textSchema, timestampSchema } from './fields';

/** A plain cash entry. The cashbook derives its linked entries from payments and expenses. */
export const cashEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  direction: z.enum(['in', 'out']),
  amountMinor: z.int().positive(),
  description: textSchema,
  createdAt: timestampSchema,
});
export type CashEntry = z.infer<typeof cashEntrySchema>;
