import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Text } from './text';

import type { Tone } from '@/theme/colors';
import type { ReactNode } from 'react';

export function StatusPill({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
