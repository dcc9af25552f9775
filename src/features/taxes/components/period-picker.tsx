import { Columns } from '@/components/columns';
import { VStack } from '@/components/flex';
import { DatePicker } from '@/components/form/date-field';
import { SegmentedControl } from '@/components/segmented-control';
import {
  formatDateRange,
  formatPeriod,
  getAdjacentPeriod,
  getPeriod,
  type Period,
} from '@/domain/periods';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { PeriodStepper } from './period-stepper';

import type { Option } from '@/components/option';
import type { IsoDate } from '@/domain/dates';
import type { ReactNode } from 'react';

const UNIT_OPTIONS: Option<Period['unit']>[] = [
  { value: 'year', label: 'Year' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'month', label: 'Month' },
  { value: 'custom', label: 'Dates' },
];

interface PeriodPickerProps {
  period: Period;
  onChange(period: Period): void;
  /** The `MM-DD` from which years, quarters and months are counted. */
  yearStart: string;
}

/** A date that passes the other end of the range moves that end with it. */
function DateRangeFields({ period, onChange }: Omit<PeriodPickerProps, 'yearStart'>): ReactNode {
  const { unit, startDate, endDate } = period;

  function changeStartDate(date: IsoDate | null): void {
    if (date) onChange({ unit, startDate: date, endDate: date > endDate ? date : endDate });
  }

  function changeEndDate(date: IsoDate | null): void {
    if (date) onChange({ unit, startDate: date < startDate ? date : startDate, endDate: date });
  }

  return (
    <Columns minWidth={150}>
      <DatePicker label="From" value={startDate} onChange={changeStartDate} />
      <DatePicker label="To" value={endDate} onChange={changeEndDate} />
    </Columns>
  );
}

export function PeriodPicker({ period, onChange, yearStart }: PeriodPickerProps): ReactNode {
  const today = useToday();
  const formatter = useFormatter();
  const { unit, startDate, endDate } = period;
  const title = formatPeriod(period, yearStart, formatter);
  const rangeText = formatDateRange(period, formatter);

  function changeUnit(nextUnit: Period['unit']): void {
    const anchorDate = startDate <= today && today <= endDate ? today : endDate;
    onChange(
      nextUnit === 'custom'
        ? { ...period, unit: nextUnit }
        : getPeriod(nextUnit, anchorDate, yearStart),
    );
  }

  return (
    <VStack gap="sm">
      <SegmentedControl label="Period" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      {unit === 'custom' ? (
        <DateRangeFields period={period} onChange={onChange} />
      ) : (
        <PeriodStepper
          unit={unit}
          title={title}
          subtitle={rangeText === title ? undefined : rangeText}
          onPrevious={() => onChange(getAdjacentPeriod({ ...period, unit }, 'previous', yearStart))}
          onNext={() => onChange(getAdjacentPeriod({ ...period, unit }, 'next', yearStart))}
        />
      )}
    </VStack>
  );
}
