import { z } from 'zod';

import {
  findNumberPatternError,
  MAX_SEQUENCE,
  normaliseNumberPattern,
} from '@/domain/documents/numbering';
import { documentTypeSchema, type DocumentType } from '@/domain/records/fields';
import { createTextField } from '@/domain/validation/text-fields';

export const numberPatternField = createTextField()
  .overwrite(normaliseNumberPattern)
  .superRefine((pattern, context) => {
    const message = findNumberPatternError(pattern);
    if (message !== null) context.addIssue({ code: 'custom', message });
  });

/** Blank text parses to 0. */
export const lastSequenceField = z
  .string()
  .trim()
  .regex(/^\d*$/, 'Enter only the running number, such as 41.')
  .transform(Number)
  .refine((sequence) => sequence <= MAX_SEQUENCE, 'Use at most 9 digits.');

export const numberingFormSchema = z.object({
  numberPattern: numberPatternField,
  lastSequences: z.record(documentTypeSchema, lastSequenceField),
});
export type NumberingFormValues = z.input<typeof numberingFormSchema>;

export function formatLastSequences(
  lastSequences: Record<DocumentType, number>,
): Record<DocumentType, string> {
  const entries = Object.entries(lastSequences).map(([type, sequence]) => [
    type,
    sequence === 0 ? '' : String(sequence),
  ]);
  return Object.fromEntries(entries);
}
