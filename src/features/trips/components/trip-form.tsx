import { useWatch } from 'react-hook-form';

import { Columns } from '@/components/columns';
import { SegmentedField } from '@/components/form/choice-fields';
import { DateField } from '@/components/form/date-field';
import { FormScreen } from '@/components/form/form-screen';
import { TextField } from '@/components/form/text-field';
import { useFieldFormat, useZodForm } from '@/components/form/use-zod-form';
import { showToast } from '@/components/toast';
import { getTaxYear } from '@/domain/dates';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';

import { selectTripYear } from '../hooks/use-trip-year';
import { saveTrip } from '../repositories/trips';
import {
  createTripFormSchema,
  formatTripValues,
  getNewTripValues,
  type TripFormOutput,
} from '../validation/trip-form';

import type { DistanceUnit } from '@/domain/records/fields';
import type { Trip } from '@/domain/records/trip';
import type { ReactNode } from 'react';

const MEASUREMENT_OPTIONS = [
  { value: 'distance', label: 'Distance' },
  { value: 'odometer', label: 'Odometer' },
];

interface TripFormProps {
  /** Undefined for a new trip. */
  trip: Trip | undefined;
  latestTrip: Trip | null;
  distanceUnit: DistanceUnit;
}

export function TripForm({ trip, latestTrip, distanceUnit }: TripFormProps): ReactNode {
  const { store } = useRuntime();
  const { taxYearStart } = useProfile();
  const format = useFieldFormat();
  const today = useToday();
  const form = useZodForm(
    createTripFormSchema(format),
    trip ? formatTripValues(trip, format) : getNewTripValues(today, latestTrip),
  );
  const { control } = form;
  const measurement = useWatch({ control, name: 'measurement' });

  async function submitTrip(fields: TripFormOutput): Promise<void> {
    await store.write((tx) =>
      saveTrip(tx, { ...fields, distanceUnit, id: trip?.id ?? tx.createId() }),
    );
    selectTripYear(getTaxYear(fields.date, taxYearStart));
    showToast('Trip saved');
  }

  /** The error about the order of the readings is shown at the end reading, but depends on both. */
  function revalidateEndReading(): void {
    if (form.getFieldState('odometerEnd').invalid) void form.trigger('odometerEnd');
  }

  return (
    <FormScreen
      title={trip ? 'Edit trip' : 'New trip'}
      form={form}
      onSave={submitTrip}
      deletion={
        trip && {
          label: 'Delete trip',
          title: 'Delete this trip?',
          onDelete: () => store.write((tx) => tx.deleteRecord('trip', trip.id)),
        }
      }
    >
      <DateField control={control} name="date" label="Date" />
      <TextField control={control} name="start" label="Start" kind="name" />
      <TextField control={control} name="destination" label="Destination" kind="name" />
      <TextField
        control={control}
        name="purpose"
        label="Purpose"
        placeholder="Client visit, delivery…"
      />
      <SegmentedField
        control={control}
        name="measurement"
        label="Measure by"
        options={MEASUREMENT_OPTIONS}
      />
      {measurement === 'distance' ? (
        <TextField
          control={control}
          name="distance"
          label="Distance"
          hint="For a round trip, include the way back."
          kind="decimal"
          suffix={distanceUnit}
        />
      ) : (
        <Columns>
          <TextField
            control={control}
            name="odometerStart"
            label="Odometer start"
            kind="integer"
            suffix={distanceUnit}
            onChangeText={revalidateEndReading}
          />
          <TextField
            control={control}
            name="odometerEnd"
            label="Odometer end"
            kind="integer"
            suffix={distanceUnit}
          />
        </Columns>
      )}
      <TextField
        control={control}
        name="vehicle"
        label="Vehicle"
        kind="name"
        placeholder="Optional"
      />
    </FormScreen>
  );
}
