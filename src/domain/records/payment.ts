import { z } from 'zod';

import { dateSchema, idSchema, paymentMethodSchema, timestampSchema } from './fields';

/** Anything that changes an invoice's open amount. It is voided, never edited or deleted. */
export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  /** A transfer is one of two records that move money from an invoice to its replacement. */
  kind: z.enum(['payment', 'refund', 'transfer', 'bank_fee', 'bad_debt']),
  date: dateSchema,
  /**
   * The amount settled, in the invoice's currency. Negative for a refund, an outgoing transfer and
   * the reversal of a bad debt when its invoice is cancelled.
   */
  amountMinor: z.int(),
  /** The value in the home currency, with the sign of `amountMinor`. */
  homeAmountMinor: z.int(),
  /** Null where no money moves: transfers, bank fees and bad debts. */
  method: paymentMethodSchema.nullable(),
  createdAt: timestampSchema,
  voidedAt: timestampSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;
