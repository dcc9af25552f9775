import { z } from 'zod';

import { HUNDRED_PERCENT_E3 } from '../decimal';
import { MAX_TEXT_LENGTH } from '../limits';

/** NUL and unpaired surrogates, which SQLite truncates at and PostgreSQL's jsonb rejects. */
export const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

export const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Contains NUL or an unpaired surrogate');
export const idSchema = z.string().regex(/^[\w:-]{1,80}$/);
/** The SHA-256 hash of a file's content, in hexadecimal. */
export const fileIdSchema = z.string().regex(/^[0-9a-f]{64}$/);
export const dateSchema = z.iso.date();
/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();
export const percentSchema = z.int().min(0).max(HUNDRED_PERCENT_E3);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const countrySchema = z.string().regex(/^[A-Z]{2}$/);
/** A positive decimal: units of the home currency per unit of the foreign currency. */
export const exchangeRateSchema = z.string().regex(/^(?=.*[1-9])\d{1,11}(\.\d{1,10})?$/);

export const MAX_PAYMENT_TERM_DAYS = 365;
export const paymentTermSchema = z.int().min(0).max(MAX_PAYMENT_TERM_DAYS);

export const languageSchema = z.enum(['en', 'de']);
export type Language = z.infer<typeof languageSchema>;

export const taxTreatmentSchema = z.enum(['standard', 'exempt', 'reverse_charge', 'outside_scope']);
export type TaxTreatment = z.infer<typeof taxTreatmentSchema>;

export const paymentMethodSchema = z.enum(['bank', 'cash', 'card']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const distanceUnitSchema = z.enum(['km', 'mi']);
export type DistanceUnit = z.infer<typeof distanceUnitSchema>;

export const addressSchema = z.object({
  street: textSchema,
  postcode: textSchema,
  city: textSchema,
  country: countrySchema,
});
export type Address = z.infer<typeof addressSchema>;

/** The identity and contact details that a business and a client have in common. */
export const partySchema = z.object({
  name: textSchema.min(1),
  address: addressSchema,
  email: textSchema,
  phone: textSchema,
  taxId: textSchema,
  vatId: textSchema,
});
export type Party = z.infer<typeof partySchema>;

export const documentTypeSchema = z.enum([
  'invoice',
  'estimate',
  'delivery_note',
  'reminder',
  'cancellation',
]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

/** Identifies a phone's number series: empty for an account's first phone, then B, C and so on. */
export const seriesLetterSchema = z.string().regex(/^[A-Z]{0,3}$/);
