import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { PickerSheet } from '../picker-sheet';
import { PickerField, type PickerFieldProps } from './picker-field';

import type { ChoiceProps, Option, OptionValue } from '../option';
import type { ControlledFieldProps } from './field';

type SelectProps<Value extends OptionValue> = ChoiceProps<Value> &
  Omit<PickerFieldProps, 'valueText' | 'onPress'>;

/** `SelectField` for a value that is not in a form. */
export function Select<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export interface SelectFieldProps<
  Values extends FieldValues,
  Output,
  Value extends OptionValue,
> extends ControlledFieldProps<Values, Output> {
  options: readonly Option<Value>[];
  placeholder?: string;
  /** Called after the user has picked a value. */
  onChange?(value: Value): void;
}

export function SelectField<Values extends FieldValues, Output, Value extends OptionValue>({
  control,
  name,
  onChange,
  ...selectProps
}: SelectFieldProps<Values, Output, Value>): ReactNode {
  const {
    field: { ref: registerField, value, onChange: setValue },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Select<Value>
      {...selectProps}
      ref={registerField}
      value={value}
      error={error?.message}
      onChange={(nextValue) => {
        setValue(nextValue);
        onChange?.(nextValue);
      }}
    />
  );
}
