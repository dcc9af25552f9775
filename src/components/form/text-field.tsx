import { use, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { ProfileContext } from '@/providers/profile-context';

import { Input, type InputProps } from '../input';
import { Field, type ControlledFieldProps } from './field';

export const KEYBOARD_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  phone: { keyboardType: 'phone-pad' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The numeric keypads of iOS have no minus key.
  signed: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
} satisfies Record<string, InputProps>;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends ControlledFieldProps<Values, Output>, Omit<InputProps, 'value' | 'ref'> {
  /** Selects the keyboard and its capitalisation. */
  kind?: keyof typeof KEYBOARD_PROPS;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref: registerInput, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        {...KEYBOARD_PROPS[kind]}
        {...inputProps}
        ref={registerInput}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          markTouched();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}

/** `currency` defaults to the home currency. Pass `kind="signed"` to offer a minus key. */
export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: TextFieldProps<Values, Output> & { currency?: string }): ReactNode {
  const profile = use(ProfileContext);
  return <TextField kind="decimal" suffix={currency ?? profile?.currency} {...fieldProps} />;
}

export function PercentField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField kind="decimal" suffix="%" {...props} />;
}
