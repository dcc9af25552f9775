import { toLocalDate, type IsoDate } from '@/domain/dates';
import { buildEmptyDraft } from '@/domain/documents/drafts';
import {
  getNextReminderLevel,
  getReminderWording,
  type ReminderLevel,
} from '@/domain/documents/reminders';
import { getProfile } from '@/storage/records';

import { getFinalisedDocument, getSummaryForAction, listDerivedDocuments } from './document-lookup';

import type { Document } from '@/domain/records/document';
import type { Database } from '@/storage/database';

export interface ReminderTerms {
  level: ReminderLevel;
  openMinor: number;
}

export type ReminderDraft = Document & { reminder: ReminderTerms };

/** Returns the level and amount of the invoice's next reminder. Refuses unless it is overdue. */
export async function getReminderTerms(
  db: Database,
  invoiceId: string,
  today: IsoDate,
): Promise<ReminderTerms> {
  const { openMinor } = await getSummaryForAction({ db, today }, invoiceId, 'remind');
  const derivedDocuments = await listDerivedDocuments(db, invoiceId);
  const issuedReminders = derivedDocuments.filter(
    ({ type, status }) => type === 'reminder' && status !== 'draft',
  );
  return { level: getNextReminderLevel(issuedReminders.length), openMinor };
}

/** Returns an unsaved reminder, whose `notes` hold its wording, to pass to `finaliseDraft`. */
export async function buildReminderDraft(
  db: Database,
  invoiceId: string,
  { id, now }: { id: string; now: number },
): Promise<ReminderDraft> {
  const reminder = await getReminderTerms(db, invoiceId, toLocalDate(now));
  const invoice = await getFinalisedDocument(db, invoiceId);
  return {
    ...buildEmptyDraft({ id, type: 'reminder', now }, await getProfile(db), null),
    sourceDocumentId: invoice.id,
    clientId: invoice.clientId,
    clientReference: invoice.clientReference,
    language: invoice.language,
    currency: invoice.currency,
    exchangeRate: invoice.exchangeRate,
    notes: getReminderWording(reminder.level, invoice.language),
    reminder,
  };
}
