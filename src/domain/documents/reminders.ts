import type { Language } from '../records/fields';

export type ReminderLevel = 1 | 2 | 3;

// The wording has no figures, so it stays true when the amount or deadline printed with it changes.
const REMINDER_WORDING: Record<Language, Record<ReminderLevel, string>> = {
  en: {
    1: 'This is a friendly reminder that this invoice is past its due date. Please pay the open amount by the date shown.\n\nIf your payment is already on its way, thank you, and please disregard this reminder.',
    2: 'Despite our earlier reminder, this invoice is still open. Please pay the open amount by the date shown, or let us know if something is holding it up.\n\nIf your payment is already on its way, please disregard this reminder.',
    3: 'This is our final reminder for this invoice. If the open amount has not arrived by the date shown, we will take further steps to collect it, which may add interest and costs.\n\nIf your payment is already on its way, please let us know.',
  },
  de: {
    1: 'Wir möchten Sie freundlich daran erinnern, dass diese Rechnung fällig ist. Bitte zahlen Sie den offenen Betrag bis zum genannten Datum.\n\nSollten Sie bereits gezahlt haben, betrachten Sie dieses Schreiben bitte als gegenstandslos.',
    2: 'Trotz unserer Erinnerung ist diese Rechnung noch offen. Bitte zahlen Sie den offenen Betrag bis zum genannten Datum oder teilen Sie uns mit, was der Zahlung entgegensteht.\n\nSollten Sie bereits gezahlt haben, betrachten Sie dieses Schreiben bitte als gegenstandslos.',
    3: 'Dies ist unsere letzte Mahnung zu dieser Rechnung. Geht der offene Betrag nicht bis zum genannten Datum ein, leiten wir weitere Schritte ein, durch die Zinsen und Kosten entstehen können.\n\nSollten Sie bereits gezahlt haben, geben Sie uns bitte Bescheid.',
  },
};

/** Every reminder after the second is a final one. */
export function getNextReminderLevel(issuedReminderCount: number): ReminderLevel {
  if (issuedReminderCount === 0) return 1;
  return issuedReminderCount === 1 ? 2 : 3;
}

export function getReminderWording(level: ReminderLevel, language: Language): string {
  return REMINDER_WORDING[language][level];
}
