import { StatusPill } from '@/components/status-pill';
import { countOverdueDays } from '@/domain/documents/status';
import { formatCount } from '@/domain/plural';
import { useToday } from '@/providers/today-provider';

import { STATUS_PILLS } from '../view/labels';

import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { ReactNode } from 'react';

export function DocumentStatusPill({ summary }: { summary: DocumentSummary }): ReactNode {
  const overdueDays = countOverdueDays(summary, useToday());
  if (overdueDays > 0) {
    return <StatusPill tone="danger" label={`${formatCount(overdueDays, 'day')} overdue`} />;
  }
  if (summary.type === 'cancellation') return <StatusPill tone="neutral" label="Cancellation" />;
  return <StatusPill {...STATUS_PILLS[summary.status]} />;
}
