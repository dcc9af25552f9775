import { getSummaryForAction } from './document-lookup';

import type { Dispatch, EstimateDecision } from '@/domain/records/document-annotations';
import type { Transaction } from '@/storage/transaction';

/** Returns false, and keeps the first date, when the document already counts as sent. */
export async function markSent(
  tx: Transaction,
  documentId: string,
  channel: Dispatch['channel'] = 'share',
): Promise<boolean> {
  const { isSent } = await getSummaryForAction(tx, documentId, 'send');
  if (isSent) return false;
  await tx.saveRecord('dispatch', { id: documentId, date: tx.today, channel, createdAt: tx.now });
  return true;
}

export async function undoSent(tx: Transaction, documentId: string): Promise<void> {
  const { isSent } = await getSummaryForAction(tx, documentId, 'send');
  if (isSent) await tx.deleteRecord('dispatch', documentId);
}

/** An `outcome` of null withdraws the earlier decision. */
export async function decideEstimate(
  tx: Transaction,
  estimateId: string,
  outcome: EstimateDecision['outcome'] | null,
): Promise<void> {
  await getSummaryForAction(tx, estimateId, 'decide');
  if (outcome === null) return tx.deleteRecord('estimateDecision', estimateId);
  const decision = { id: estimateId, date: tx.today, outcome, createdAt: tx.now };
  await tx.saveRecord('estimateDecision', decision);
}
