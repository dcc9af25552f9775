import { findCashShortfall } from '@/features/cashbook/repositories/cashbook-queries';
import {
  listOverpaidInvoices,
  listOverRefundedInvoices,
} from '@/features/documents/repositories/receivables';
import { formatRecordKey } from '@/protocol/sync';
import { countFiles } from '@/services/files/file-queries';
import { listRejectedRecords } from '@/services/sync/sync-queries';

import { listDuplicateGroups, type DuplicateGroup } from './duplicate-documents';
import { listDuplicatePayments, type DuplicatePayment } from './duplicate-payments';

import type { CashShortfall } from '@/domain/cash/shortfall';
import type { SyncState } from '@/storage/apply-changes';
import type { Database } from '@/storage/database';
import type { DocumentSummary } from '@/storage/schema/document-summaries';

/** Something that the server refused, or that a merge kept although it breaks a rule of entry. */
export type AttentionItem = { key: string } & (
  | DuplicateGroup
  | DuplicatePayment
  | { kind: 'overpaid' | 'over_refunded'; invoice: DocumentSummary }
  | { kind: 'cash_shortfall'; shortfall: CashShortfall }
  | { kind: 'rejected_record'; state: SyncState }
  | { kind: 'rejected_files'; fileCount: number }
);

export async function listAttentionItems(db: Database): Promise<AttentionItem[]> {
  const items: AttentionItem[] = [];
  for (const state of await listRejectedRecords(db)) {
    items.push({ kind: 'rejected_record', key: formatRecordKey(state), state });
  }
  const fileCount = await countFiles(db, 'rejected');
  if (fileCount > 0) items.push({ kind: 'rejected_files', key: 'rejected_files', fileCount });

  const shortfall = await findCashShortfall(db);
  if (shortfall) items.push({ kind: 'cash_shortfall', key: 'cash_shortfall', shortfall });
  for (const invoice of await listOverpaidInvoices(db)) {
    items.push({ kind: 'overpaid', key: `overpaid/${invoice.id}`, invoice });
  }
  for (const invoice of await listOverRefundedInvoices(db)) {
    items.push({ kind: 'over_refunded', key: `over_refunded/${invoice.id}`, invoice });
  }
  return [...items, ...(await listDuplicatePayments(db)), ...(await listDuplicateGroups(db))];
}
