import { collectLabelledValues, type LabelledValue } from './labelled-value';

import type { DocumentLocale } from './document-locale';
import type { FinalisedDocument } from '@/domain/records/document';

type Fact = [label: string, value: string | null];

function buildSupplyFact(document: FinalisedDocument, locale: DocumentLocale): Fact {
  const { wording, formatDate } = locale;
  const { type, supplyDate, supplyEndDate } = document;
  const isDelivery = type === 'delivery_note';
  if (supplyDate && supplyEndDate && supplyEndDate !== supplyDate) {
    return [
      isDelivery ? wording.deliveryPeriod : wording.supplyPeriod,
      `${formatDate(supplyDate)} – ${formatDate(supplyEndDate)}`,
    ];
  }
  return [
    isDelivery ? wording.deliveryDate : wording.supplyDate,
    supplyDate && formatDate(supplyDate),
  ];
}

function buildSourceFacts({ type, snapshot }: FinalisedDocument, locale: DocumentLocale): Fact[] {
  const { wording } = locale;
  const { source } = snapshot;
  if (source === null) return [];
  const isReplacement = type === 'invoice' && source.type === 'invoice';
  return [[isReplacement ? wording.replacesInvoice : wording.titles[source.type], source.number]];
}

function getDeadlineLabel({ type }: FinalisedDocument, { wording }: DocumentLocale): string {
  if (type === 'estimate') return wording.validUntil;
  return type === 'reminder' ? wording.payBy : wording.dueDate;
}

/** Returns the dates and references of the document's header. */
export function buildFacts(document: FinalisedDocument, locale: DocumentLocale): LabelledValue[] {
  const { wording, formatDate } = locale;
  const { type, issueDate, dueDate } = document;
  return collectLabelledValues([
    [type === 'invoice' ? wording.invoiceDate : wording.date, formatDate(issueDate)],
    buildSupplyFact(document, locale),
    [getDeadlineLabel(document, locale), dueDate && formatDate(dueDate)],
    ...buildSourceFacts(document, locale),
    [wording.clientReference, document.clientReference],
  ]);
}
