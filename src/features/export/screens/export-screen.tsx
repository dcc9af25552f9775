import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { OptionRow } from '@/components/picker-sheet';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { getPeriod, type Period } from '@/domain/periods';
import { PeriodPicker } from '@/features/taxes/components/period-picker';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { ExportResult } from '../components/export-result';
import { RecordSummary } from '../components/record-summary';
import { TaskProgress } from '../components/task-progress';
import { useExport } from '../hooks/use-export';
import { FORMAT_LABELS, type ExportFormat } from '../repositories/export-plan';
import { countExportRecords } from '../repositories/export-records';
import { getFullPeriod } from '../repositories/full-period';

import type { Option } from '@/components/option';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  {
    value: 'zip',
    label: FORMAT_LABELS.zip,
    description: 'Spreadsheets, invoice PDFs and receipts, for your accountant',
  },
  {
    value: 'csv',
    label: FORMAT_LABELS.csv,
    description: 'One spreadsheet of all records, by date',
  },
];

function ExportForm({ initialPeriod }: { initialPeriod: Period }): ReactNode {
  const { taxYearStart } = useProfile();
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const [format, setFormat] = useState<ExportFormat>('zip');
  const controller = useExport();
  const { progressStore, partStates, startExport, cancelTask } = controller;
  const countsQuery = useLiveQuery(
    ['exportCounts', period.startDate, period.endDate],
    (db) => countExportRecords(db, period),
    { keepsPreviousData: true },
  );
  const isEmpty = countsQuery.data && Object.values(countsQuery.data).every((count) => count === 0);

  const footer =
    progressStore && partStates.length === 0 ? (
      <TaskProgress progressStore={progressStore} onCancel={cancelTask} />
    ) : (
      <Button
        label={`Export ${format.toUpperCase()}`}
        icon="share-outline"
        isDisabled={isEmpty}
        onPress={() => startExport({ format, range: period, today })}
      />
    );

  // A running export is cancelled when its period or format changes, as it would no longer match.
  return (
    <Screen title="Export" footer={footer}>
      <PeriodPicker
        period={period}
        yearStart={taxYearStart}
        onChange={(nextPeriod) => {
          cancelTask();
          setPeriod(nextPeriod);
        }}
      />
      <RowGroup title="Format">
        {FORMAT_OPTIONS.map((option) => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === format}
            onPress={() => {
              cancelTask();
              setFormat(option.value);
            }}
          />
        ))}
      </RowGroup>
      <QueryView query={countsQuery}>{(counts) => <RecordSummary counts={counts} />}</QueryView>
      {partStates.length > 0 && <ExportResult controller={controller} />}
    </Screen>
  );
}

/** Starts with the current tax year or, given the route parameter `period=all`, with every year. */
export function ExportScreen(): ReactNode {
  const { period } = useLocalSearchParams<{ period?: string }>();
  const { taxYearStart } = useProfile();
  const today = useToday();
  const query = useSnapshotQuery(['exportPeriod', period], async (db) =>
    period === 'all' ? getFullPeriod(db, today) : getPeriod('year', today, taxYearStart),
  );
  return (
    <QueryView query={query} screenTitle="Export">
      {(initialPeriod) => <ExportForm initialPeriod={initialPeriod} />}
    </QueryView>
  );
}
