import { z } from 'zod';

import { createDateField, createRequiredTextField } from '@/domain/validation/text-fields';

export const reminderFormSchema = z.object({
  dueDate: createDateField(),
  notes: createRequiredTextField('Write a few words to your client.'),
});
