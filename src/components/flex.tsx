import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/metrics';

import type { ReactNode } from 'react';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function VStack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function HStack({
  wraps,
  style,
  ...stackProps
}: StackProps & { wraps?: boolean }): ReactNode {
  return (
    <VStack
      align="center"
      {...stackProps}
      style={[{ flexDirection: 'row', flexWrap: wraps ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
