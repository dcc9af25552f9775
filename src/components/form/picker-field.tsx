import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Icon, type IconName } from '../icon';
import { useInputFrameStyle } from '../input';
import { ScrollToViewContext } from '../scroll-body';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Field } from './field';

export interface PickerFieldProps {
  /** react-hook-form calls `focus` on the first invalid field. */
  ref?: Ref<{ focus(): void }>;
  label: string;
  hint?: string;
  error?: string;
  placeholder?: string;
  valueText: string | undefined;
  icon?: IconName;
  onPress(): void;
}

/** A field that opens a picker. Its accessible name is `${label}: ${valueText}`. */
export function PickerField({
  ref,
  label,
  hint,
  error,
  placeholder = 'Choose',
  valueText,
  icon = 'chevron-down',
  onPress,
}: PickerFieldProps): ReactNode {
  const frameStyle = useInputFrameStyle({ isInvalid: error !== undefined });
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <Field ref={viewRef} label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${valueText ?? placeholder}`}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        style={[frameStyle, styles.button]}
      >
        <Text
          color={valueText === undefined ? 'muted' : 'text'}
          numberOfLines={2}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { gap: spacing.xs, padding: spacing.md },
  value: { flex: 1 },
});
