import { router, type Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { HStack } from '@/components/flex';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { listMonthTotals } from '@/features/taxes/repositories/reports';
import { getExpensesHref, getRevenueHref } from '@/features/taxes/routes';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { EXPENSES_COLOR, MonthlyChart, REVENUE_COLOR } from './monthly-chart';

import type { YearReserve } from '@/features/taxes/repositories/reserve';
import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

interface SeriesTotalProps {
  label: string;
  amountMinor: number;
  color: ColorName;
  href: Href;
}

/** The total of one series of the chart, which is also its legend. */
function SeriesTotal({ label, amountMinor, color, href }: SeriesTotalProps): ReactNode {
  const colors = useColors();
  const amountText = useFormatter().formatMoney(amountMinor);
  return (
    <Touchable
      aria-label={`${label} ${amountText}`}
      onPress={() => router.navigate(href)}
      style={styles.seriesTotal}
    >
      <HStack gap="xs">
        <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
        <Text variant="small" color="muted">
          {label}
        </Text>
      </HStack>
      <Text isTabular variant="title">
        {amountText}
      </Text>
    </Touchable>
  );
}

export function YearCard({ year }: { year: YearReserve }): ReactNode {
  const { formatMoney } = useFormatter();
  const { taxYearStart } = useProfile();
  const today = useToday();
  const monthsQuery = useLiveQuery(
    ['month-totals', today, taxYearStart],
    (db) => listMonthTotals(db, today, taxYearStart),
    { keepsPreviousData: true },
  );
  const { revenueMinor, expensesMinor, profitMinor, tripsMinor, homeOfficeMinor } =
    year.profitAndLoss;
  const deductionsMinor = tripsMinor + homeOfficeMinor;
  return (
    <Section title={`${formatTaxYear(year.taxYear, taxYearStart)} so far`}>
      <Card>
        <HStack wraps gap="sm">
          <SeriesTotal
            label="Revenue"
            amountMinor={revenueMinor}
            color={REVENUE_COLOR}
            href={getRevenueHref(year.range)}
          />
          <SeriesTotal
            label="Expenses"
            amountMinor={expensesMinor}
            color={EXPENSES_COLOR}
            href={getExpensesHref(year.range)}
          />
        </HStack>
        <QueryView query={monthsQuery}>{(months) => <MonthlyChart months={months} />}</QueryView>
        <Divider />
        <AmountRow
          variant="total"
          label="Profit"
          hint={
            deductionsMinor > 0
              ? `After ${formatMoney(deductionsMinor)} for trips and home office`
              : undefined
          }
          value={formatMoney(profitMinor)}
          color={profitMinor < 0 ? 'danger' : 'text'}
          onPress={() => router.navigate('/taxes/profit-and-loss')}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  seriesTotal: { flexGrow: 1, minWidth: '45%' },
  swatch: { width: 8, height: 8, borderRadius: radius.pill },
});
