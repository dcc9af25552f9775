// At 4 bytes per code point, this leaves room for an extension within the limit of 255 bytes.
const MAX_STEM_LENGTH = 60;

// White space, all ASCII other than letters and digits, dashes, and control and invisible format codes.
const UNSAFE_CHARACTERS = /[\s\0-/:-@[-`{-\x9f\u200b-\u2015\u202a-\u202e\u2060-\u2069]+/g;

/** Converts free text to a file name without extension that is valid on every file system. */
export function toFileStem(text: string, maxLength = MAX_STEM_LENGTH): string {
  const words = text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
  const stem = [...words].slice(0, maxLength).join('').trim().replaceAll(' ', '-');
  return stem || 'Document';
}
