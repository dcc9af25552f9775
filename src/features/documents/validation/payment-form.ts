import { z } from 'zod';

import { paymentMethodSchema } from '@/domain/records/fields';
import { createMoneyField, type FieldFormat } from '@/domain/validation/number-fields';
import { createDateField } from '@/domain/validation/text-fields';

/** `homeAmount` is read only when the two formats have different currencies. */
export function createPaymentFormSchema(invoiceFormat: FieldFormat, homeFormat: FieldFormat) {
  const isForeign = invoiceFormat.currency !== homeFormat.currency;
  return z.object({
    amount: createMoneyField(invoiceFormat, { sign: 'positive' }),
    homeAmount: isForeign
      ? createMoneyField(homeFormat, { sign: 'positive' })
      : z.string().transform(() => undefined),
    date: createDateField(),
    method: paymentMethodSchema,
  });
}

export const writeOffFormSchema = z.object({
  kind: z.string().pipe(z.enum(['bank_fee', 'bad_debt'], 'Choose a reason.')),
  date: createDateField(),
});
