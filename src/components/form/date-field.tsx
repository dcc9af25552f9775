import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { Button } from '../button';
import { Columns } from '../columns';
import { MonthCalendar } from '../month-calendar';
import { Sheet } from '../sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

import type { ControlledFieldProps } from './field';
import type { IsoDate } from '@/domain/dates';

interface DateOptions {
  minDate?: IsoDate;
  maxDate?: IsoDate;
  placeholder?: string;
  /** Offers a button that sets the value to null. */
  isClearable?: boolean;
}

interface DatePickerProps extends DateOptions, Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  value: IsoDate | null;
  onChange(date: IsoDate | null): void;
}

/** `DateField` for a value that is not in a form. */
export function DatePicker({
  value,
  onChange,
  minDate,
  maxDate,
  isClearable,
  ...fieldProps
}: DatePickerProps): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const [openMonth, setOpenMonth] = useState<IsoDate | null>(null);
  const isTodayAllowed = today >= (minDate ?? today) && today <= (maxDate ?? today);
  const defaultMonth = isTodayAllowed ? today : (minDate ?? maxDate ?? today);

  function selectDate(date: IsoDate | null): void {
    onChange(date);
    setOpenMonth(null);
  }

  return (
    <>
      <PickerField
        icon="calendar-outline"
        {...fieldProps}
        valueText={value ? formatDate(value) : undefined}
        onPress={() => setOpenMonth(value || defaultMonth)}
      />
      {openMonth !== null && (
        <Sheet title={fieldProps.label} onClose={() => setOpenMonth(null)}>
          <MonthCalendar
            month={openMonth}
            onMonthChange={setOpenMonth}
            selectedDates={value ? [value] : []}
            minDate={minDate}
            maxDate={maxDate}
            onDayPress={selectDate}
          />
          <Columns>
            {isClearable && (
              <Button label="No date" variant="neutral" onPress={() => selectDate(null)} />
            )}
            {isTodayAllowed && (
              <Button label="Today" variant="secondary" onPress={() => selectDate(today)} />
            )}
          </Columns>
        </Sheet>
      )}
    </>
  );
}

interface DateFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, DateOptions {
  /** Called after the user has picked or cleared the date. */
  onChange?(date: IsoDate | null): void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...pickerProps
}: DateFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref: registerField, value, onChange: setValue },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DatePicker
      {...pickerProps}
      ref={registerField}
      value={value}
      error={error?.message}
      onChange={(date) => {
        setValue(date);
        onChange?.(date);
      }}
    />
  );
}
