import { z } from 'zod';

import { profileSchema } from '@/domain/records/profile';
import { createIntegerField, type FieldFormat } from '@/domain/validation/number-fields';

import type { TaxCalendar } from '../repositories/tax-calendar';

/** The last day that every month has. */
const MAX_START_DAY = 28;

export function createTaxCalendarSchema(format: FieldFormat) {
  return profileSchema
    .pick({ vatBasis: true, vatPeriod: true })
    .extend({
      /** `MM` */
      startMonth: z.string(),
      startDay: createIntegerField(format, {
        sign: 'positive',
        max: MAX_START_DAY,
        requiredMessage: 'Enter a day.',
      }),
    })
    .transform(({ startMonth, startDay, ...vatSettings }): TaxCalendar => ({
      ...vatSettings,
      taxYearStart: `${startMonth}-${String(startDay).padStart(2, '0')}`,
    }));
}
