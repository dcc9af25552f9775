import { documentTypeSchema, type DocumentType } from '@/domain/records/fields';
import { previewNextNumber, saveNumbering } from '@/features/documents/repositories/numbering';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

/** The last running number of each series, whether issued here or elsewhere. 0 means none. */
export type LastSequences = Record<DocumentType, number>;

export async function getLastSequences(db: Database, today: IsoDate): Promise<LastSequences> {
  const entries: [DocumentType, number][] = [];
  for (const type of documentTypeSchema.options) {
    const { sequence } = await previewNextNumber(db, today, { type });
    entries.push([type, sequence - 1]);
  }
  return Object.fromEntries(entries) as LastSequences;
}

export async function saveNumberSeries(
  tx: Transaction,
  { numberPattern, lastSequences }: { numberPattern: string; lastSequences: LastSequences },
): Promise<void> {
  for (const type of documentTypeSchema.options) {
    await saveNumbering(tx, { numberPattern, type, lastSequence: lastSequences[type] });
  }
}
