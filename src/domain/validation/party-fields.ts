import { z } from 'zod';

import { createEmailField, createRequiredTextField, createTextField } from './text-fields';
import { countrySchema } from '../records/fields';

/** The form fields of a business or a client. They parse to a `Party`. */
export function createPartyFields(nameRequiredMessage: string) {
  return z.object({
    name: createRequiredTextField(nameRequiredMessage),
    address: z.object({
      street: createTextField(),
      postcode: createTextField().toUpperCase(),
      city: createTextField(),
      country: countrySchema,
    }),
    email: createEmailField(),
    phone: createTextField(),
    taxId: createTextField(),
    vatId: createTextField().toUpperCase(),
  });
}
