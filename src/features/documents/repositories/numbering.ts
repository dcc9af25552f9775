import { and, eq, max } from 'drizzle-orm';

import {
  findNumberPatternError,
  formatDocumentNumber,
  getNextSequence,
  getNumberSeries,
  MAX_SEQUENCE,
  normaliseNumberPattern,
  replaceNumberStart,
  type NumberSeries,
} from '@/domain/documents/numbering';
import { RuleError } from '@/domain/errors';
import { seriesLetterValue } from '@/storage/local-values';
import { getProfile } from '@/storage/records';
import { documentSummaries } from '@/storage/schema/document-summaries';
import { documents } from '@/storage/schema/documents';

import type { IsoDate } from '@/domain/dates';
import type { AssignedNumber } from '@/domain/documents/finalisation';
import type { Document } from '@/domain/records/document';
import type { Profile } from '@/domain/records/profile';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

type NumberingSettings = Pick<Profile, 'numberPattern' | 'numberStarts'>;

export interface NumberingChange {
  /** The default is the stored pattern. */
  numberPattern?: string;
  /** The default is `invoice`. */
  type?: Document['type'];
  /** The last running number of `type` that was used elsewhere. Undefined keeps the start. */
  lastSequence?: number;
}

async function findHighestSequence(db: Database, series: NumberSeries): Promise<number> {
  const row = await db
    .select({ sequence: max(documentSummaries.sequence) })
    .from(documentSummaries)
    .where(
      and(
        eq(documentSummaries.type, series.type),
        eq(documentSummaries.seriesLetter, series.seriesLetter),
        series.year === null ? undefined : eq(documentSummaries.issueYear, series.year),
      ),
    )
    .get();
  return row?.sequence ?? 0;
}

/** Returns the number that the next document of `type` dated `issueDate` gets on this phone. */
export async function findNextNumber(
  db: Database,
  { numberPattern, numberStarts }: NumberingSettings,
  { type, issueDate }: Pick<Document, 'type' | 'issueDate'>,
): Promise<AssignedNumber> {
  const seriesLetter = await seriesLetterValue.read(db);
  const series = getNumberSeries(numberPattern, { type, seriesLetter, issueDate });
  const highestSequence = await findHighestSequence(db, series);

  // An earlier pattern can have produced the same text from another sequence, year or type.
  for (let sequence = getNextSequence(numberStarts, series, highestSequence); ; sequence++) {
    const number = formatDocumentNumber(numberPattern, { type, seriesLetter, issueDate, sequence });
    const isTaken = (await db.$count(documents, eq(documents.number, number))) > 0;
    if (!isTaken) return { number, seriesLetter, sequence };
  }
}

async function applyNumberingChange(
  db: Database,
  change: NumberingChange,
  today: IsoDate,
): Promise<Profile> {
  const { type = 'invoice', lastSequence } = change;
  const profile = await getProfile(db);
  const numberPattern = normaliseNumberPattern(change.numberPattern ?? profile.numberPattern);
  const patternError = findNumberPatternError(numberPattern);
  if (patternError) throw new RuleError('number_pattern_invalid', patternError, 'numberPattern');
  if (lastSequence === undefined) return { ...profile, numberPattern };

  if (!Number.isInteger(lastSequence) || lastSequence < 0 || lastSequence > MAX_SEQUENCE) {
    const message = 'Enter a whole number with at most 9 digits.';
    throw new RuleError('last_sequence_invalid', message, 'lastSequence');
  }
  const seriesLetter = await seriesLetterValue.read(db);
  const series = getNumberSeries(numberPattern, { type, seriesLetter, issueDate: today });
  const numberStarts = replaceNumberStart(profile.numberStarts, series, lastSequence);
  return { ...profile, numberPattern, numberStarts };
}

/** Returns the number that a document dated `today` would get if `change` were saved. */
export async function previewNextNumber(
  db: Database,
  today: IsoDate,
  change: NumberingChange = {},
): Promise<AssignedNumber> {
  const profile = await applyNumberingChange(db, change, today);
  return findNextNumber(db, profile, { type: change.type ?? 'invoice', issueDate: today });
}

export async function saveNumbering(tx: Transaction, change: NumberingChange): Promise<void> {
  await tx.saveRecord('profile', await applyNumberingChange(tx.db, change, tx.today));
}
