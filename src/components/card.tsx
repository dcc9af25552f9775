import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Touchable } from './touchable';

import type { ReactNode } from 'react';

interface CardProps extends AccessibilityProps {
  /** Makes the whole card a button. It must then contain no other control. */
  onPress?(): unknown;
  /** Removes the padding and gap, for rows that reach the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, isFlush, style, ...viewProps }: CardProps): ReactNode {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={onPress} style={cardStyle} />;
  return (
    <View role={viewProps['aria-label'] ? 'group' : undefined} {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.sm },
});
