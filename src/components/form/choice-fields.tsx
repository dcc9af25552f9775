import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../card';
import { ChipGroup } from '../chip';
import { OptionRow } from '../picker-sheet';
import { RowGroup } from '../row';
import { SegmentedControl } from '../segmented-control';
import { SwitchRow } from '../switch-row';
import { Field, type ControlledFieldProps } from './field';

import type { ChoiceProps, OptionValue } from '../option';
import type { SelectFieldProps } from './select-field';
import type { ReactNode } from 'react';

type ChoiceControlProps<Value extends OptionValue> = ChoiceProps<Value> & { label: string };

function ChoiceField<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  label,
  hint,
  options,
  onChange,
  renderControl,
}: SelectFieldProps<Values, Output, Value> & {
  renderControl(props: ChoiceControlProps<Value>): ReactNode;
}): ReactNode {
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: Value): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {renderControl({ label, options, value: field.value, onChange: changeValue })}
    </Field>
  );
}

/** For two to four short options. */
export function SegmentedField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: SelectFieldProps<Values, Output, Value>,
): ReactNode {
  return <ChoiceField {...props} renderControl={(choice) => <SegmentedControl {...choice} />} />;
}

export function ChipField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: SelectFieldProps<Values, Output, Value>,
): ReactNode {
  return <ChoiceField {...props} renderControl={(choice) => <ChipGroup wraps {...choice} />} />;
}

/** For options that need their descriptions. */
export function RadioField<Values extends FieldValues, Output, Value extends OptionValue>(
  props: SelectFieldProps<Values, Output, Value>,
): ReactNode {
  return (
    <ChoiceField
      {...props}
      renderControl={({ label, options, value, onChange }) => (
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                option={option}
                isSelected={option.value === value}
                onPress={() => onChange(option.value)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  disabledReason,
}: ControlledFieldProps<Values, Output> & { disabledReason?: string | null }): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Card isFlush>
      <SwitchRow
        title={label}
        subtitle={hint}
        disabledReason={disabledReason}
        value={field.value}
        onChange={field.onChange}
      />
    </Card>
  );
}
