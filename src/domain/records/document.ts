import { z } from 'zod';

import { MAX_DOCUMENT_LINES } from '../limits';
import {
  currencySchema,
  dateSchema,
  documentTypeSchema,
  exchangeRateSchema,
  idSchema,
  languageSchema,
  partySchema,
  percentSchema,
  seriesLetterSchema,
  taxTreatmentSchema,
  textSchema,
  timestampSchema,
} from './fields';
import { documentStyleSchema, sellerSchema } from './profile';

/** A line's position is its index in `lines`. */
export const lineSchema = z.object({
  id: idSchema,
  catalogItemId: idSchema.nullable(),
  description: textSchema,
  unit: textSchema,
  quantityE4: z.int(),
  unitPriceE4: z.int(),
  /** On a draft in a foreign currency, the catalog price that `unitPriceE4` is converted from. */
  homePriceE4: z.int().optional(),
  /** The nominal rate. It is charged only under the standard tax treatment. */
  vatRateE3: percentSchema,
  discountE3: percentSchema,
  netMinor: z.int(),
  vatMinor: z.int(),
});
export type Line = z.infer<typeof lineSchema>;

/** Copies of everything outside the document that its PDF prints, taken at finalisation. */
export const snapshotSchema = z.object({
  seller: sellerSchema,
  client: partySchema,
  homeCurrency: currencySchema,
  style: documentStyleSchema,
  /** Empty under the standard tax treatment. */
  taxNote: textSchema,
  /** True when the tax mode of the business, not a choice for this document, made it exempt. */
  isSellerExempt: z.boolean().optional(),
  /** On a replacement invoice, the money that was moved to it when it was issued. */
  prepaidMinor: z.int().nonnegative().optional(),
  source: z
    .object({
      type: documentTypeSchema,
      number: textSchema,
      issueDate: dateSchema,
      dueDate: dateSchema.nullable(),
      grossMinor: z.int(),
    })
    .nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

// Null on a draft, and all set together at finalisation.
const finalisationSchema = z.object({
  finalisedAt: timestampSchema.nullable(),
  number: textSchema.nullable(),
  seriesLetter: seriesLetterSchema.nullable(),
  sequence: z.int().positive().nullable(),
  snapshot: snapshotSchema.nullable(),
});
const FINALISATION_KEYS = finalisationSchema.keyof().options;

export const documentSchema = z
  .object({
    id: idSchema,
    type: documentTypeSchema,
    clientId: idSchema.nullable(),
    /** The document that this one converts, delivers, reminds of, cancels or replaces. */
    sourceDocumentId: idSchema.nullable(),
    /** The deleted draft that a finalised document was issued from. */
    draftId: idSchema.nullable(),
    issueDate: dateSchema,
    /** On an estimate, the last day of its validity. */
    dueDate: dateSchema.nullable(),
    supplyDate: dateSchema.nullable(),
    /** Set when the supply is a period that starts on `supplyDate`. */
    supplyEndDate: dateSchema.nullable(),
    clientReference: textSchema,
    /** On a reminder, its wording. */
    notes: textSchema,
    language: languageSchema,
    currency: currencySchema,
    /** Null in the home currency, and on a draft that has no rate yet. */
    exchangeRate: exchangeRateSchema.nullable(),
    taxTreatment: taxTreatmentSchema,
    lines: z.array(lineSchema).max(MAX_DOCUMENT_LINES),
    netMinor: z.int(),
    vatMinor: z.int(),
    grossMinor: z.int(),
    /** Set on reminders only. They have no lines, and their totals are 0. */
    reminder: z.object({ level: z.int().min(1).max(3), openMinor: z.int() }).nullable(),
    /** A draft's field text that does not parse yet, by form field path. */
    unparsedInput: z.record(textSchema, textSchema).nullable(),
    createdAt: timestampSchema,
    ...finalisationSchema.shape,
  })
  .refine(
    (document) =>
      FINALISATION_KEYS.every((key) => (document[key] === null) === (document.number === null)),
    `${FINALISATION_KEYS.join(', ')} must be all null or all set`,
  )
  .refine(
    (document) => document.finalisedAt === null || document.clientId !== null,
    'clientId must be set when finalisedAt is set',
  )
  .refine(
    ({ snapshot, currency, exchangeRate }) =>
      snapshot === null || snapshot.homeCurrency === currency || exchangeRate !== null,
    'exchangeRate must be set when currency differs from snapshot.homeCurrency',
  );
export type Document = z.infer<typeof documentSchema>;

export type FinalisedDocument = Document & {
  [Key in (typeof FINALISATION_KEYS)[number] | 'clientId']: NonNullable<Document[Key]>;
};

export function isFinalised(document: Document): document is FinalisedDocument {
  return document.finalisedAt !== null;
}
