import { countDaysBetween, type IsoDate } from '../dates';

import type { EstimateDecision } from '../records/document-annotations';
import type { DocumentType } from '../records/fields';

/** `finalised` is any document but an invoice that has its number and has not been sent. */
export type DocumentStatus =
  | 'draft'
  | 'finalised'
  | 'sent'
  | 'accepted'
  | 'rejected'
  | 'converted'
  | 'open'
  | 'partially_paid'
  | 'paid'
  | 'written_off'
  | 'cancelled';

/** `overdue` depends on today's date, so it is never stored. */
export type DisplayStatus = DocumentStatus | 'overdue';

export interface StatusFacts {
  type: DocumentType;
  isFinalised: boolean;
  isSent: boolean;
  isCancelled: boolean;
  /** Whether an invoice, draft or finalised, has this document as its source. */
  hasDerivedInvoice: boolean;
  outcome: EstimateDecision['outcome'] | null;
  openMinor: number;
  receivedMinor: number;
  writtenOffMinor: number;
}

export interface DueAmount {
  openMinor: number;
  dueDate: IsoDate | null;
}

function deriveInvoiceStatus(facts: StatusFacts): DocumentStatus {
  if (facts.isCancelled) return 'cancelled';
  if (facts.openMinor > 0) return facts.receivedMinor > 0 ? 'partially_paid' : 'open';
  return facts.writtenOffMinor > 0 ? 'written_off' : 'paid';
}

export function deriveStatus(facts: StatusFacts): DocumentStatus {
  if (!facts.isFinalised) return 'draft';
  if (facts.type === 'invoice') return deriveInvoiceStatus(facts);
  if (facts.type === 'estimate' && facts.hasDerivedInvoice) return 'converted';
  return facts.outcome ?? (facts.isSent ? 'sent' : 'finalised');
}

/** Returns 0 unless an amount is open and `today` is after the due date. */
export function countOverdueDays({ openMinor, dueDate }: DueAmount, today: IsoDate): number {
  return openMinor > 0 && dueDate !== null && dueDate < today
    ? countDaysBetween(dueDate, today)
    : 0;
}

export function getDisplayStatus(
  document: DueAmount & { status: DocumentStatus },
  today: IsoDate,
): DisplayStatus {
  return countOverdueDays(document, today) > 0 ? 'overdue' : document.status;
}
