import { z } from 'zod';

import { currencySchema, distanceUnitSchema, percentSchema } from './fields';

export const MAX_BRACKETS = 20;

const amountSchema = z.int().nonnegative();

export const bracketSchema = z.object({
  /** Null on the last bracket. */
  upToMinor: z.int().positive().nullable(),
  rateE3: percentSchema,
  /** When set, the marginal rate changes linearly from `rateE3` to this across the bracket. */
  rateToE3: percentSchema.nullable(),
});
export type Bracket = z.infer<typeof bracketSchema>;

function areBracketsOrdered(brackets: Bracket[]): boolean {
  return brackets.every(({ upToMinor, rateToE3 }, index) =>
    index === brackets.length - 1
      ? upToMinor === null && rateToE3 === null
      : upToMinor !== null && upToMinor > (brackets[index - 1]?.upToMinor ?? 0),
  );
}

const bracketsSchema = z
  .array(bracketSchema)
  .min(1)
  .max(MAX_BRACKETS)
  .refine(
    areBracketsOrdered,
    'upToMinor must increase, and the last bracket must have neither upToMinor nor rateToE3',
  );

/** Germany's solidarity surcharge, which is levied on the income tax. */
const solidaritySchema = z.object({
  rateE3: percentSchema,
  freeTaxMinor: amountSchema,
  /** Caps the surcharge at this share of the tax above `freeTaxMinor`. */
  phaseInRateE3: percentSchema,
});
export type SolidarityRates = z.infer<typeof solidaritySchema>;

/** The United States' self-employment tax, which is levied on a share of the profit. */
const selfEmploymentSchema = z.object({
  earningsShareE3: percentSchema,
  minimumEarningsMinor: amountSchema,
  socialSecurityRateE3: percentSchema,
  wageBaseMinor: amountSchema,
  medicareRateE3: percentSchema,
  additionalRateE3: percentSchema,
  additionalThresholdMinor: amountSchema,
});
export type SelfEmploymentRates = z.infer<typeof selfEmploymentSchema>;

export const taxRatesSchema = z.object({
  /** The tax year that the rates were set for. Other years can borrow them. */
  year: z.int(),
  /** The currency of every amount below. */
  currency: currencySchema,
  incomeBrackets: bracketsSchema,
  /** Whether income tax is rounded down to whole currency units. */
  roundsTaxDown: z.boolean(),
  standardDeductionMinor: amountSchema,
  /** A share of taxable income that is deducted, unless that income exceeds `limitMinor`. */
  businessIncomeDeduction: z.object({ rateE3: percentSchema, limitMinor: amountSchema }).nullable(),
  solidarity: solidaritySchema.nullable(),
  /** The United Kingdom's Class 4 National Insurance, which is levied on the profit. */
  class4Brackets: bracketsSchema.nullable(),
  selfEmployment: selfEmploymentSchema.nullable(),
  /** State and local income tax, as a share of the profit. `rateE3` is null until it is entered. */
  localTax: z.object({ rateE3: percentSchema.nullable() }).nullable(),
  corporateRateE3: percentSchema,
  distanceUnit: distanceUnitSchema,
  /** Home currency per `distanceUnit`. */
  distanceRateE4: amountSchema,
  /** The rate for the part of a year's distance above `aboveDistanceE3`. */
  secondDistanceTier: z
    .object({ aboveDistanceE3: z.int().positive(), rateE4: amountSchema })
    .nullable(),
  homeOfficeDailyRateMinor: amountSchema,
  homeOfficeCapMinor: amountSchema.nullable(),
});
export type TaxRates = z.infer<typeof taxRatesSchema>;

export const legalFormSchema = z.enum(['sole', 'corporation']);
export type LegalForm = z.infer<typeof legalFormSchema>;

export const taxSettingsSchema = z.object({
  /** The calendar year in which the tax year starts. */
  id: z.string().regex(/^\d{4}$/),
  legalForm: legalFormSchema,
  rates: taxRatesSchema,
  hasEditedRates: z.boolean(),
  /** Profit made in this tax year before the first record. Null until the user enters it. */
  openingProfitMinor: z.int().nullable(),
  /** VAT from before the first record that was still unpaid then. Protocol 1 records lack it. */
  openingVatMinor: z.int().default(0),
  /** When true, nothing of this year's tax stays on the reserve card once the year has ended. */
  isSettled: z.boolean(),
});
export type TaxSettings = z.infer<typeof taxSettingsSchema>;
