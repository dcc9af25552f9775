import { formatAddressLines } from '@/domain/address';

import { createDocumentLocale, type DocumentLocale } from './document-locale';
import { buildFacts } from './facts-view';
import { collectLabelledValues, type LabelledValue } from './labelled-value';
import { buildPaymentView, type PaymentView } from './payment-view';
import { buildTableView, type TableView } from './table-view';
import { buildTotalsView, type TotalsView } from './totals-view';
import { WORDINGS, type Wording } from './wording';

import type { FinalisedDocument } from '@/domain/records/document';
import type { Party } from '@/domain/records/fields';

export interface PartyView {
  name: string;
  addressLines: string[];
  contactLines: string[];
  taxLines: string[];
}

/** Everything that a template prints, as formatted but unescaped text. */
export interface DocumentView {
  wording: Wording;
  isDraft: boolean;
  title: string;
  /** The word for "draft" on a draft. */
  number: string;
  seller: PartyView;
  recipientLabel: string;
  recipient: PartyView;
  facts: LabelledValue[];
  /** The caption of the total in the header: its deadline, or else its label. */
  totalCaption: string;
  introduction: string;
  table: TableView;
  /** Null on a delivery note, which has a line to sign instead. */
  totals: TotalsView | null;
  notes: string;
  payment: PaymentView | null;
}

/** Returns the name of the document's kind in its own language. */
export function getPrintedTitle({ type, language, reminder }: FinalisedDocument): string {
  const wording = WORDINGS[language];
  if (reminder?.level === 2) return wording.secondReminder;
  if (reminder?.level === 3) return wording.finalReminder;
  return wording.titles[type];
}

function buildPartyView(party: Party, { language, snapshot }: FinalisedDocument): PartyView {
  const wording = WORDINGS[language];
  const sellerCountry = snapshot.seller.address.country;
  const homeCountry = sellerCountry === snapshot.client.address.country ? sellerCountry : null;
  return {
    name: party.name,
    addressLines: formatAddressLines(party.address, { language, homeCountry }),
    contactLines: [party.email, party.phone].filter(Boolean),
    taxLines: collectLabelledValues([
      [wording.taxId, party.taxId],
      [wording.vatId, party.vatId],
    ]).map(({ label, value }) => `${label} ${value}`),
  };
}

function describeDeadline(document: FinalisedDocument, locale: DocumentLocale): string | null {
  const { wording, formatDate } = locale;
  if (document.dueDate === null) return null;
  const date = formatDate(document.dueDate);
  if (document.type === 'invoice') return wording.describeDueDate(date);
  return document.type === 'estimate' ? wording.describeValidity(date) : null;
}

function buildIntroduction(document: FinalisedDocument, locale: DocumentLocale): string {
  const { source } = document.snapshot;
  if (document.type === 'cancellation' && source) {
    return locale.wording.describeCancellation(source.number, locale.formatDate(source.issueDate));
  }
  return document.type === 'reminder' ? document.notes.trim() : '';
}

/** Formats `document` from its own fields and its frozen snapshot alone. */
export function buildDocumentView(document: FinalisedDocument, isDraft = false): DocumentView {
  const { seller, client } = document.snapshot;
  const locale = createDocumentLocale(document);
  const { wording } = locale;
  const totals = buildTotalsView(document, locale);
  return {
    wording,
    isDraft,
    title: getPrintedTitle(document),
    number: isDraft ? wording.draft : document.number,
    seller: buildPartyView({ ...seller, taxId: seller.printsTaxId ? seller.taxId : '' }, document),
    recipientLabel: wording.recipientLabels[document.type],
    recipient: buildPartyView(client, document),
    facts: buildFacts(document, locale),
    totalCaption: describeDeadline(document, locale) ?? totals?.total.label ?? '',
    introduction: buildIntroduction(document, locale),
    table: buildTableView(document, locale),
    totals,
    notes: document.type === 'reminder' ? '' : document.notes.trim(),
    payment: buildPaymentView(document, locale, isDraft),
  };
}
