import { and, desc, isNotNull, isNull } from 'drizzle-orm';

import { listRecentClientIds } from '@/features/documents/repositories/document-list';
import {
  getReceivablesByClient,
  NO_RECEIVABLES,
  type Receivables,
} from '@/features/documents/repositories/receivables';
import { selectPage, type Cursor, type Page } from '@/storage/paging';
import { findRecord, findRecords } from '@/storage/records';
import { clients } from '@/storage/schema/business';
import { matchesSearch } from '@/storage/sql-helpers';

import type { IsoDate } from '@/domain/dates';
import type { Client } from '@/domain/records/client';
import type { Database } from '@/storage/database';

export type ClientWithBalance = Client & { receivables: Receivables };

export interface ClientFilter {
  today: IsoDate;
  search?: string;
  isArchived?: boolean;
}

async function addBalances(
  db: Database,
  rows: Client[],
  today: IsoDate,
): Promise<ClientWithBalance[]> {
  const balances = await getReceivablesByClient(
    db,
    rows.map(({ id }) => id),
    today,
  );
  return rows.map((client) => ({
    ...client,
    receivables: balances.get(client.id) ?? NO_RECEIVABLES,
  }));
}

export async function listClients(
  db: Database,
  { today, search = '', isArchived = false }: ClientFilter,
  cursor: Cursor,
): Promise<Page<ClientWithBalance>> {
  const page = await selectPage(db.select().from(clients), {
    where: and(
      isArchived ? isNotNull(clients.archivedAt) : isNull(clients.archivedAt),
      matchesSearch(clients.searchText, search),
    ),
    sortColumns: [clients.searchText, clients.id],
    direction: 'asc',
    getSortKey: (row) => [row.searchText, row.id],
    cursor,
  });
  return { ...page, rows: await addBalances(db, page.rows, today) };
}

export async function findClientWithBalance(
  db: Database,
  clientId: string,
  today: IsoDate,
): Promise<ClientWithBalance | null> {
  const client = await findRecord(db, 'client', clientId);
  const [clientWithBalance = null] = await addBalances(db, client ? [client] : [], today);
  return clientWithBalance;
}

export function countArchivedClients(db: Database): Promise<number> {
  return db.$count(clients, isNotNull(clients.archivedAt));
}

/** Returns the active clients of the latest documents, then the newest other clients. */
export async function listRecentClients(db: Database, limit: number): Promise<Client[]> {
  const recentIds = await listRecentClientIds(db, limit);
  const newestClients = await db
    .select({ id: clients.id })
    .from(clients)
    .where(isNull(clients.archivedAt))
    .orderBy(desc(clients.createdAt))
    .limit(limit);
  const ids = [...new Set([...recentIds, ...newestClients.map(({ id }) => id)])];
  const clientsById = await findRecords(db, 'client', ids);
  return ids
    .flatMap((id) => clientsById.get(id) ?? [])
    .filter((client) => client.archivedAt === null)
    .slice(0, limit);
}
