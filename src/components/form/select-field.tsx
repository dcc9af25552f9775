import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { PickerSheet } from '../picker-sheet';
import { PickerField } from './picker-field';

import type { Option, OptionValue } from '../option';
import type { ControlledFieldProps } from './field';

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
  options,
  onChange,
  ...fieldProps
}: SelectFieldProps<Values, Output, Value>): ReactNode {
  const {
    field: { ref: registerField, value, onChange: setValue },
    fieldState: { error },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        ref={registerField}
        valueText={options.find((option) => option.value === value)?.label}
        error={error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet<Value>
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={(nextValue) => {
            setValue(nextValue);
            onChange?.(nextValue);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
