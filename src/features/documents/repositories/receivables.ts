import { and, count, sql, type SQL } from 'drizzle-orm';

import { documentSummaries, type DocumentSummary } from '@/storage/schema/document-summaries';
import { isAnyOf } from '@/storage/sql-helpers';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';

/** What clients still owe over all years, in the home currency. Unpaid includes overdue. */
export interface Receivables {
  unpaidCount: number;
  unpaidMinor: number;
  overdueCount: number;
  overdueMinor: number;
}

export const NO_RECEIVABLES: Receivables = {
  unpaidCount: 0,
  unpaidMinor: 0,
  overdueCount: 0,
  overdueMinor: 0,
};

// SQLite uses a partial index only when the query repeats its condition with a literal.
export const IS_UNPAID = sql`${documentSummaries.openMinor} > 0`;

export function isOverdueOn(today: IsoDate): SQL {
  return sql`${IS_UNPAID} and ${documentSummaries.dueDate} < ${today}`;
}

function buildAggregates(today: IsoDate): Record<keyof Receivables, SQL<number>> {
  const { openHomeMinor } = documentSummaries;
  return {
    unpaidCount: count(),
    unpaidMinor: sql`coalesce(sum(${openHomeMinor}), 0)`,
    overdueCount: sql`count(*) filter (where ${isOverdueOn(today)})`,
    overdueMinor: sql`coalesce(sum(${openHomeMinor}) filter (where ${isOverdueOn(today)}), 0)`,
  };
}

export async function getReceivables(db: Database, today: IsoDate): Promise<Receivables> {
  const row = await db
    .select(buildAggregates(today))
    .from(documentSummaries)
    .where(IS_UNPAID)
    .get();
  return row ?? NO_RECEIVABLES;
}

/** The result has no entry for a client who owes nothing. */
export async function getReceivablesByClient(
  db: Database,
  clientIds: readonly string[],
  today: IsoDate,
): Promise<Map<string | null, Receivables>> {
  const rows = await db
    .select({ clientId: documentSummaries.clientId, ...buildAggregates(today) })
    .from(documentSummaries)
    .where(and(IS_UNPAID, isAnyOf(documentSummaries.clientId, clientIds)))
    .groupBy(documentSummaries.clientId);
  return new Map(rows.map(({ clientId, ...receivables }) => [clientId, receivables]));
}

/** Returns the invoices that hold more money than they claim, which only a sync can cause. */
export function listOverpaidInvoices(db: Database): Promise<DocumentSummary[]> {
  return db
    .select()
    .from(documentSummaries)
    .where(sql`${documentSummaries.overpaidMinor} > 0`);
}

/** Returns the invoices from which more was taken than was paid, which only a sync can cause. */
export function listOverRefundedInvoices(db: Database): Promise<DocumentSummary[]> {
  return db
    .select()
    .from(documentSummaries)
    .where(sql`${documentSummaries.receivedMinor} < 0`);
}
