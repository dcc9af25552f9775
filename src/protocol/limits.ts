const MEBIBYTE = 1024 * 1024;

/** Records in one push or one pulled page. */
export const MAX_BATCH_RECORDS = 500;
/** A batch ends before the record that would exceed this size, unless that is its first. */
export const MAX_BATCH_BYTES = MEBIBYTE;
/** One record's data, as JSON in UTF-8. */
export const MAX_RECORD_BYTES = 6 * MEBIBYTE;
export const MAX_PUSH_BODY_BYTES = 8 * MEBIBYTE;

export const REQUEST_TIMEOUT_MS = 10_000;
export const FILE_TIMEOUT_MS = 120_000;
