import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';

import {
  getCashEntryMovement,
  getExpenseMovement,
  getPaymentMovement,
  type CashMovement,
} from '@/domain/cash/movements';
import { assertNoWorsenedShortfall } from '@/domain/cash/shortfall';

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

/** Returns the cash balance before the first movement of `date`. */
export async function getOpeningCashBalance(db: Database, date: IsoDate): Promise<number> {
  const previousDay = await db
    .select()
    .from(cashDays)
    .where(lt(cashDays.date, date))
    .orderBy(desc(cashDays.date))
    .limit(1)
    .get();
  return previousDay?.balanceMinor ?? 0;
}

/** Leaves `balanceMinor` at 0, for `recalculateBalances` to set. */
async function recalculateDayTotals(db: Database, dates: readonly IsoDate[]): Promise<void> {
  await db.delete(cashDays).where(isAnyOf(cashDays.date, dates));
  await db.insert(cashDays).select(
    db
      .select({
        date: cashMovements.date,
        changeMinor: sql<number>`sum(${cashMovements.changeMinor})`.as('change_minor'),
        balanceMinor: sql<number>`0`.as('balance_minor'),
      })
      .from(cashMovements)
      .where(isAnyOf(cashMovements.date, dates))
      .groupBy(cashMovements.date),
  );
}

async function recalculateBalances(
  db: Database,
  startDate: IsoDate,
  openingBalanceMinor: number,
): Promise<void> {
  const runningTotal = sql<number>`sum(${cashDays.changeMinor}) over (order by ${cashDays.date})`;
  const totals = db
    .select({ date: cashDays.date, totalMinor: runningTotal.as('total_minor') })
    .from(cashDays)
    .where(gte(cashDays.date, startDate))
    .as('totals');
  await db
    .update(cashDays)
    .set({ balanceMinor: sql`${openingBalanceMinor} + ${totals.totalMinor}` })
    .from(totals)
    .where(eq(cashDays.date, totals.date));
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
  const dates = [...new Set(deltas.map(({ date }) => date))].sort();
  const [startDate] = dates;
  if (startDate === undefined) return;

  await deleteMovements(db, removed);
  await insertRows(db, cashMovements, added);
  await recalculateDayTotals(db, dates);
  const openingBalanceMinor = await getOpeningCashBalance(db, startDate);
  await recalculateBalances(db, startDate, openingBalanceMinor);

  if (batch.origin === 'local' && deltas.some(({ changeMinor }) => changeMinor < 0)) {
    const dayTotals = await db.select().from(cashDays).where(gte(cashDays.date, startDate));
    assertNoWorsenedShortfall({ deltas, openingBalanceMinor, dayTotals });
  }
}
