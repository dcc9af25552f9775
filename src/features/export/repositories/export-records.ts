import { between, countDistinct } from 'drizzle-orm';

import {
  listCashbookRows,
  type CashbookRow,
} from '@/features/cashbook/repositories/cashbook-queries';
import {
  listHomeOfficeDeductions,
  listTripDeductions,
  type HomeOfficeDeduction,
  type TripDeduction,
} from '@/features/taxes/repositories/deductions';
import { getOpeningCashBalance } from '@/storage/projections/cashbook';
import { getProfile } from '@/storage/records';
import { homeOfficeDays, trips } from '@/storage/schema/books';
import { cashMovements } from '@/storage/schema/cashbook';
import { ledgerEntries } from '@/storage/schema/ledger';
import { taxPayments } from '@/storage/schema/taxes';

import {
  EXPORT_PAGE_SIZE,
  isBookedIn,
  listCostRows,
  listSalesRows,
  type CostRow,
  type SalesRow,
} from './ledger-rows';

import type { Checkpoint } from '../checkpoint';
import type { DateRange, IsoDate } from '@/domain/dates';
import type { Profile } from '@/domain/records/profile';
import type { TaxPayment } from '@/domain/records/tax-payment';
import type { LedgerAccount } from '@/domain/tax/ledger';
import type { Database } from '@/storage/database';
import type { Cursor, Page } from '@/storage/paging';

/** The records of a period, each list oldest first. */
export interface ExportRecords {
  profile: Profile;
  /** The cash balance at the start of the period's first day. */
  openingCash: { date: IsoDate; balanceMinor: number };
  invoices: SalesRow[];
  payments: SalesRow[];
  costs: CostRow[];
  cashbook: CashbookRow[];
  trips: TripDeduction[];
  homeOfficeDays: HomeOfficeDeduction[];
  taxPayments: TaxPayment[];
}

export type RecordCounts = Record<Exclude<keyof ExportRecords, 'profile' | 'openingCash'>, number>;

async function collectPages<Row>(
  listPage: (cursor: Cursor) => Promise<Page<Row>>,
  checkpoint: Checkpoint,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: Cursor = null;
  do {
    const page: Page<Row> = await listPage(cursor);
    rows.push(...page.rows);
    cursor = page.nextCursor;
    await checkpoint();
  } while (cursor !== null);
  return rows;
}

// The ledger orders a day's rows by their random ids.
function compareByDateAndNumber(first: SalesRow, second: SalesRow): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.documentNumber === second.documentNumber) return 0;
  return first.documentNumber < second.documentNumber ? -1 : 1;
}

/** Run it as one store job, so that no write falls between two of its lists. */
export async function loadExportRecords(
  db: Database,
  range: DateRange,
  checkpoint: Checkpoint,
): Promise<ExportRecords> {
  async function loadSalesRows(account: 'invoiced' | 'paid'): Promise<SalesRow[]> {
    const rows = await collectPages(
      (cursor) => listSalesRows(db, account, range, cursor),
      checkpoint,
    );
    return rows.sort(compareByDateAndNumber);
  }

  const cashbookOptions = { range, direction: 'asc', pageSize: EXPORT_PAGE_SIZE } as const;
  return {
    profile: await getProfile(db),
    openingCash: {
      date: range.startDate,
      balanceMinor: await getOpeningCashBalance(db, range.startDate),
    },
    invoices: await loadSalesRows('invoiced'),
    payments: await loadSalesRows('paid'),
    costs: await collectPages((cursor) => listCostRows(db, range, cursor), checkpoint),
    cashbook: await collectPages(
      (cursor) => listCashbookRows(db, { ...cashbookOptions, cursor }),
      checkpoint,
    ),
    trips: await listTripDeductions(db, range),
    homeOfficeDays: await listHomeOfficeDeductions(db, range),
    taxPayments: await db
      .select()
      .from(taxPayments)
      .where(between(taxPayments.date, range.startDate, range.endDate))
      .orderBy(taxPayments.date, taxPayments.createdAt),
  };
}

export async function countExportRecords(db: Database, range: DateRange): Promise<RecordCounts> {
  async function countBookedRecords(account: LedgerAccount): Promise<number> {
    const row = await db
      .select({ recordCount: countDistinct(ledgerEntries.sourceId) })
      .from(ledgerEntries)
      .where(isBookedIn(account, range))
      .get();
    return row?.recordCount ?? 0;
  }

  const { startDate, endDate } = range;
  return {
    invoices: await countBookedRecords('invoiced'),
    payments: await countBookedRecords('paid'),
    costs: await countBookedRecords('expense'),
    cashbook: await db.$count(cashMovements, between(cashMovements.date, startDate, endDate)),
    trips: await db.$count(trips, between(trips.date, startDate, endDate)),
    homeOfficeDays: await db.$count(homeOfficeDays, between(homeOfficeDays.id, startDate, endDate)),
    taxPayments: await db.$count(taxPayments, between(taxPayments.date, startDate, endDate)),
  };
}
