import { z } from 'zod';

import {
  dateSchema,
  fileIdSchema,
  idSchema,
  paymentMethodSchema,
  textSchema,
  timestampSchema,
} from './fields';

export const expenseCategorySchema = z.enum(['material', 'travel', 'office', 'software', 'other']);
export type ExpenseCategory = z.infer<typeof expenseCategorySchema>;

export const expenseSchema = z.object({
  id: idSchema,
  date: dateSchema,
  vendor: textSchema,
  category: expenseCategorySchema,
  /** When false, `netMinor` is the gross amount and `vatMinor` is 0. */
  isVatReclaimable: z.boolean(),
  netMinor: z.int(),
  vatMinor: z.int(),
  method: paymentMethodSchema,
  receiptFileId: fileIdSchema.nullable(),
  createdAt: timestampSchema,
});
export type Expense = z.infer<typeof expenseSchema>;
