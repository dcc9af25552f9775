import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import type { MonthTotals } from '@/features/taxes/repositories/reports';
import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

export const REVENUE_COLOR: ColorName = 'accent';
export const EXPENSES_COLOR: ColorName = 'switchTrack';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 2;

interface BarProps {
  amountMinor: number;
  maxMinor: number;
  color: ColorName;
}

function Bar({ amountMinor, maxMinor, color }: BarProps): ReactNode {
  const colors = useColors();
  const height = amountMinor > 0 ? (amountMinor / maxMinor) * PLOT_HEIGHT : 0;
  const backgroundColor = colors[amountMinor > 0 ? color : 'border'];
  return <View style={[styles.bar, { height, backgroundColor }]} />;
}

export function MonthlyChart({ months }: { months: MonthTotals[] }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { formatDate, formatMoney } = useFormatter();
  const elapsedMonths = months.filter(({ startDate }) => startDate <= today);
  const maxMinor = Math.max(
    ...months.flatMap((month) => [month.revenueMinor, month.expensesMinor]),
  );
  const description = elapsedMonths
    .map(
      ({ startDate, revenueMinor, expensesMinor }) =>
        `${formatDate(startDate, { month: 'long' })}: ${formatMoney(revenueMinor)} in, ${formatMoney(expensesMinor)} out.`,
    )
    .join(' ');

  return (
    <View accessible role="img" aria-label={`Monthly chart. ${description}`}>
      {maxMinor > 0 && (
        <View style={[styles.scale, { borderColor: colors.border }]}>
          <Text isTabular variant="caption" color="muted" align="right">
            {formatMoney(maxMinor)}
          </Text>
        </View>
      )}
      <View style={styles.months}>
        {months.map((month) => {
          const isCurrent = month === elapsedMonths.at(-1);
          return (
            <View key={month.startDate} style={styles.month}>
              <View style={styles.bars}>
                <Bar amountMinor={month.revenueMinor} maxMinor={maxMinor} color={REVENUE_COLOR} />
                <Bar amountMinor={month.expensesMinor} maxMinor={maxMinor} color={EXPENSES_COLOR} />
              </View>
              <Text
                variant={isCurrent ? 'tag' : 'caption'}
                color={isCurrent ? 'text' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {formatDate(month.startDate, { month: 'narrow' })}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { borderBottomWidth: StyleSheet.hairlineWidth },
  months: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bars: { width: '72%', flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
