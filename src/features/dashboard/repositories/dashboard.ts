import {
  hasFinalisedDocuments,
  listMostOverdueInvoices,
} from '@/features/documents/repositories/document-list';
import { getReserveSummary, type ReserveSummary } from '@/features/taxes/repositories/reserve';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';
import type { DocumentSummary } from '@/storage/schema/document-summaries';

const OVERDUE_INVOICE_COUNT = 3;

export interface Dashboard {
  reserve: ReserveSummary;
  overdueInvoices: DocumentSummary[];
  hasDocuments: boolean;
}

export async function getDashboard(db: Database, today: IsoDate): Promise<Dashboard> {
  return {
    reserve: await getReserveSummary(db, today),
    overdueInvoices: await listMostOverdueInvoices(db, today, OVERDUE_INVOICE_COUNT),
    hasDocuments: await hasFinalisedDocuments(db),
  };
}
