import { createDocumentLocale } from '@/features/pdf/view/document-locale';
import { getPrintedTitle } from '@/features/pdf/view/document-view';

import type { FinalisedDocument } from '@/domain/records/document';
import type { DocumentType, Language } from '@/domain/records/fields';
import type { EmailMessage } from '@/protocol/email';

interface EmailWording {
  greeting: string;
  closing: string;
  formatSubject(title: string, sellerName: string): string;
  /** `sourceNumber` is the invoice that a reminder or cancellation refers to. */
  introductions: Record<DocumentType, (number: string, sourceNumber: string) => string>;
  describeAmountDue(amount: string, date: string): string;
  describeValidity(date: string): string;
}

const WORDINGS: Record<Language, EmailWording> = {
  en: {
    greeting: 'Hello,',
    closing: 'Kind regards,',
    formatSubject: (title, sellerName) => `${title} from ${sellerName}`,
    introductions: {
      invoice: (number) => `Please find invoice ${number} attached.`,
      estimate: (number) => `Please find estimate ${number} attached.`,
      delivery_note: (number) => `Please find delivery note ${number} attached.`,
      reminder: (_number, sourceNumber) =>
        `Please find attached a reminder for invoice ${sourceNumber}.`,
      cancellation: (_number, sourceNumber) =>
        `Please find attached the cancellation of invoice ${sourceNumber}.`,
    },
    describeAmountDue: (amount, date) => `The open amount is ${amount}, due on ${date}.`,
    describeValidity: (date) => `It is valid until ${date}.`,
  },
  de: {
    greeting: 'Guten Tag,',
    closing: 'Mit freundlichen Grüßen',
    formatSubject: (title, sellerName) => `${title} von ${sellerName}`,
    introductions: {
      invoice: (number) => `anbei erhalten Sie die Rechnung ${number}.`,
      estimate: (number) => `anbei erhalten Sie das Angebot ${number}.`,
      delivery_note: (number) => `anbei erhalten Sie den Lieferschein ${number}.`,
      reminder: (_number, sourceNumber) =>
        `anbei erhalten Sie eine Erinnerung an die Rechnung ${sourceNumber}.`,
      cancellation: (_number, sourceNumber) =>
        `anbei erhalten Sie die Stornierung der Rechnung ${sourceNumber}.`,
    },
    describeAmountDue: (amount, date) => `Offen ist ein Betrag von ${amount}, fällig am ${date}.`,
    describeValidity: (date) => `Es ist bis zum ${date} gültig.`,
  },
};

/** Words an e-mail in the document's language. `openMinor` is what is still owed on an invoice. */
export function buildDefaultMessage(
  document: FinalisedDocument,
  openMinor: number,
): Omit<EmailMessage, 'to'> {
  const { type, number, dueDate, snapshot } = document;
  const wording = WORDINGS[document.language];
  const locale = createDocumentLocale(document);
  const dueMinor = document.reminder?.openMinor ?? openMinor;

  const sentences = [wording.introductions[type](number, snapshot.source?.number ?? '')];
  if (dueDate && type === 'estimate') {
    sentences.push(wording.describeValidity(locale.formatDate(dueDate)));
  } else if (dueDate && dueMinor > 0) {
    sentences.push(
      wording.describeAmountDue(locale.formatMoney(dueMinor), locale.formatDate(dueDate)),
    );
  }
  return {
    subject: wording.formatSubject(`${getPrintedTitle(document)} ${number}`, snapshot.seller.name),
    text: `${wording.greeting}\n\n${sentences.join(' ')}\n\n${wording.closing}\n${snapshot.seller.name}`,
  };
}
