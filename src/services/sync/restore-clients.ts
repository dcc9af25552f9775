import { and, eq, max, ne } from 'drizzle-orm';

import { findSyncStates, type StampedChange } from '@/storage/apply-changes';
import { findRecords } from '@/storage/records';
import { documentSummaries } from '@/storage/schema/document-summaries';
import { syncStates } from '@/storage/schema/local';
import { isAnyOf } from '@/storage/sql-helpers';

import type { Client } from '@/domain/records/client';
import type { FinalisedDocument } from '@/domain/records/document';
import type { Database } from '@/storage/database';
import type { Transaction } from '@/storage/transaction';

/** Returns the most recently finalised document of each of `clientIds` that has one. */
async function findLatestDocuments(
  db: Database,
  clientIds: string[],
): Promise<FinalisedDocument[]> {
  // Beside max(), SQLite takes `id` from the row that has the maximum.
  const rows = await db
    .select({ id: documentSummaries.id, recordedAt: max(documentSummaries.recordedAt) })
    .from(documentSummaries)
    .where(
      and(isAnyOf(documentSummaries.clientId, clientIds), ne(documentSummaries.status, 'draft')),
    )
    .groupBy(documentSummaries.clientId);
  const documentIds = rows.map((row) => row.id);
  return [...(await findRecords(db, 'document', documentIds)).values()] as FinalisedDocument[];
}

function buildClientFromSnapshot({ clientId, snapshot, finalisedAt }: FinalisedDocument): Client {
  return {
    id: clientId,
    ...snapshot.client,
    language: null,
    currency: null,
    paymentTermDays: null,
    taxTreatment: null,
    createdAt: finalisedAt,
    archivedAt: null,
  };
}

export interface ClientRestoreRequest {
  /** The clients that a merge deleted or added documents to. */
  clientIds: string[];
  /** The clients that the merge deleted, as they were before it. */
  deletedClients: Map<string, Client>;
  installationId: string;
}

/** Brings back, archived, each client that one phone deleted while another invoiced it. */
export async function restoreInvoicedClients(
  tx: Transaction,
  { clientIds, deletedClients, installationId }: ClientRestoreRequest,
): Promise<void> {
  if (clientIds.length === 0) return;
  const states = await findSyncStates(tx.db, 'client', clientIds);
  const tombstones = [...states.values()].filter((state) => state.deleted);
  if (tombstones.length === 0) return;

  const deletedIds = tombstones.map((state) => state.recordId);
  const documents = await findLatestDocuments(tx.db, deletedIds);
  const changes = tombstones.flatMap((tombstone): StampedChange<'client'>[] => {
    const { recordId, remoteVersion } = tombstone;
    const document = documents.find(({ clientId }) => clientId === recordId);
    if (!document) return [];
    const fullClient = deletedClients.get(recordId);
    const data = { ...(fullClient ?? buildClientFromSnapshot(document)), archivedAt: tx.now };
    // The lowest stamps that win: a full copy beats a snapshot, and a later edit beats both.
    const updatedAt = tombstone.updatedAt + (fullClient ? 2 : 1);
    return [{ recordId, data, updatedAt, installationId, remoteVersion }];
  });

  const restoredIds = changes.map((change) => change.recordId);
  await tx.applyRemoteChanges('client', changes);
  await tx.db
    .update(syncStates)
    .set({ dirty: true })
    .where(and(eq(syncStates.entity, 'client'), isAnyOf(syncStates.recordId, restoredIds)));
}
