import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/text';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';

import type { ReactNode } from 'react';

/** Narrower windows have no room for columns of equal width. */
const EQUAL_COLUMNS_MIN_WIDTH = 360;

interface FiguresProps {
  figures: { label: string; amountMinor: number; isResult?: boolean }[];
}

/** Small captioned amounts side by side. They wrap when an amount is too long for its share. */
export function Figures({ figures }: FiguresProps): ReactNode {
  const { formatMoney } = useFormatter();
  const hasEqualColumns = useWindowDimensions().width >= EQUAL_COLUMNS_MIN_WIDTH;
  return (
    <View style={styles.figures}>
      {figures.map(({ label, amountMinor, isResult }) => (
        <View key={label} style={[styles.figure, hasEqualColumns && styles.equalColumn]}>
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text
            isTabular
            variant={isResult ? 'strong' : 'label'}
            color={amountMinor === 0 ? 'muted' : 'text'}
          >
            {formatMoney(amountMinor)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
  equalColumn: { minWidth: '31%' },
});
