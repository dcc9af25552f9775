import { MAX_BATCH_BYTES } from './limits';

/** Returns how many leading `records` fit in MAX_BATCH_BYTES. The first always counts. */
export function countBatchRecords(records: readonly { byteLength: number }[]): number {
  let totalBytes = 0;
  for (const [index, { byteLength }] of records.entries()) {
    totalBytes += byteLength;
    if (index > 0 && totalBytes > MAX_BATCH_BYTES) return index;
  }
  return records.length;
}
