import { z } from 'zod';

import { DATE_ORDERS } from '@/domain/date-order';
import { dateSchema } from '@/domain/records/fields';

export const MAX_IMAGE_MEGAPIXELS = 50;

export const ocrQuerySchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).default('day_first'),
});

/** A field that could not be read with confidence is null. */
export const receiptFieldsSchema = z.object({
  date: dateSchema.nullable(),
  /** The gross amount in the receipt's currency, with a decimal point. */
  total: z
    .string()
    .regex(/^\d+\.\d\d$/)
    .nullable(),
  vendor: z.string().nullable(),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;
