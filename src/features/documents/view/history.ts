import { toLocalDate, type IsoDate } from '@/domain/dates';

import { getDocumentLabel, getPaymentLabel, STATUS_PILLS } from './labels';

import type { DocumentDetail } from '../repositories/document-detail';
import type { Formatter } from '@/domain/formatter';

export interface HistoryEvent {
  key: string;
  label: string;
  date: IsoDate;
  recordedAt: number;
}

/** Returns everything that has happened to a document, oldest first. */
export function buildHistory(detail: DocumentDetail, { formatMoney }: Formatter): HistoryEvent[] {
  const { summary, dispatch, decision, payments, derivedDocuments } = detail;
  const events: HistoryEvent[] = [];

  function addEvent(key: string, label: string, recordedAt: number, date?: IsoDate): void {
    events.push({ key, label, recordedAt, date: date ?? toLocalDate(recordedAt) });
  }

  addEvent('document', summary.status === 'draft' ? 'Created' : 'Finalised', summary.recordedAt);
  if (dispatch) {
    const label = dispatch.channel === 'email' ? 'Sent by e-mail' : 'Sent';
    addEvent('dispatch', label, dispatch.createdAt, dispatch.date);
  }
  if (decision) {
    addEvent('decision', STATUS_PILLS[decision.outcome].label, decision.createdAt, decision.date);
  }
  for (const payment of payments) {
    const amount = formatMoney(Math.abs(payment.amountMinor), summary.currency);
    const label = getPaymentLabel(payment);
    addEvent(payment.id, `${label}: ${amount}`, payment.createdAt, payment.date);
    if (payment.voidedAt !== null) {
      addEvent(`${payment.id}:void`, `${label} voided: ${amount}`, payment.voidedAt);
    }
  }
  for (const derived of derivedDocuments.filter(({ status }) => status !== 'draft')) {
    const label = derived.type === summary.type ? 'Replacement' : getDocumentLabel(derived);
    addEvent(derived.id, `${label} issued`, derived.recordedAt);
  }
  return events.sort(
    (first, second) =>
      first.date.localeCompare(second.date) || first.recordedAt - second.recordedAt,
  );
}
