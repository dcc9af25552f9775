import { z } from 'zod';

import { canReclaimVat, findMatchingVatRate, listPurchaseVatRates } from '@/domain/expenses';
import { expenseCategorySchema, type Expense } from '@/domain/records/expense';
import { paymentMethodSchema } from '@/domain/records/fields';
import {
  createMoneyField,
  formatMoneyField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import {
  createDateField,
  createOptionalField,
  createRequiredTextField,
} from '@/domain/validation/text-fields';

import type { ZodForm } from '@/components/form/use-zod-form';
import type { Profile } from '@/domain/records/profile';

/** Validates the typed one of `total` and `net`, so that an error shows where it was made. */
export function createExpenseFormSchema(format: FieldFormat) {
  const amountField = createMoneyField(format, { sign: 'positive' });
  const baseSchema = z.object({
    vendor: createRequiredTextField('Enter who you paid.'),
    date: createDateField(),
    total: z.string(),
    vatRateE3: z.int().nullable(),
    net: z.string(),
    vat: createOptionalField(createMoneyField(format)).transform((vatMinor) => vatMinor ?? 0),
    category: expenseCategorySchema,
    method: paymentMethodSchema,
  });
  const totalSchema = baseSchema
    .extend({ typedAmount: z.literal('total'), total: amountField })
    .refine(({ total, vat }) => vat <= total, {
      path: ['vat'],
      error: 'VAT can’t be more than the total.',
    });
  const netSchema = baseSchema.extend({
    typedAmount: z.literal('net'),
    net: amountField,
    total: createOptionalField(amountField),
  });

  return z.discriminatedUnion('typedAmount', [totalSchema, netSchema]).transform((values) => ({
    vendor: values.vendor,
    date: values.date,
    netMinor: values.typedAmount === 'total' ? values.total - values.vat : values.net,
    vatMinor: values.vat,
    category: values.category,
    method: values.method,
  }));
}

export type ExpenseFormValues = z.input<ReturnType<typeof createExpenseFormSchema>>;
export type ExpenseFormOutput = z.output<ReturnType<typeof createExpenseFormSchema>>;
export type ExpenseZodForm = ZodForm<ExpenseFormValues, ExpenseFormOutput>;

export function getNewExpenseValues(
  profile: Profile,
  { date, method }: Pick<Expense, 'date' | 'method'>,
): ExpenseFormValues {
  return {
    vendor: '',
    date,
    typedAmount: 'total',
    total: '',
    vatRateE3: canReclaimVat(profile, null) ? profile.defaultVatRateE3 : 0,
    net: '',
    vat: '',
    category: 'other',
    method,
  };
}

export function formatExpenseValues(
  expense: Expense,
  profile: Profile,
  format: FieldFormat,
): ExpenseFormValues {
  return {
    vendor: expense.vendor,
    date: expense.date,
    typedAmount: 'total',
    total: formatMoneyField(expense.netMinor + expense.vatMinor, format),
    vatRateE3: findMatchingVatRate(expense, listPurchaseVatRates(profile)),
    net: formatMoneyField(expense.netMinor, format),
    vat: formatMoneyField(expense.vatMinor, format),
    category: expense.category,
    method: expense.method,
  };
}
