import { z } from 'zod';

import { idSchema, percentSchema, textSchema } from './fields';

export const catalogItemSchema = z.object({
  id: idSchema,
  name: textSchema.min(1),
  unit: textSchema,
  /** Net price in the home currency. */
  unitPriceE4: z.int(),
  vatRateE3: percentSchema,
});
export type CatalogItem = z.infer<typeof catalogItemSchema>;
