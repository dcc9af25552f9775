import { z } from 'zod';

import { createPartyFields } from '@/domain/validation/party-fields';

export const businessFormSchema = createPartyFields(
  'Enter your business name, or your own.',
).extend({ printsTaxId: z.boolean() });
export type BusinessFormValues = z.input<typeof businessFormSchema>;
