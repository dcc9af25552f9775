import { z } from 'zod';

import { distanceUnitSchema, percentSchema } from './fields';

export const bracketSchema = z.object({
  /** Null on the last bracket. */
  upToMinor: z.int().positive().nullable(),
  rateE3: percentSchema,
  /** When set, the marginal rate rises linearly from `rateE3` to this across the bracket. */
  rateToE3: percentSchema.nullable(),
});
export type Bracket = z.infer<typeof bracketSchema>;

export const taxRatesSchema = z.object({
  incomeBrackets: z.array(bracketSchema).min(1),
  corporateRateE3: percentSchema,
  distanceUnit: distanceUnitSchema,
  /** Home currency per `distanceUnit`. */
  distanceRateE4: z.int().nonnegative(),
  homeOfficeDailyRateMinor: z.int().nonnegative(),
  homeOfficeCapMinor: z.int().nonnegative().nullable(),
});
export type TaxRates = z.infer<typeof taxRatesSchema>;

export const taxSettingsSchema = z.object({
  /** The calendar year in which the tax year starts. */
  id: z.string().regex(/^\d{4}$/),
  legalForm: z.enum(['sole', 'corporation']),
  rates: taxRatesSchema,
  hasEditedRates: z.boolean(),
  /** Profit made in this tax year before the first record. It feeds the reserve only. */
  openingProfitMinor: z.int(),
  isSettled: z.boolean(),
});
export type TaxSettings = z.infer<typeof taxSettingsSchema>;
