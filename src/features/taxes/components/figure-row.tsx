import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { useFormatter } from '@/providers/use-formatter';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';

import type { ComponentProps, ReactNode } from 'react';

/** The chevron of a pressable row and its gap. Other rows reserve it, so that amounts line up. */
const CHEVRON_WIDTH = 24;

interface FigureRowProps extends Omit<ComponentProps<typeof AmountRow>, 'value'> {
  amountMinor: number;
  /** The screen that explains the figure. */
  href?: Href;
}

/** One line of a report. A total has a rule above it. */
export function FigureRow({ amountMinor, href, onPress, ...rowProps }: FigureRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  const handlePress = href === undefined ? onPress : () => router.navigate(href);
  const isDetail = rowProps.variant === 'detail';
  return (
    <>
      {rowProps.variant === 'total' && <Divider style={styles.rule} />}
      <View
        style={[
          isDetail ? styles.detail : styles.row,
          (rowProps.hint !== undefined || !handlePress) && styles.padded,
          !handlePress && styles.withoutChevron,
        ]}
      >
        <AmountRow
          color={isDetail ? 'muted' : 'text'}
          {...rowProps}
          value={formatMoney(amountMinor)}
          onPress={handlePress}
        />
      </View>
    </>
  );
}

export function FigureGroup({
  children,
  ...sectionProps
}: ComponentProps<typeof Section>): ReactNode {
  return (
    <Section {...sectionProps}>
      <Card isFlush aria-label={sectionProps.title} style={styles.group}>
        {children}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  detail: { paddingLeft: spacing.md },
  padded: { paddingVertical: spacing.xs },
  withoutChevron: { paddingRight: CHEVRON_WIDTH },
  rule: { marginVertical: spacing.xs, marginRight: spacing.sm },
});
