import { getCalendarYear, type IsoDate } from '@/domain/dates';

import type { Formatter } from '@/domain/formatter';
import type { DocumentSummary } from '@/storage/schema/document-summaries';

const DAY_AND_MONTH: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };

/** Describes the deadline of a document while it applies, and otherwise its issue date. */
export function describeKeyDate(
  { type, status, issueDate, dueDate }: DocumentSummary,
  today: IsoDate,
  { formatDate }: Formatter,
): string {
  const formatShortDate = (date: IsoDate): string =>
    formatDate(date, getCalendarYear(date) === getCalendarYear(today) ? DAY_AND_MONTH : undefined);

  if (dueDate === null || status === 'draft' || status === 'cancelled') {
    return formatShortDate(issueDate);
  }
  if (type !== 'estimate') return `Due ${formatShortDate(dueDate)}`;
  const isUndecided = status === 'finalised' || status === 'sent';
  if (!isUndecided) return formatShortDate(issueDate);
  return `${dueDate < today ? 'Expired' : 'Valid until'} ${formatShortDate(dueDate)}`;
}
