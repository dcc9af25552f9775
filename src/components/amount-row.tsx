import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { HStack } from './flex';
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

/** A label with its figure. Its accessible name starts with `${label} ${value}`. */
export function AmountRow({
  label,
  value,
  hint,
  variant = 'regular',
  color,
  onPress,
}: AmountRowProps): ReactNode {
  const variantStyle = VARIANT_STYLES[variant];
  const accessibleName = hint ? `${label} ${value}, ${hint}` : `${label} ${value}`;
  const content = (
    <>
      <HStack gap="sm">
        <Text variant={variantStyle.label} color={variantStyle.labelColor} style={styles.label}>
          {label}
        </Text>
        <Text
          isTabular
          variant={variantStyle.value}
          color={color}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </HStack>
      {hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </>
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibleName}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={styles.pressable}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressable: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  label: { flex: 1 },
  value: { maxWidth: '70%' },
});
