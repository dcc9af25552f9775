import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

const VARIANT_STYLES = {
  detail: { label: 'small', labelColor: 'muted', value: 'small' },
  regular: { label: 'body', labelColor: 'muted', value: 'medium' },
  total: { label: 'strong', labelColor: 'text', value: 'title' },
} as const;

interface AmountRowProps {
  label: string;
  /** Already formatted. */
  value: string;
  hint?: string;
  variant?: keyof typeof VARIANT_STYLES;
  color?: ColorName;
  onPress?(): unknown;
}

/** A label with its figure. Its accessible name is `${label} ${value}`. */
export function AmountRow({
  label,
  value,
  hint,
  variant = 'regular',
  color,
  onPress,
}: AmountRowProps): ReactNode {
  const variantStyle = VARIANT_STYLES[variant];
  const accessibilityProps = { 'aria-label': `${label} ${value}`, accessibilityHint: hint };
  const content = (
    <>
      <View style={styles.label}>
        <Text variant={variantStyle.label} color={variantStyle.labelColor}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Text isTabular variant={variantStyle.value} color={color} align="right" style={styles.value}>
        {value}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible role="group" {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...accessibilityProps} onPress={onPress} style={[styles.row, styles.pressable]}>
      {content}
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  pressable: { minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
