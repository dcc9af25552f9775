import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { sumBy } from '@/domain/decimal';
import { formatDistance } from '@/features/trips/components/distance-labels';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { RecordsList } from '../components/records-list';
import { listHomeOfficeDeductions, listTripDeductions } from '../repositories/deductions';
import { deductionParamsSchema } from '../validation/route-params';

import type { DateRange } from '@/domain/dates';
import type { ReactNode } from 'react';

function TripRecords({ range }: { range: DateRange }): ReactNode {
  const formatter = useFormatter();
  const {
    data: rows,
    error,
    refetch,
  } = useLiveQuery(['tripDeductions', range], async (db) =>
    (await listTripDeductions(db, range)).reverse(),
  );
  return (
    <RecordsList
      title="Trip deduction"
      range={range}
      totalMinor={rows && sumBy(rows, (trip) => trip.deductionMinor)}
      list={{ rows, error, refetch }}
      getKey={(trip) => trip.id}
      renderRow={(trip) => (
        <Row
          title={`${trip.start} → ${trip.destination}`}
          subtitle={formatDistance(trip.distanceE3, trip.distanceUnit, formatter)}
          trailing={
            <RowAmount
              value={formatter.formatMoney(trip.deductionMinor)}
              caption={formatter.formatDate(trip.date)}
            />
          }
          onPress={() => router.navigate(`/edit-trip?tripId=${trip.id}`)}
        />
      )}
    />
  );
}

function HomeOfficeRecords({ range }: { range: DateRange }): ReactNode {
  const { formatDate, formatMoney } = useFormatter();
  const {
    data: rows,
    error,
    refetch,
  } = useLiveQuery(['homeOfficeDeductions', range], async (db) =>
    (await listHomeOfficeDeductions(db, range)).reverse(),
  );
  return (
    <RecordsList
      title="Home-office deduction"
      range={range}
      totalMinor={rows && sumBy(rows, (day) => day.deductionMinor)}
      list={{ rows, error, refetch }}
      getKey={(day) => day.date}
      renderRow={(day) => (
        <Row
          title={formatDate(day.date)}
          subtitle={day.isCapped ? 'Yearly cap reached' : formatDate(day.date, { weekday: 'long' })}
          trailing={<RowAmount value={formatMoney(day.deductionMinor)} />}
        />
      )}
    />
  );
}

export function DeductionRecordsScreen(): ReactNode {
  const { data: params } = deductionParamsSchema.safeParse(useLocalSearchParams());
  if (params === undefined) return <Redirect href="/taxes" />;
  const { kind, ...range } = params;
  return kind === 'trips' ? <TripRecords range={range} /> : <HomeOfficeRecords range={range} />;
}
