import { hasFinalisedDocuments } from '@/features/documents/repositories/document-list';
import { listMonthTotals, type MonthTotals } from '@/features/taxes/repositories/reports';
import { getReserveSummary, type ReserveSummary } from '@/features/taxes/repositories/reserve';

import type { IsoDate } from '@/domain/dates';
import type { Database } from '@/storage/database';

export interface Dashboard {
  reserve: ReserveSummary;
  months: MonthTotals[];
  hasDocuments: boolean;
}

export async function getDashboard(
  db: Database,
  today: IsoDate,
  taxYearStart: string,
): Promise<Dashboard> {
  return {
    reserve: await getReserveSummary(db, today),
    months: await listMonthTotals(db, today, taxYearStart),
    hasDocuments: await hasFinalisedDocuments(db),
  };
}
