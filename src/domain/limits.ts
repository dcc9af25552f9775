export const MAX_DOCUMENT_LINES = 500;
export const MAX_TEXT_LENGTH = 10_000;
/** Exclusive upper bound of any amount, in major currency units. */
export const MAX_AMOUNT_MAJOR = 100_000_000_000;
export const MAX_FILE_BYTES = 10 * 1024 * 1024;
