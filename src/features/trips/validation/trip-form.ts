import { z } from 'zod';

import { DISTANCE_SCALE } from '@/domain/decimal';
import {
  createDecimalField,
  createIntegerField,
  formatDecimalField,
  formatIntegerField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import {
  createDateField,
  createRequiredTextField,
  createTextField,
} from '@/domain/validation/text-fields';

import type { Trip } from '@/domain/records/trip';

/** Only the fields of the selected `measurement` are validated and saved. */
export function createTripFormSchema(format: FieldFormat) {
  const baseSchema = z.object({
    date: createDateField(),
    start: createRequiredTextField('Enter where the trip started.'),
    destination: createRequiredTextField('Enter where you went.'),
    purpose: createRequiredTextField('Enter the business reason for the trip.'),
    vehicle: createTextField(),
    distance: z.string(),
    odometerStart: z.string(),
    odometerEnd: z.string(),
  });
  const distanceSchema = baseSchema.extend({
    measurement: z.literal('distance'),
    distance: createDecimalField(format, DISTANCE_SCALE, {
      sign: 'any',
      requiredMessage: 'Enter the distance.',
    }).refine((distanceE3) => distanceE3 > 0, 'The distance must be more than 0.'),
  });
  const readingField = createIntegerField(format, { requiredMessage: 'Enter the reading.' });
  const odometerSchema = baseSchema
    .extend({
      measurement: z.literal('odometer'),
      odometerStart: readingField,
      odometerEnd: readingField,
    })
    .refine(({ odometerStart, odometerEnd }) => odometerEnd > odometerStart, {
      path: ['odometerEnd'],
      error: 'The end reading must be higher than the start.',
    });

  return z
    .discriminatedUnion('measurement', [distanceSchema, odometerSchema])
    .transform((values) => {
      const { date, start, destination, purpose, vehicle } = values;
      const details = { date, start, destination, purpose, vehicle };
      if (values.measurement === 'distance') {
        return { ...details, odometerStart: null, odometerEnd: null, distanceE3: values.distance };
      }
      const { odometerStart, odometerEnd } = values;
      const distanceE3 = (odometerEnd - odometerStart) * 10 ** DISTANCE_SCALE;
      return { ...details, odometerStart, odometerEnd, distanceE3 };
    });
}

export type TripFormValues = z.input<ReturnType<typeof createTripFormSchema>>;
export type TripFormOutput = z.output<ReturnType<typeof createTripFormSchema>>;

function getMeasurement(trip: Trip | null) {
  return trip !== null && trip.odometerEnd !== null ? 'odometer' : 'distance';
}

/** A new trip repeats the vehicle and the kind of measurement of `latestTrip`. */
export function getNewTripValues(date: string, latestTrip: Trip | null): TripFormValues {
  return {
    date,
    start: '',
    destination: '',
    purpose: '',
    vehicle: latestTrip?.vehicle ?? '',
    measurement: getMeasurement(latestTrip),
    distance: '',
    odometerStart: '',
    odometerEnd: '',
  };
}

export function formatTripValues(trip: Trip, format: FieldFormat): TripFormValues {
  return {
    date: trip.date,
    start: trip.start,
    destination: trip.destination,
    purpose: trip.purpose,
    vehicle: trip.vehicle,
    measurement: getMeasurement(trip),
    distance: formatDecimalField(trip.distanceE3, format, DISTANCE_SCALE),
    odometerStart: formatIntegerField(trip.odometerStart),
    odometerEnd: formatIntegerField(trip.odometerEnd),
  };
}
