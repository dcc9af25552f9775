import { z } from 'zod';

import { DISTANCE_SCALE } from '@/domain/decimal';
import { distanceUnitSchema } from '@/domain/records/fields';
import { legalFormSchema, type Bracket } from '@/domain/records/tax-settings';
import { createDistanceRateField } from '@/domain/validation/distance-rate-field';
import {
  createDecimalField,
  createMoneyField,
  createPercentField,
  formatMoneyField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import { createOptionalField } from '@/domain/validation/text-fields';

function isParsed(value: unknown): value is number {
  return Number.isInteger(value);
}

/** Also runs when some fields did not parse, so that one save shows every error. */
function checkBrackets(brackets: Bracket[], format: FieldFormat, context: z.RefinementCtx) {
  const addIssue = (index: number, field: keyof Bracket, message: string) =>
    context.addIssue({ code: 'custom', path: ['brackets', index, field], message });

  for (const [index, { upToMinor, rateE3, rateToE3 }] of brackets.entries()) {
    const previousMinor = brackets[index - 1]?.upToMinor;
    if (isParsed(upToMinor) && isParsed(previousMinor) && upToMinor <= previousMinor) {
      const previousText = formatMoneyField(previousMinor, format);
      addIssue(index, 'upToMinor', `Enter more than ${previousText}, where bracket ${index} ends.`);
    }
    if (isParsed(rateE3) && isParsed(rateToE3) && rateToE3 < rateE3) {
      addIssue(index, 'rateToE3', 'Enter at least the starting rate, or leave this empty.');
    }
  }
}

/** The form keeps the open-ended top bracket apart, as it has a rate and no limit. */
function createBracketsSchema(format: FieldFormat) {
  const percent = createPercentField(format);
  const bracketSchema = z.object({
    upToMinor: createMoneyField(format, { sign: 'positive' }),
    rateE3: percent,
    rateToE3: createOptionalField(percent),
  });
  return z
    .object({ brackets: z.array(bracketSchema), topRateE3: percent })
    .superRefine(({ brackets }, context) => checkBrackets(brackets, format, context), {
      when: () => true,
    })
    .transform(({ brackets, topRateE3 }): Bracket[] => [
      ...brackets,
      { upToMinor: null, rateE3: topRateE3, rateToE3: null },
    ]);
}

function createDistanceTierSchema(format: FieldFormat) {
  return z
    .object({
      aboveDistanceE3: createOptionalField(
        createDecimalField(format, DISTANCE_SCALE, { sign: 'positive' }),
      ),
      rateE4: createOptionalField(createDistanceRateField(format)),
    })
    .transform(({ aboveDistanceE3, rateE4 }, context) => {
      if (aboveDistanceE3 !== null && rateE4 !== null) return { aboveDistanceE3, rateE4 };
      if (aboveDistanceE3 === null && rateE4 === null) return null;
      context.addIssue({
        code: 'custom',
        path: [rateE4 === null ? 'rateE4' : 'aboveDistanceE3'],
        message: 'Fill in both fields, or neither.',
      });
      return z.NEVER;
    });
}

/** Values that have no field, such as `roundsTaxDown`, pass through the form unchanged. */
export function createTaxRatesSchema(format: FieldFormat) {
  const money = createMoneyField(format);
  const percent = createPercentField(format);
  const bracketsSchema = createBracketsSchema(format);
  return z.object({
    legalForm: legalFormSchema,
    incomeBrackets: bracketsSchema,
    roundsTaxDown: z.boolean(),
    standardDeductionMinor: money,
    businessIncomeDeduction: z.object({ rateE3: percent, limitMinor: money }).nullable(),
    solidarity: z
      .object({ rateE3: percent, freeTaxMinor: money, phaseInRateE3: z.int() })
      .nullable(),
    class4Brackets: bracketsSchema.nullable(),
    selfEmployment: z
      .object({
        socialSecurityRateE3: percent,
        wageBaseMinor: money,
        medicareRateE3: percent,
        additionalRateE3: percent,
        additionalThresholdMinor: money,
        earningsShareE3: z.int(),
        minimumEarningsMinor: z.int(),
      })
      .nullable(),
    localTax: z.object({ rateE3: createOptionalField(percent) }).nullable(),
    corporateRateE3: percent,
    distanceUnit: distanceUnitSchema,
    distanceRateE4: createDistanceRateField(format),
    secondDistanceTier: createDistanceTierSchema(format),
    homeOfficeDailyRateMinor: money,
    homeOfficeCapMinor: createOptionalField(money),
  });
}

export type TaxRatesValues = z.input<ReturnType<typeof createTaxRatesSchema>>;
export type TaxRatesOutput = z.output<ReturnType<typeof createTaxRatesSchema>>;
