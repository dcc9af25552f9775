import { clientSchema, type Client } from '@/domain/records/client';
import { MAX_PAYMENT_TERM_DAYS } from '@/domain/records/fields';
import {
  createIntegerField,
  formatIntegerField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import { createPartyFields } from '@/domain/validation/party-fields';
import { createOptionalField } from '@/domain/validation/text-fields';

import type { z } from 'zod';

export function createClientFormSchema(format: FieldFormat) {
  return createPartyFields('Enter the client’s name.').extend({
    ...clientSchema.pick({ language: true, currency: true, taxTreatment: true }).shape,
    paymentTermDays: createOptionalField(
      createIntegerField(format, { max: MAX_PAYMENT_TERM_DAYS }),
    ),
  });
}

export type ClientFormValues = z.input<ReturnType<typeof createClientFormSchema>>;

export function buildNewClientValues(country: string, name = ''): ClientFormValues {
  return {
    name,
    address: { street: '', postcode: '', city: '', country },
    email: '',
    phone: '',
    taxId: '',
    vatId: '',
    language: null,
    currency: null,
    taxTreatment: null,
    paymentTermDays: '',
  };
}

export function toClientValues(client: Client): ClientFormValues {
  return { ...client, paymentTermDays: formatIntegerField(client.paymentTermDays) };
}
