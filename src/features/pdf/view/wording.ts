import { getCountry, getTaxLabel } from '@/domain/countries';

import type { DocumentType, Language } from '@/domain/records/fields';

const ENGLISH = {
  titles: {
    invoice: 'Invoice',
    estimate: 'Estimate',
    delivery_note: 'Delivery note',
    reminder: 'Payment reminder',
    cancellation: 'Cancellation',
  } satisfies Record<DocumentType, string>,
  secondReminder: 'Second reminder',
  finalReminder: 'Final reminder',
  draft: 'Draft',
  clientPlaceholder: 'Your client',
  linePlaceholder: 'Your product or service',
  recipientLabels: {
    invoice: 'Billed to',
    estimate: 'Prepared for',
    delivery_note: 'Delivered to',
    reminder: 'To',
    cancellation: 'Issued to',
  } satisfies Record<DocumentType, string>,

  taxId: 'Tax ID',
  vatId: 'VAT ID',

  date: 'Date',
  invoiceDate: 'Invoice date',
  dueDate: 'Due date',
  validUntil: 'Valid until',
  payBy: 'Pay by',
  supplyDate: 'Supply date',
  supplyPeriod: 'Supply period',
  deliveryDate: 'Delivery date',
  deliveryPeriod: 'Delivery period',
  clientReference: 'Your reference',
  replacesInvoice: 'Replaces invoice',

  position: 'No.',
  description: 'Description',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  discount: 'Discount',
  amount: 'Amount',

  subtotal: 'Subtotal',
  total: 'Total',
  invoiceTotal: 'Invoice total',
  settledAmount: 'Already settled',
  openAmount: 'Amount outstanding',
  exchangeRate: 'Exchange rate',

  notes: 'Notes',
  payment: 'How to pay',
  accountHolder: 'Account holder',
  paymentReference: 'Reference',
  scanToPay: 'Scan with your banking app',
  receiptConfirmation: 'Received in full and in good condition',
  signatureFields: ['Date', 'Name', 'Signature'],

  getTaxName: (sellerCountry: string): string => getTaxLabel(sellerCountry),
  describeTaxBase: (tax: string, net: string): string => `${tax} on ${net}`,
  describeDueDate: (date: string): string => `Due ${date}`,
  describeValidity: (date: string): string => `Valid until ${date}`,
  describeCancellation: (number: string, date: string): string =>
    `This cancels invoice ${number} of ${date} in full.`,
  requestPayment: (amount: string, date: string | null): string =>
    date ? `Please pay ${amount} by ${date}.` : `Please pay ${amount}.`,
};

/** The fixed text of a document in one language. */
export type Wording = typeof ENGLISH;

const GERMAN: Wording = {
  titles: {
    invoice: 'Rechnung',
    estimate: 'Angebot',
    delivery_note: 'Lieferschein',
    reminder: 'Zahlungserinnerung',
    cancellation: 'Stornorechnung',
  },
  secondReminder: 'Zweite Mahnung',
  finalReminder: 'Letzte Mahnung',
  draft: 'Entwurf',
  clientPlaceholder: 'Ihr Kunde',
  linePlaceholder: 'Ihr Produkt oder Ihre Leistung',
  recipientLabels: {
    invoice: 'Rechnung an',
    estimate: 'Angebot für',
    delivery_note: 'Lieferung an',
    reminder: 'An',
    cancellation: 'An',
  },

  taxId: 'Steuernummer',
  vatId: 'USt-IdNr.',

  date: 'Datum',
  invoiceDate: 'Rechnungsdatum',
  dueDate: 'Fällig am',
  validUntil: 'Gültig bis',
  payBy: 'Zahlbar bis',
  supplyDate: 'Leistungsdatum',
  supplyPeriod: 'Leistungszeitraum',
  deliveryDate: 'Lieferdatum',
  deliveryPeriod: 'Lieferzeitraum',
  clientReference: 'Ihr Zeichen',
  replacesInvoice: 'Ersetzt Rechnung',

  position: 'Pos.',
  description: 'Beschreibung',
  quantity: 'Menge',
  unitPrice: 'Einzelpreis',
  discount: 'Rabatt',
  amount: 'Betrag',

  subtotal: 'Summe netto',
  total: 'Gesamtbetrag',
  invoiceTotal: 'Rechnungsbetrag',
  settledAmount: 'Bereits ausgeglichen',
  openAmount: 'Offener Betrag',
  exchangeRate: 'Umrechnungskurs',

  notes: 'Hinweise',
  payment: 'Zahlung',
  accountHolder: 'Empfänger',
  paymentReference: 'Verwendungszweck',
  scanToPay: 'Mit der Banking-App scannen',
  receiptConfirmation: 'Vollständig und in einwandfreiem Zustand erhalten',
  signatureFields: ['Datum', 'Name', 'Unterschrift'],

  getTaxName(sellerCountry) {
    if (getCountry(sellerCountry).taxName === 'sales_tax') return 'Verkaufssteuer';
    return ['CH', 'LI'].includes(sellerCountry) ? 'MWST' : 'USt.';
  },
  describeTaxBase: (tax, net) => `${tax} auf ${net}`,
  describeDueDate: (date) => `Fällig am ${date}`,
  describeValidity: (date) => `Gültig bis ${date}`,
  describeCancellation: (number, date) =>
    `Die Rechnung ${number} vom ${date} wird hiermit vollständig storniert.`,
  requestPayment: (amount, date) =>
    date ? `Bitte zahlen Sie ${amount} bis zum ${date}.` : `Bitte zahlen Sie ${amount}.`,
};

export const WORDINGS: Record<Language, Wording> = { en: ENGLISH, de: GERMAN };
