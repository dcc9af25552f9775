import { z } from 'zod';

import { currencySchema, dateSchema, exchangeRateSchema } from '@/domain/records/fields';

export const currencyPairSchema = z.object({ base: currencySchema, quote: currencySchema });
export type CurrencyPair = z.infer<typeof currencyPairSchema>;

export const datedRateSchema = z.object({
  /** Units of `quote` per unit of `base`. */
  rate: exchangeRateSchema,
  asOf: dateSchema,
});
export type DatedRate = z.infer<typeof datedRateSchema>;
