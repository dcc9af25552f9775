import { z } from 'zod';

import { dateSchema, idSchema, timestampSchema } from './fields';

export const taxPaymentSchema = z.object({
  id: idSchema,
  kind: z.enum(['income', 'corporate', 'sales']),
  taxYear: z.int(),
  date: dateSchema,
  /** Negative for a refund from the tax office. */
  amountMinor: z.int(),
  createdAt: timestampSchema,
});
export type TaxPayment = z.infer<typeof taxPaymentSchema>;
