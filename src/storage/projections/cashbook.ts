import { and, eq, gte, lt, sql } from 'drizzle-orm';

import {
  getCashEntryMovement,
  getExpenseMovement,
  getPaymentMovement,
  type CashMovement,
} from '@/domain/cash/movements';
import {
  CashShortfallError,
  findWorsenedShortfalls,
  type DatedChange,
} from '@/domain/cash/shortfall';

import { cashDays, cashMovements } from '../schema/cashbook';
import { insertRows, isAnyOf } from '../sql-helpers';

import type { Database } from '../database';
import type { ChangeBatch } from './projection';
import type { IsoDate } from '@/domain/dates';

interface MovementChanges {
  removed: CashMovement[];
  added: CashMovement[];
}

function mapToMovements<Source>(
  changes: readonly { previous: Source | null; current: Source | null }[],
  getMovement: (source: Source) => CashMovement | null,
): MovementChanges {
  const listMovements = (sources: (Source | null)[]): CashMovement[] =>
    sources.flatMap((source) => (source === null ? [] : (getMovement(source) ?? [])));
  return {
    removed: listMovements(changes.map(({ previous }) => previous)),
    added: listMovements(changes.map(({ current }) => current)),
  };
}

function getMovementChanges(batch: ChangeBatch): MovementChanges {
  switch (batch.entity) {
    case 'cashEntry':
      return mapToMovements(batch.changes, getCashEntryMovement);
    case 'payment':
      return mapToMovements(batch.changes, getPaymentMovement);
    case 'expense':
      return mapToMovements(batch.changes, getExpenseMovement);
    default:
      return { removed: [], added: [] };
  }
}

/** All of `movements` must have the same `sourceEntity`. */
async function deleteMovements(db: Database, movements: readonly CashMovement[]): Promise<void> {
  const sourceEntity = movements[0]?.sourceEntity;
  if (sourceEntity === undefined) return;
  const sourceIds = movements.map(({ sourceId }) => sourceId);
  await db
    .delete(cashMovements)
    .where(
      and(eq(cashMovements.sourceEntity, sourceEntity), isAnyOf(cashMovements.sourceId, sourceIds)),
    );
}

async function recalculateDays(db: Database, dates: Set<IsoDate>): Promise<void> {
  await db.delete(cashDays).where(isAnyOf(cashDays.date, dates));
  await db.insert(cashDays).select(
    db
      .select({
        date: cashMovements.date,
        changeMinor: sql<number>`sum(${cashMovements.changeMinor})`.as('change_minor'),
      })
      .from(cashMovements)
      .where(isAnyOf(cashMovements.date, dates))
      .groupBy(cashMovements.date),
  );
}

/** Returns the cash balance before the first movement of `date`. */
export async function getOpeningCashBalance(db: Database, date: IsoDate): Promise<number> {
  const row = await db
    .select({ balanceMinor: sql<number | null>`sum(${cashDays.changeMinor})` })
    .from(cashDays)
    .where(lt(cashDays.date, date))
    .get();
  return row?.balanceMinor ?? 0;
}

async function assertBalanceNotWorsened(db: Database, deltas: DatedChange[]): Promise<void> {
  const [startDate] = deltas.map(({ date }) => date).sort();
  if (startDate === undefined || deltas.every(({ changeMinor }) => changeMinor > 0)) return;

  const shortfalls = findWorsenedShortfalls({
    deltas,
    openingBalanceMinor: await getOpeningCashBalance(db, startDate),
    dayTotals: await db.select().from(cashDays).where(gte(cashDays.date, startDate)),
  });
  const [firstShortfall] = shortfalls;
  if (firstShortfall === undefined) return;
  const requiredMinor = Math.max(...shortfalls.map(({ shortfallMinor }) => shortfallMinor));
  throw new CashShortfallError(firstShortfall, requiredMinor);
}

/**
 * Derives the cashbook from cash entries, payments and expenses. Throws a CashShortfallError when
 * a local batch lowers any day's closing balance to below 0.
 */
export async function projectCashbook(db: Database, batch: ChangeBatch): Promise<void> {
  const { removed, added } = getMovementChanges(batch);
  const deltas = [
    ...added,
    ...removed.map(({ date, changeMinor }) => ({ date, changeMinor: -changeMinor })),
  ];
  if (deltas.length === 0) return;

  await deleteMovements(db, removed);
  await insertRows(db, cashMovements, added);
  await recalculateDays(db, new Set(deltas.map(({ date }) => date)));
  if (batch.origin === 'local') await assertBalanceNotWorsened(db, deltas);
}
