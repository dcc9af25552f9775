import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/query-view';
import { getTaxYear } from '@/domain/dates';
import { getTaxSettings } from '@/features/taxes/repositories/tax-settings';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';
import { getRecord } from '@/storage/records';

import { TripForm } from '../components/trip-form';
import { findLatestTrip } from '../repositories/trips';

import type { ReactNode } from 'react';

export function EditTripScreen(): ReactNode {
  const { tripId } = useLocalSearchParams<{ tripId?: string }>();
  const taxYear = getTaxYear(useToday(), useProfile().taxYearStart);
  const query = useSnapshotQuery(['trip', tripId], async (db) => {
    if (tripId) {
      const trip = await getRecord(db, 'trip', tripId);
      return { trip, latestTrip: null, distanceUnit: trip.distanceUnit };
    }
    const { distanceUnit } = (await getTaxSettings(db, taxYear)).rates;
    return { trip: undefined, latestTrip: await findLatestTrip(db), distanceUnit };
  });
  return (
    <QueryView query={query} screenTitle="Trip">
      {(formProps) => <TripForm {...formProps} />}
    </QueryView>
  );
}
