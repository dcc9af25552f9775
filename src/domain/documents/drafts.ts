import { addDaysToDate, countDaysBetween, toLocalDate, type IsoDate } from '../dates';
import { resolveTaxTreatment } from './tax-treatment';
import { calculateTotals, type LineAmounts } from './totals';

import type { Client } from '../records/client';
import type { Document, Line } from '../records/document';
import type { DocumentType } from '../records/fields';
import type { Profile } from '../records/profile';

/** A draft whose amounts need not be present or up to date. */
export type DraftInput = Omit<Document, 'lines' | 'netMinor' | 'vatMinor' | 'grossMinor'> & {
  lines: Omit<Line, keyof LineAmounts>[];
};

export type ClientDefaults = Pick<
  Document,
  'clientId' | 'language' | 'currency' | 'taxTreatment' | 'dueDate'
>;

export interface DraftIdentity {
  id: string;
  type: DocumentType;
  /** Milliseconds since the Unix epoch. Its local day becomes the issue date. */
  now: number;
}

const ESTIMATE_VALIDITY_DAYS = 30;
const REMINDER_TERM_DAYS = 7;

const UNFINALISED_FIELDS = {
  draftId: null,
  finalisedAt: null,
  number: null,
  seriesLetter: null,
  sequence: null,
  snapshot: null,
};

function getDefaultDueDate(
  { type, issueDate }: Pick<Document, 'type' | 'issueDate'>,
  paymentTermDays: number,
): IsoDate | null {
  if (type === 'invoice') return addDaysToDate(issueDate, paymentTermDays);
  if (type === 'estimate') return addDaysToDate(issueDate, ESTIMATE_VALIDITY_DAYS);
  return type === 'reminder' ? addDaysToDate(issueDate, REMINDER_TERM_DAYS) : null;
}

/** Returns `draft` issued on `issueDate`, with as many days until its due date as before. */
export function redateDraft<Draft extends Pick<Document, 'issueDate' | 'dueDate'>>(
  draft: Draft,
  issueDate: IsoDate,
): Draft {
  const dueDate =
    draft.dueDate && addDaysToDate(issueDate, countDaysBetween(draft.issueDate, draft.dueDate));
  return { ...draft, issueDate, dueDate };
}

/** Returns the fields that `client` determines, each falling back to `profile`. */
export function getClientDefaults(
  draft: Pick<Document, 'type' | 'issueDate'>,
  profile: Profile,
  client: Client | null,
): ClientDefaults {
  return {
    clientId: client?.id ?? null,
    language: client?.language ?? profile.language,
    currency: client?.currency ?? profile.currency,
    taxTreatment: resolveTaxTreatment(profile.taxMode, client?.taxTreatment ?? null),
    dueDate: getDefaultDueDate(draft, client?.paymentTermDays ?? profile.paymentTermDays),
  };
}

/**
 * Returns the fields of `draft` after `client` replaces `previousClient`. Choices made
 * before the first client are kept unless that client has a default of their own. Language,
 * currency and tax treatment chosen for one client are not passed on to another, except for the
 * small-business exemption, which concerns the seller.
 */
export function getFieldsForClient(
  draft: ClientDefaults & Pick<Document, 'type' | 'issueDate'>,
  profile: Profile,
  { client, previousClient }: { client: Client; previousClient: Client | null },
): ClientDefaults {
  const defaults = getClientDefaults(draft, profile, client);
  const hasSameTerm =
    defaults.dueDate === getClientDefaults(draft, profile, previousClient).dueDate;
  const dueDate = hasSameTerm ? draft.dueDate : defaults.dueDate;
  if (draft.clientId !== null) {
    const keepsExemption =
      draft.taxTreatment === 'exempt' &&
      previousClient?.taxTreatment !== 'exempt' &&
      client.taxTreatment === null;
    return {
      ...defaults,
      dueDate,
      taxTreatment: keepsExemption ? 'exempt' : defaults.taxTreatment,
    };
  }
  return {
    clientId: client.id,
    language: client.language ?? draft.language,
    currency: client.currency ?? draft.currency,
    taxTreatment: resolveTaxTreatment(profile.taxMode, client.taxTreatment ?? draft.taxTreatment),
    dueDate,
  };
}

export function buildEmptyDraft(
  { id, type, now }: DraftIdentity,
  profile: Profile,
  client: Client | null,
): Document {
  const issueDate = toLocalDate(now);
  return {
    id,
    type,
    issueDate,
    ...getClientDefaults({ type, issueDate }, profile, client),
    sourceDocumentId: null,
    supplyDate: null,
    supplyEndDate: null,
    clientReference: '',
    notes: '',
    exchangeRate: null,
    lines: [],
    netMinor: 0,
    vatMinor: 0,
    grossMinor: 0,
    reminder: null,
    unparsedInput: null,
    createdAt: now,
    ...UNFINALISED_FIELDS,
  };
}

/** Applies the tax mode and home currency of `profile` to `input`, and recalculates its amounts. */
export function normaliseDraft(input: DraftInput, profile: Profile): Document {
  const draft = {
    ...input,
    ...UNFINALISED_FIELDS,
    taxTreatment: resolveTaxTreatment(profile.taxMode, input.taxTreatment),
    exchangeRate: input.currency === profile.currency ? null : input.exchangeRate,
  };
  return { ...draft, ...calculateTotals(draft.lines, draft) };
}
