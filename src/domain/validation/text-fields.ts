import { z } from 'zod';

import { MAX_TEXT_LENGTH } from '../limits';
import { UNSTORABLE_CHARACTER } from '../records/fields';

const UNSTORABLE_CHARACTERS = new RegExp(
  UNSTORABLE_CHARACTER.source,
  `${UNSTORABLE_CHARACTER.flags}g`,
);
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e]/g;
const EMAIL_ADDRESS = /^[^\s@<>(),;:"\\]+@(?:[^\s@<>(),;:"\\.]+\.)+[^\s@<>(),;:"\\.]{2,}$/;
const MAX_EMAIL_LENGTH = 254;

/** Trims `text`, normalises its line breaks and removes characters that cannot be stored. */
export function sanitiseText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').replace(/\r\n?/g, '\n').trim();
}

/** Text that may be empty. */
export function createTextField(maxLength = MAX_TEXT_LENGTH) {
  return z
    .string()
    .overwrite(sanitiseText)
    .max(maxLength, `Shorten this to ${maxLength.toLocaleString('en')} characters or fewer.`);
}

export function createRequiredTextField(requiredMessage: string, maxLength = MAX_TEXT_LENGTH) {
  return createTextField(maxLength).min(1, requiredMessage);
}

/** Extracts the address from a pasted `Name <address>` or `mailto:` link. */
function extractEmailAddress(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[^<>@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');
}

/** One e-mail address. It may be empty unless `requiredMessage` is given. */
export function createEmailField(requiredMessage?: string) {
  return createTextField(MAX_EMAIL_LENGTH)
    .overwrite(extractEmailAddress)
    .min(requiredMessage === undefined ? 0 : 1, requiredMessage)
    .refine(
      (text) => text === '' || EMAIL_ADDRESS.test(text),
      'Enter one e-mail address, such as name@example.com.',
    );
}

/** A required date. Use `.nullable()` for a date that can be cleared. */
export function createDateField() {
  return z.iso.date('Choose a date.');
}

/** Parses blank text to null, and any other text with `field`. */
export function createOptionalField<Output>(field: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(field.nullable());
}
