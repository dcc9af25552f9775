import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

import {
  MONEY_ENTITIES,
  SETTINGS_ENTITIES,
  type RecordKey,
  type RemoteRecord,
} from '@/protocol/sync';

import { stringifyWithJson } from './json';
import { records } from './tables';

import type { StoredRevision, VersionedRecord } from './plan-push';
import type { Database } from '../database/connection';

const stampColumns = {
  entity: records.entity,
  recordId: records.recordId,
  version: records.version,
  updatedAt: records.updatedAt,
  installationId: records.installationId,
};

const remoteRecordColumns = { ...stampColumns, data: records.data };

/** Also matches records of other entities with the same id, such as a document's annotations. */
export function findRevisions(
  db: Database,
  accountId: string,
  keys: RecordKey[],
): Promise<StoredRevision[]> {
  const recordIds = sql.param(keys.map((key) => key.recordId));
  return db
    .select({ ...stampColumns, isFinalised: records.isFinalised, byteLength: records.byteLength })
    .from(records)
    .where(and(eq(records.accountId, accountId), sql`${records.recordId} = any(${recordIds})`));
}

export async function findRemoteRecords(
  db: Database,
  accountId: string,
  keys: RecordKey[],
): Promise<RemoteRecord[]> {
  if (keys.length === 0) return [];
  const keyConditions = keys.map(
    ({ entity, recordId }) =>
      sql`(${records.recordId} = ${recordId} and ${records.entity} = ${entity})`,
  );
  return db
    .select(remoteRecordColumns)
    .from(records)
    .where(and(eq(records.accountId, accountId), or(...keyConditions)));
}

export function findSettingsRecords(db: Database, accountId: string): Promise<RemoteRecord[]> {
  return db
    .select(remoteRecordColumns)
    .from(records)
    .where(and(eq(records.accountId, accountId), inArray(records.entity, SETTINGS_ENTITIES)));
}

export async function hasRecordedMoney(db: Database, accountId: string): Promise<boolean> {
  const hasOpeningAmount = and(
    eq(records.entity, 'taxSettings'),
    or(
      sql`${records.data} ->> 'openingProfitMinor' <> '0'`,
      sql`${records.data} ->> 'openingVatMinor' <> '0'`,
    ),
  );
  const isMoney = or(
    records.isFinalised,
    inArray(records.entity, MONEY_ENTITIES),
    hasOpeningAmount,
  );
  const rows = await db
    .select({ version: records.version })
    .from(records)
    .where(and(eq(records.accountId, accountId), isNotNull(records.data), isMoney))
    .limit(1);
  return rows.length > 0;
}

function serialiseWrite({ data: _data, dataJson, ...columns }: VersionedRecord): string {
  return stringifyWithJson(columns, 'data', dataJson);
}

/** One statement with one JSON parameter, whatever the number of `writes`. */
export async function upsertRecords(
  db: Database,
  accountId: string,
  writes: VersionedRecord[],
): Promise<void> {
  const writesJson = `[${writes.map(serialiseWrite).join(',')}]`;
  await db.execute(sql`
    insert into ${records} (account_id, entity, record_id, version, updated_at, installation_id,
      is_finalised, file_id, byte_length, data)
    select ${accountId}, pushed.*
    from jsonb_to_recordset(${writesJson}) as pushed (entity text, "recordId" text,
      version bigint, "updatedAt" bigint, "installationId" text, "isFinalised" boolean,
      "fileId" text, "byteLength" integer, data jsonb)
    on conflict (account_id, record_id, entity) do update set
      version = excluded.version, updated_at = excluded.updated_at,
      installation_id = excluded.installation_id, is_finalised = excluded.is_finalised,
      file_id = excluded.file_id, byte_length = excluded.byte_length, data = excluded.data`);
}
