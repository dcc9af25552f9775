import { and, between, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';

import { sumSelection, type LedgerEntry, type LedgerSelection } from '@/domain/tax/ledger';
import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { expenses } from '@/storage/schema/books';
import { documents } from '@/storage/schema/documents';
import { ledgerEntries, ledgerTotals } from '@/storage/schema/ledger';

import { getLedgerTotals } from './ledger-totals';

import type { DateRange } from '@/domain/dates';
import type { Database } from '@/storage/database';

type LedgerFilter = DateRange & LedgerSelection;

export interface LedgerRow extends LedgerEntry {
  /** The client's or the vendor's name. */
  counterparty: string;
  /** Null on an expense. */
  invoiceNumber: string | null;
}

function matchesSelection(
  table: typeof ledgerEntries | typeof ledgerTotals,
  { account, categories, vatRateE3 }: LedgerSelection,
): SQL | undefined {
  return and(
    eq(table.account, account),
    categories && inArray(table.category, categories),
    vatRateE3 === undefined ? undefined : eq(table.vatRateE3, vatRateE3),
  );
}

/** Returns a page of the entries behind a report's figure, newest first. */
export function listLedgerRows(
  db: Database,
  filter: LedgerFilter,
  cursor: Cursor,
): Promise<Page<LedgerRow>> {
  const query = db
    .select({
      ...getTableColumns(ledgerEntries),
      counterparty: sql<string>`coalesce(${documents.snapshot} ->> '$.client.name', ${expenses.vendor})`,
      invoiceNumber: documents.number,
    })
    .from(ledgerEntries)
    .leftJoin(documents, eq(documents.id, ledgerEntries.groupId))
    .leftJoin(expenses, eq(expenses.id, ledgerEntries.groupId));
  const latestDate = cursor === null ? filter.endDate : String(cursor[0]);
  // Reading only the days that have matching totals keeps a rare category from scanning the range.
  const matchingDates = db
    .select({ date: ledgerTotals.date })
    .from(ledgerTotals)
    .where(
      and(
        eq(ledgerTotals.granularity, 'day'),
        between(ledgerTotals.date, filter.startDate, latestDate),
        matchesSelection(ledgerTotals, filter),
      ),
    );
  return selectPage(query, {
    where: and(
      inArray(ledgerEntries.date, matchingDates),
      matchesSelection(ledgerEntries, filter),
      ne(ledgerEntries[filter.amount], 0),
    ),
    sortColumns: [ledgerEntries.date, ledgerEntries.sourceId, ledgerEntries.vatRateE3],
    direction: 'desc',
    getSortKey: (row) => [row.date, row.sourceId, row.vatRateE3],
    cursor,
  });
}

/** Returns the sum of `filter.amount` over every page of `listLedgerRows`. */
export async function sumLedgerRows(db: Database, filter: LedgerFilter): Promise<number> {
  return sumSelection(await getLedgerTotals(db, filter), filter);
}
