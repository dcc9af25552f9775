import { router } from 'expo-router';

import { AddButton } from '@/components/add-button';
import { List } from '@/components/list';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { Screen } from '@/components/screen';
import { getTaxYearRange } from '@/domain/dates';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { PeriodStepper } from '@/features/taxes/components/period-stepper';
import { getYearDeductions } from '@/features/taxes/repositories/deductions';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveList } from '@/providers/use-live-list';
import { useLiveQuery } from '@/providers/use-live-query';

import { formatDistance } from '../components/distance-labels';
import { TripSummary } from '../components/trip-summary';
import { selectTripYear, useTripYear } from '../hooks/use-trip-year';
import { listTrips } from '../repositories/trips';

import type { Trip } from '@/domain/records/trip';
import type { ReactNode } from 'react';

function openNewTrip(): void {
  router.navigate('/edit-trip');
}

function TripRow({ trip }: { trip: Trip }): ReactNode {
  const formatter = useFormatter();
  return (
    <Row
      title={trip.destination}
      subtitle={[`From ${trip.start}`, trip.purpose, trip.vehicle].filter(Boolean).join(' · ')}
      trailing={
        <RowAmount
          value={formatDistance(trip.distanceE3, trip.distanceUnit, formatter)}
          caption={formatter.formatDate(trip.date)}
        />
      }
      onPress={() => router.navigate(`/edit-trip?tripId=${trip.id}`)}
    />
  );
}

export function TripsScreen(): ReactNode {
  const { taxYearStart } = useProfile();
  const taxYear = useTripYear();
  const range = getTaxYearRange(taxYear, taxYearStart);
  const yearLabel = formatTaxYear(taxYear, taxYearStart);
  const list = useLiveList(['trips', range], (db, cursor) => listTrips(db, range, cursor));
  const deductionsQuery = useLiveQuery(
    ['yearDeductions', taxYear],
    (db) => getYearDeductions(db, taxYear),
    { keepsPreviousData: true },
  );

  return (
    <Screen
      title="Trips"
      isScrollable={false}
      actions={<AddButton label="New" aria-label="New trip" onPress={openNewTrip} />}
      toolbar={
        <PeriodStepper
          unit="year"
          title={yearLabel}
          onPrevious={() => selectTripYear(taxYear - 1)}
          onNext={() => selectTripYear(taxYear + 1)}
        />
      }
    >
      <List
        list={list}
        header={
          <QueryView query={deductionsQuery}>
            {(deductions) => <TripSummary taxYear={taxYear} deductions={deductions} />}
          </QueryView>
        }
        getKey={(trip) => trip.id}
        renderRow={(trip) => <TripRow trip={trip} />}
        empty={{
          icon: 'car-outline',
          title: `No trips in ${yearLabel}`,
          message: 'Log your business journeys to deduct them from your profit.',
          action: { label: 'Log a trip', variant: 'secondary', onPress: openNewTrip },
        }}
      />
    </Screen>
  );
}
