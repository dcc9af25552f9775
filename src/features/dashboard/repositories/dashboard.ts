import {
  hasFinalisedDocuments,
  listMostOverdueInvoices,
} from '@/features/documents/repositories/document-list';
import { getReceivables, type Receivables } from '@/features/documents/repositories/receivables';
import { getReserveSummary, type ReserveSummary } from '@/features/taxes/repositories/reserve';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';
import type { DocumentSummary } from '@/storage/schema/document-summaries';

const OVERDUE_INVOICE_COUNT = 3;

export interface Dashboard {
  receivables: Receivables;
  reserve: ReserveSummary;
  overdueInvoices: DocumentSummary[];
  hasDocuments: boolean;
}

export async function getDashboard(db: Database, today: IsoDate): Promise<Dashboard> {
  const [reserve, receivables, overdueInvoices, hasDocuments] = await Promise.all([
    getReserveSummary(db, today),
    getReceivables(db, today),
    listMostOverdueInvoices(db, today, OVERDUE_INVOICE_COUNT),
    hasFinalisedDocuments(db),
  ]);
  return { reserve, receivables, overdueInvoices, hasDocuments };
}
