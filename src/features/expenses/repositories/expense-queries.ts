import { between, desc, sql } from 'drizzle-orm';

import { getMonthsRange, getMonthStart, type DateRange, type IsoDate } from '@/domain/dates';
import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { expenses } from '@/storage/schema/books';

import type { ExpenseAmounts } from '@/domain/expenses';
import type { Expense } from '@/domain/records/expense';
import type { Database } from '@/storage/database';

/** The totals of a whole calendar month, however its expenses are paged. */
export interface ExpenseMonth extends ExpenseAmounts {
  startDate: IsoDate;
}

export type ListedExpense = Expense & { month: ExpenseMonth };

function listExpenseMonths(db: Database, range: DateRange): Promise<ExpenseMonth[]> {
  const startDate = sql<IsoDate>`substr(${expenses.date}, 1, 8) || '01'`;
  return db
    .select({
      startDate,
      netMinor: sql<number>`sum(${expenses.netMinor})`,
      vatMinor: sql<number>`sum(${expenses.vatMinor})`,
    })
    .from(expenses)
    .where(between(expenses.date, range.startDate, range.endDate))
    .groupBy(startDate)
    .orderBy(desc(startDate));
}

/** Returns one page of expenses, newest first. */
export async function listExpenses(db: Database, cursor: Cursor): Promise<Page<ListedExpense>> {
  const { rows, nextCursor } = await selectPage(db.select().from(expenses), {
    sortColumns: [expenses.date, expenses.createdAt, expenses.id],
    direction: 'desc',
    getSortKey: ({ date, createdAt, id }) => [date, createdAt, id],
    cursor,
  });
  const newestRow = rows.at(0);
  const oldestRow = rows.at(-1);
  if (!newestRow || !oldestRow) return { rows: [], nextCursor };

  const months = await listExpenseMonths(db, {
    startDate: getMonthStart(oldestRow.date),
    endDate: getMonthsRange(getMonthStart(newestRow.date), 1).endDate,
  });
  const rowsWithMonth = months.flatMap((month) =>
    rows
      .filter(({ date }) => getMonthStart(date) === month.startDate)
      .map((expense) => ({ ...expense, month })),
  );
  return { rows: rowsWithMonth, nextCursor };
}
