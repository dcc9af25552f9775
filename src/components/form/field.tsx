import { StyleSheet, View } from 'react-native';

import { Text } from '../text';

import type { ReactNode, Ref } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

/** The props that every form field takes. */
export interface ControlledFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface FieldProps {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** The label, hint and error around a control. The control carries its own accessible name. */
export function Field({ ref, label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
