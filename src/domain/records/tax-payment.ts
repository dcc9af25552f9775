import { z } from 'zod';

import { dateSchema, idSchema, timestampSchema } from './fields';

export const taxKindSchema = z.enum(['income', 'corporate', 'sales']);
export type TaxKind = z.infer<typeof taxKindSchema>;

/** Money paid to the tax office or refunded by it. It is not an expense. */
export const taxPaymentSchema = z.object({
  id: idSchema,
  kind: taxKindSchema,
  /** The tax year that it is for, which need not contain `date`. */
  taxYear: z.int(),
  date: dateSchema,
  /** Negative for a refund. */
  amountMinor: z.int(),
  createdAt: timestampSchema,
});
export type TaxPayment = z.infer<typeof taxPaymentSchema>;
