import { getTableColumns } from 'drizzle-orm';

import { RuleError } from '@/domain/errors';
import { PROFILE_ID, type Profile } from '@/domain/records/profile';
import { normaliseSearchText } from '@/domain/search';

import { cashEntries, expenses, homeOfficeDays, trips } from './schema/books';
import { catalogItems, clients, profiles } from './schema/business';
import {
  dispatches,
  documentPdfs,
  documents,
  estimateDecisions,
  payments,
} from './schema/documents';
import { taxPayments, taxSettings } from './schema/taxes';
import { isAnyOf, upsertRows } from './sql-helpers';

import type { Database } from './database';
import type { EntityName, EntityRecord } from '@/protocol/entities';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

type RecordTable = SQLiteTable & { id: SQLiteColumn };

const ENTITY_TABLES: Record<EntityName, RecordTable> = {
  profile: profiles,
  taxSettings,
  client: clients,
  catalogItem: catalogItems,
  document: documents,
  dispatch: dispatches,
  estimateDecision: estimateDecisions,
  documentPdf: documentPdfs,
  payment: payments,
  expense: expenses,
  cashEntry: cashEntries,
  trip: trips,
  homeOfficeDay: homeOfficeDays,
  taxPayment: taxPayments,
} satisfies { [E in EntityName]: { $inferSelect: EntityRecord<E> } };

const SEARCHED_TEXT: { [E in EntityName]?: (record: EntityRecord<E>) => string } = {
  client: (client) => `${client.name} ${client.email} ${client.address.city}`,
  catalogItem: (item) => item.name,
};

/** Returns the records that exist among `ids`, by id. */
export async function findRecords<E extends EntityName>(
  db: Database,
  entity: E,
  ids: readonly string[],
): Promise<Map<string, EntityRecord<E>>> {
  if (ids.length === 0) return new Map();
  const table = ENTITY_TABLES[entity];
  const { searchText: _searchText, ...recordColumns } = getTableColumns<SQLiteTable>(table);
  const rows = await db
    .select(recordColumns)
    .from<SQLiteTable>(table)
    .where(isAnyOf(table.id, ids));
  return new Map((rows as EntityRecord<E>[]).map((record) => [record.id, record]));
}

export async function findRecord<E extends EntityName>(
  db: Database,
  entity: E,
  id: string,
): Promise<EntityRecord<E> | null> {
  return (await findRecords(db, entity, [id])).get(id) ?? null;
}

/** Like `findRecord`, but throws a RuleError when the record does not exist. */
export async function getRecord<E extends EntityName>(
  db: Database,
  entity: E,
  id: string,
): Promise<EntityRecord<E>> {
  const record = await findRecord(db, entity, id);
  if (record === null)
    throw new RuleError('record_not_found', 'This no longer exists. It may have been deleted.');
  return record;
}

export function getProfile(db: Database): Promise<Profile> {
  return getRecord(db, 'profile', PROFILE_ID);
}

/** Writes the rows alone. Only `applyChanges` calls it, which also stamps them. */
export async function writeRecordRows<E extends EntityName>(
  db: Database,
  entity: E,
  { records, deletedIds }: { records: EntityRecord<E>[]; deletedIds: string[] },
): Promise<void> {
  const table: RecordTable = ENTITY_TABLES[entity];
  const getSearchedText = SEARCHED_TEXT[entity];
  const rows = getSearchedText
    ? records.map((record) => ({
        ...record,
        searchText: normaliseSearchText(getSearchedText(record)),
      }))
    : records;
  await upsertRows(db, table, [table.id], rows);
  if (deletedIds.length > 0) await db.delete(table).where(isAnyOf(table.id, deletedIds));
}
