import { colord } from 'colord';
import { z } from 'zod';

export const accentColorFormSchema = z.object({
  accentColor: z
    .string()
    .trim()
    .regex(/^#?([0-9a-f]{3}){1,2}$/i, 'Enter a hex colour code, such as #1563C7.')
    .transform((code) => colord(code.replace(/^#?/, '#')).toHex().toUpperCase()),
});
