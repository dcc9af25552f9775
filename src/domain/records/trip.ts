import { z } from 'zod';

import { dateSchema, distanceUnitSchema, idSchema, textSchema, timestampSchema } from './fields';

export const tripSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    start: textSchema,
    destination: textSchema,
    purpose: textSchema,
    vehicle: textSchema,
    odometerStart: z.int().nonnegative().nullable(),
    odometerEnd: z.int().nonnegative().nullable(),
    distanceE3: z.int().positive(),
    distanceUnit: distanceUnitSchema,
    createdAt: timestampSchema,
  })
  .refine(
    ({ odometerStart, odometerEnd }) => (odometerEnd ?? 0) >= (odometerStart ?? 0),
    'odometerEnd must be at least odometerStart',
  );
export type Trip = z.infer<typeof tripSchema>;
