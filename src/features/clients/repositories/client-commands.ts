import { hasFinalisedDocuments } from '@/features/documents/repositories/document-list';
import { findRecord, getRecord } from '@/storage/records';

import type { Client } from '@/domain/records/client';
import type { Transaction } from '@/storage/transaction';

export type ClientInput = Omit<Client, 'id' | 'createdAt' | 'archivedAt'>;

/** Updates the client `clientId`, or creates one when it is omitted. */
export async function saveClient(
  tx: Transaction,
  input: ClientInput,
  clientId = tx.createId(),
): Promise<Client> {
  const storedClient = await findRecord(tx.db, 'client', clientId);
  const client = { id: clientId, createdAt: tx.now, archivedAt: null, ...storedClient, ...input };
  await tx.saveRecord('client', client);
  return client;
}

/** Archives a client who has finalised documents, and deletes any other. */
export async function removeClient(
  tx: Transaction,
  clientId: string,
): Promise<'archived' | 'deleted'> {
  if (await hasFinalisedDocuments(tx.db, clientId)) {
    await setArchivedAt(tx, clientId, tx.now);
    return 'archived';
  }
  await tx.deleteRecord('client', clientId);
  return 'deleted';
}

export function restoreClient(tx: Transaction, clientId: string): Promise<void> {
  return setArchivedAt(tx, clientId, null);
}

async function setArchivedAt(
  tx: Transaction,
  clientId: string,
  archivedAt: number | null,
): Promise<void> {
  const client = await getRecord(tx.db, 'client', clientId);
  await tx.saveRecord('client', { ...client, archivedAt });
}
