import { z } from 'zod';

import { negateAmount } from '@/domain/decimal';
import { taxKindSchema } from '@/domain/records/tax-payment';
import { createMoneyField, type FieldFormat } from '@/domain/validation/number-fields';
import { createDateField } from '@/domain/validation/text-fields';

import type { TaxPaymentInput } from '../repositories/tax-payments';

export function createTaxPaymentSchema(format: FieldFormat) {
  return z
    .object({
      direction: z.enum(['payment', 'refund']),
      kind: taxKindSchema.nullable().pipe(z.enum(taxKindSchema.options, 'Choose a tax.')),
      amount: createMoneyField(format, { sign: 'positive' }),
      taxYear: z.int(),
      date: createDateField(),
    })
    .transform(({ direction, amount, ...fields }): TaxPaymentInput => ({
      ...fields,
      amountMinor: direction === 'refund' ? negateAmount(amount) : amount,
    }));
}
