import { z } from 'zod';

import { createMoneyField, type FieldFormat } from '@/domain/validation/number-fields';

export function createOpeningProfitSchema(format: FieldFormat) {
  const amountField = createMoneyField(format, {
    sign: 'any',
    requiredMessage: 'Enter an amount, or 0 if there was none.',
  });
  return z.object({ openingProfitMinor: amountField, openingVatMinor: amountField });
}
