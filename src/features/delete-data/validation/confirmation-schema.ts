import { z } from 'zod';

export const CONFIRMATION_WORD = 'DELETE';

export const confirmationSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim() === CONFIRMATION_WORD,
      `Type ${CONFIRMATION_WORD} in capital letters.`,
    ),
});
