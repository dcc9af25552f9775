import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

import type { ReactNode } from 'react';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  flex?: number;
}

function toViewProps(
  { gap = 'md', align, justify, flex, style, ...viewProps }: StackProps,
  baseStyle?: StyleProp<ViewStyle>,
): ViewProps {
  return {
    ...viewProps,
    style: [
      baseStyle,
      gapStyles[gap],
      align && alignStyles[align],
      justify && justifyStyles[justify],
      flex !== undefined && { flex },
      style,
    ],
  };
}

export function VStack(stackProps: StackProps): ReactNode {
  return <View {...toViewProps(stackProps)} />;
}

export function HStack({ wraps, ...stackProps }: StackProps & { wraps?: boolean }): ReactNode {
  return <View {...toViewProps(stackProps, [styles.row, wraps && styles.wrapping])} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create({
  none: { gap: 0 },
  xs: { gap: spacing.xs },
  sm: { gap: spacing.sm },
  md: { gap: spacing.md },
  lg: { gap: spacing.lg },
  xl: { gap: spacing.xl },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
