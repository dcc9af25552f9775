import { and, eq, sql } from 'drizzle-orm';

import { lockAccount } from './accounts';
import { numberSeries } from './tables';
import { revokeInstallationSessions, type Session } from '../auth/sessions';
import { HttpError } from '../http/errors';

import type { Database } from '../database/connection';
import type { SignInRequest } from '@/protocol/auth';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Bijective base 26: 0 is A, 25 is Z and 26 is AA. */
function toLetters(index: number): string {
  const prefix = index < ALPHABET.length ? '' : toLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}

/** Returns `preferredLetter` if it is unused, or else the first unused of B, C and so on. */
export function chooseSeriesLetter(usedLetters: string[], preferredLetter = ''): string {
  const usedLetterSet = new Set(usedLetters);
  let letter = preferredLetter;
  for (let index = 1; usedLetterSet.has(letter); index++) letter = toLetters(index);
  return letter;
}

export function listSeries(
  db: Database,
  accountId: string,
): Promise<(typeof numberSeries.$inferSelect)[]> {
  return db
    .select()
    .from(numberSeries)
    .where(eq(numberSeries.accountId, accountId))
    .orderBy(sql`length(${numberSeries.letter})`, numberSeries.letter);
}

/** Returns the installation's letter, assigning one if needed. `tx` must hold the account lock. */
export async function assignSeries(
  tx: Database,
  accountId: string,
  { installationId, seriesLetter }: SignInRequest,
): Promise<string> {
  const allSeries = await listSeries(tx, accountId);
  const ownSeries = allSeries.find((series) => series.installationId === installationId);
  if (ownSeries) return ownSeries.letter;

  const usedLetters = allSeries.map((series) => series.letter);
  const letter = chooseSeriesLetter(usedLetters, seriesLetter);
  await tx.insert(numberSeries).values({ accountId, letter, installationId });
  return letter;
}

export async function getSeriesLetter(db: Database, session: Session): Promise<string> {
  const allSeries = await listSeries(db, session.accountId);
  const ownSeries = allSeries.find((series) => series.installationId === session.installationId);
  if (!ownSeries) throw new HttpError('unauthorised', 'The installation has no number series');
  return ownSeries.letter;
}

/** Moves the series `letter` to the caller, and signs out the installation that had it. */
export function takeOverSeries(db: Database, session: Session, letter: string): Promise<void> {
  const { accountId, installationId } = session;
  const isInAccount = eq(numberSeries.accountId, accountId);
  const isTargetSeries = and(isInAccount, eq(numberSeries.letter, letter));

  return db.transaction(async (tx) => {
    await lockAccount(tx, session);
    const [series] = await tx.select().from(numberSeries).where(isTargetSeries);
    if (!series) throw new HttpError('not_found', `The account has no series "${letter}"`);
    if (series.installationId === installationId) return;

    if (series.installationId !== null) {
      await revokeInstallationSessions(tx, accountId, series.installationId);
    }
    await tx
      .update(numberSeries)
      .set({ installationId: null })
      .where(and(isInAccount, eq(numberSeries.installationId, installationId)));
    await tx.update(numberSeries).set({ installationId }).where(isTargetSeries);
  });
}
