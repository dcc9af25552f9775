import { z } from 'zod';

import {
  currencySchema,
  idSchema,
  languageSchema,
  partySchema,
  paymentTermSchema,
  taxTreatmentSchema,
  timestampSchema,
} from './fields';

export const clientSchema = z.object({
  id: idSchema,
  ...partySchema.shape,
  // Defaults for the client's documents. Null falls back to the profile.
  language: languageSchema.nullable(),
  currency: currencySchema.nullable(),
  paymentTermDays: paymentTermSchema.nullable(),
  taxTreatment: taxTreatmentSchema.nullable(),
  createdAt: timestampSchema,
  archivedAt: timestampSchema.nullable(),
});
export type Client = z.infer<typeof clientSchema>;
