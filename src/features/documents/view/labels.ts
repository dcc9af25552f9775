import type { DisplayStatus } from '@/domain/documents/status';
import type { DocumentType } from '@/domain/records/fields';
import type { Payment } from '@/domain/records/payment';
import type { DocumentSummary } from '@/storage/schema/document-summaries';
import type { Tone } from '@/theme/colors';

export const NO_CLIENT_LABEL = 'No client yet';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  invoice: 'Invoice',
  estimate: 'Estimate',
  delivery_note: 'Delivery note',
  reminder: 'Reminder',
  cancellation: 'Cancellation',
};

export const STATUS_PILLS: Record<DisplayStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  finalised: { label: 'Not sent', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'accent' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  converted: { label: 'Converted', tone: 'success' },
  open: { label: 'Open', tone: 'warning' },
  partially_paid: { label: 'Partially paid', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  written_off: { label: 'Written off', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export function getReminderLabel(level: number): string {
  if (level === 1) return 'First reminder';
  return level === 2 ? 'Second reminder' : 'Final reminder';
}

export function getDocumentLabel({ type, reminderLevel }: DocumentSummary): string {
  return reminderLevel === null ? DOCUMENT_TYPE_LABELS[type] : getReminderLabel(reminderLevel);
}

/** For example `Invoice 2027-0001`, or `Draft invoice`. */
export function getDocumentTitle(summary: DocumentSummary): string {
  const label = getDocumentLabel(summary);
  return summary.number === null ? `Draft ${label.toLowerCase()}` : `${label} ${summary.number}`;
}

/** The longer type names leave no room for the number, which then moves to the subtitle. */
export function getDocumentHeading(summary: DocumentSummary): { title: string; subtitle: string } {
  const { type, number } = summary;
  const clientName = summary.clientName ?? NO_CLIENT_LABEL;
  return number === null || type === 'invoice' || type === 'estimate'
    ? { title: getDocumentTitle(summary), subtitle: clientName }
    : { title: getDocumentLabel(summary), subtitle: `${number} · ${clientName}` };
}

export function getPaymentLabel({ kind, amountMinor }: Payment): string {
  switch (kind) {
    case 'payment':
      return 'Payment';
    case 'refund':
      return 'Refund';
    case 'bank_fee':
      return 'Bank fee';
    case 'bad_debt':
      return amountMinor > 0 ? 'Bad debt' : 'Bad debt reversed';
    case 'transfer':
      return amountMinor > 0 ? 'Moved from the old invoice' : 'Moved to the new invoice';
  }
}
