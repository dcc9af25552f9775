import { and, eq, gt, sql } from 'drizzle-orm';

import {
  addDaysToDate,
  addMonthsToDate,
  getMonthStart,
  type DateRange,
  type IsoDate,
} from '@/domain/dates';
import { ledgerTotals } from '@/storage/schema/ledger';

import type { LedgerTotal } from '@/domain/tax/ledger';
import type { Database } from '@/storage/database';

type Segment = DateRange & Pick<typeof ledgerTotals.$inferSelect, 'granularity'>;

/** Splits `range` into its whole calendar months and the days around them, which may be none. */
function splitIntoSegments({ startDate, endDate }: DateRange): Segment[] {
  const firstMonthStart = addMonthsToDate(getMonthStart(addDaysToDate(startDate, -1)), 1);
  const remainderStart = getMonthStart(addDaysToDate(endDate, 1));
  if (firstMonthStart >= remainderStart) return [{ granularity: 'day', startDate, endDate }];
  return [
    { granularity: 'day', startDate, endDate: addDaysToDate(firstMonthStart, -1) },
    {
      granularity: 'month',
      startDate: firstMonthStart,
      endDate: addDaysToDate(remainderStart, -1),
    },
    { granularity: 'day', startDate: remainderStart, endDate },
  ];
}

function selectTotals(
  db: Database,
  ranges: readonly DateRange[],
): PromiseLike<(LedgerTotal & { rangeIndex: number })[]> {
  const segments = ranges.flatMap((range, rangeIndex) =>
    splitIntoSegments(range).map((segment) => ({ ...segment, rangeIndex })),
  );
  const rangeIndex = sql<number>`segment.value ->> 'rangeIndex'`;
  const { account, category, vatRateE3 } = ledgerTotals;
  // A cross join fixes the loop order, so that each segment is one index range.
  return db
    .select({
      rangeIndex,
      account,
      category,
      vatRateE3,
      netMinor: sql<number>`sum(${ledgerTotals.netMinor})`,
      taxableMinor: sql<number>`sum(${ledgerTotals.taxableMinor})`,
      vatMinor: sql<number>`sum(${ledgerTotals.vatMinor})`,
    })
    .from(sql`json_each(${JSON.stringify(segments)}) as segment`)
    .crossJoin(ledgerTotals)
    .where(
      sql`${ledgerTotals.granularity} = segment.value ->> 'granularity'
        and ${ledgerTotals.date} between segment.value ->> 'startDate' and segment.value ->> 'endDate'
        and ${ledgerTotals.entryCount} > 0`,
    )
    .groupBy(rangeIndex, account, category, vatRateE3);
}

/** Returns one total for each account, category and VAT rate that has entries in `range`. */
export async function getLedgerTotals(db: Database, range: DateRange): Promise<LedgerTotal[]> {
  return selectTotals(db, [range]);
}

/** Adds the ledger totals to each of `ranges`, with one statement for all of them. */
export async function addLedgerTotals<Range extends DateRange>(
  db: Database,
  ranges: readonly Range[],
): Promise<(Range & { totals: LedgerTotal[] })[]> {
  const totals = await selectTotals(db, ranges);
  return ranges.map((range, index) => ({
    ...range,
    totals: totals.filter(({ rangeIndex }) => rangeIndex === index),
  }));
}

/** Returns the date of the earliest invoice, payment or expense. */
export async function findFirstLedgerDate(db: Database): Promise<IsoDate | null> {
  const [row] = await db
    .select({ date: ledgerTotals.date })
    .from(ledgerTotals)
    .where(and(eq(ledgerTotals.granularity, 'day'), gt(ledgerTotals.entryCount, 0)))
    .orderBy(ledgerTotals.date)
    .limit(1);
  return row?.date ?? null;
}
