import { z } from 'zod';

import {
  currencySchema,
  documentTypeSchema,
  fileIdSchema,
  languageSchema,
  partySchema,
  paymentTermSchema,
  percentSchema,
  seriesLetterSchema,
  textSchema,
} from './fields';

export const PROFILE_ID = 'profile';

/** The business as documents print it. */
export const sellerSchema = partySchema.extend({
  printsTaxId: z.boolean(),
  /** Empty when the account is in the name of the business. */
  accountHolder: textSchema,
  iban: textSchema,
  bic: textSchema,
  paymentDetails: textSchema,
});
export type Seller = z.infer<typeof sellerSchema>;

export const documentStyleSchema = z.object({
  template: z.enum(['letterhead', 'banner', 'compact']),
  accentColor: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  paperSize: z.enum(['a4', 'letter']),
  logoFileId: fileIdSchema.nullable(),
});
export type DocumentStyle = z.infer<typeof documentStyleSchema>;
export type PaperSize = DocumentStyle['paperSize'];

/** The lowest sequence that one number series may issue. */
export const numberStartSchema = z.object({
  type: documentTypeSchema,
  seriesLetter: seriesLetterSchema,
  /** Null for a pattern without {YYYY}. */
  year: z.int().nullable(),
  sequence: z.int().positive(),
});
export type NumberStart = z.infer<typeof numberStartSchema>;

export const profileSchema = sellerSchema.extend({
  id: z.literal(PROFILE_ID),
  /** The home currency. */
  currency: currencySchema,
  /** The default language of documents. */
  language: languageSchema,
  taxMode: z.enum(['exempt', 'regular']),
  defaultVatRateE3: percentSchema,
  exemptionNote: textSchema,
  vatBasis: z.enum(['paid', 'invoiced']),
  vatPeriod: z.enum(['month', 'quarter', 'year']),
  /** First day of the tax year, as `MM-DD`. Days past 28 are excluded, as not all months have them. */
  taxYearStart: z.string().regex(/^(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])$/),
  paymentTermDays: paymentTermSchema,
  numberPattern: textSchema.min(1),
  numberStarts: z.array(numberStartSchema),
  documentStyle: documentStyleSchema,
});
export type Profile = z.infer<typeof profileSchema>;
