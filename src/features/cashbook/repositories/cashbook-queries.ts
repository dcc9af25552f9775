import { and, eq, sql } from 'drizzle-orm';

import { addDaysToDate, type DateRange, type IsoDate } from '@/domain/dates';
import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { getOpeningCashBalance } from '@/storage/projections/cashbook';
import { cashDays, cashMovements } from '@/storage/schema/cashbook';
import { documents } from '@/storage/schema/documents';
import { isInRange } from '@/storage/sql-helpers';

import type { CashMovement } from '@/domain/cash/movements';
import type { CashShortfall } from '@/domain/cash/shortfall';
import type { Database } from '@/storage/database';
import type { SqlValue } from '@/storage/driver';

export interface CashbookRow extends CashMovement {
  /** Null unless the row is a payment or refund whose invoice is on this phone. */
  invoiceNumber: string | null;
  balanceAfterMinor: number;
}

export interface CashbookPageOptions {
  /** All dates when omitted. */
  range?: DateRange;
  direction: 'asc' | 'desc';
  cursor: Cursor;
  pageSize?: number;
}

// 'in' sorts before 'out', so the running balance never dips below a day's opening and closing
// balances merely through the order of entry.
const SORT_COLUMNS = [
  cashMovements.date,
  cashMovements.direction,
  cashMovements.createdAt,
  cashMovements.sourceId,
];

function getSortKey(movement: CashMovement): SqlValue[] {
  return [movement.date, movement.direction, movement.createdAt, movement.sourceId];
}

async function getBalanceBefore(db: Database, movement: CashMovement): Promise<number> {
  const sameDay = await db
    .select({ changeMinor: sql<number | null>`sum(${cashMovements.changeMinor})` })
    .from(cashMovements)
    .where(
      and(eq(cashMovements.date, movement.date), sql`${SORT_COLUMNS} < ${getSortKey(movement)}`),
    )
    .get();
  return (await getOpeningCashBalance(db, movement.date)) + (sameDay?.changeMinor ?? 0);
}

function describeMovement(movement: CashMovement, clientName: string | null): string {
  const isCashIn = movement.direction === 'in';
  if (movement.sourceEntity === 'payment') {
    return `${isCashIn ? 'Payment from' : 'Refund to'} ${clientName ?? 'a client'}`;
  }
  return movement.description || (isCashIn ? 'Cash in' : 'Cash out');
}

/** Returns one page of the cashbook. Balances include every movement before `options.range`. */
export async function listCashbookRows(
  db: Database,
  { range, ...pageOptions }: CashbookPageOptions,
): Promise<Page<CashbookRow>> {
  const query = db
    .select({
      movement: cashMovements,
      invoiceNumber: documents.number,
      clientName: sql<string | null>`json_extract(${documents.snapshot}, '$.client.name')`,
    })
    .from(cashMovements)
    .leftJoin(documents, eq(documents.id, cashMovements.invoiceId));
  const page = await selectPage(query, {
    ...pageOptions,
    where: range && isInRange(cashMovements.date, range),
    sortColumns: SORT_COLUMNS,
    getSortKey: ({ movement }) => getSortKey(movement),
  });

  const isAscending = pageOptions.direction === 'asc';
  const ascendingRows = isAscending ? page.rows : [...page.rows].reverse();
  const [earliestRow] = ascendingRows;
  let balanceMinor = earliestRow ? await getBalanceBefore(db, earliestRow.movement) : 0;
  const rows = ascendingRows.map(({ movement, invoiceNumber, clientName }) => {
    balanceMinor += movement.changeMinor;
    const description = describeMovement(movement, clientName);
    return { ...movement, description, invoiceNumber, balanceAfterMinor: balanceMinor };
  });
  return { rows: isAscending ? rows : rows.reverse(), nextCursor: page.nextCursor };
}

/** Returns the cash balance at the end of `date`. */
export function getCashBalance(db: Database, date: IsoDate): Promise<number> {
  return getOpeningCashBalance(db, addDaysToDate(date, 1));
}

/** Returns the first day that closes below 0, which only a sync can cause, or null. */
export async function findCashShortfall(db: Database): Promise<CashShortfall | null> {
  // The literal 0 lets SQLite use the partial index; a bound parameter would not.
  const day = await db
    .select()
    .from(cashDays)
    .where(sql`${cashDays.balanceMinor} < 0`)
    .orderBy(cashDays.date)
    .limit(1)
    .get();
  return day ? { date: day.date, shortfallMinor: -day.balanceMinor } : null;
}
