import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/card';
import { HStack } from '@/components/flex';
import { Icon } from '@/components/icon';
import { StatusPill } from '@/components/status-pill';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { getTaxLabel } from '@/domain/countries';
import { taxKindSchema } from '@/domain/records/tax-payment';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { getTaxKindLabel } from '../labels';
import { getReserveHref } from '../routes';
import { describeSetAside } from '../set-aside-description';
import { Figures } from './figures';

import type { ReserveSummary, YearReserve } from '../repositories/reserve';
import type { ReactNode } from 'react';

function SetAsideSection({ summary }: { summary: ReserveSummary }): ReactNode {
  const { currentYear, setAsideMinor } = summary;
  const { country } = useProfile().address;
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <Touchable
      onPress={() => router.navigate(getReserveHref(currentYear.taxYear))}
      style={[styles.section, { backgroundColor: colors.accentTint }]}
    >
      <HStack gap="xs">
        <Icon name="shield-checkmark" size={16} color="accent" />
        <Text variant="label" color="accent" style={styles.fill}>
          Set aside by today
        </Text>
        <Icon name="chevron-forward" size={16} color="accent" />
      </HStack>
      <Text isTabular variant="display" maxFontSizeMultiplier={1.3}>
        {formatter.formatMoney(setAsideMinor)}
      </Text>
      <Text variant="caption" color="muted">
        {describeSetAside(summary, country, formatter)}
      </Text>
    </Touchable>
  );
}

/** One row for any number of years, which keeps the card short. It opens the oldest. */
function UnpaidYearsSection({ summary }: { summary: ReserveSummary }): ReactNode {
  const { unpaidYears, unpaidMinor } = summary;
  const { formatMoney } = useFormatter();
  const { taxYearStart } = useProfile();
  const oldestYear = unpaidYears.at(-1);
  if (oldestYear === undefined) return null;

  const yearLabel = formatTaxYear(oldestYear.taxYear, taxYearStart);
  return (
    <>
      <Touchable
        onPress={() => router.navigate(getReserveHref(oldestYear.taxYear))}
        style={styles.unpaidYears}
      >
        <Text variant="label" color="warning" style={styles.fill}>
          Unpaid tax {unpaidYears.length === 1 ? 'for' : 'since'} {yearLabel}
        </Text>
        <Text isTabular variant="label" color="warning">
          {formatMoney(unpaidMinor)}
        </Text>
        <Icon name="chevron-forward" size={16} color="warning" />
      </Touchable>
      <Divider />
    </>
  );
}

function TotalSection({ year }: { year: YearReserve }): ReactNode {
  const { formatMoney } = useFormatter();
  const { taxYearStart, address } = useProfile();
  const figures = taxKindSchema.options.map((kind) => ({
    label: getTaxKindLabel(kind, address.country),
    amountMinor: year.liabilities[kind].yearMinor,
  }));
  return (
    <Touchable onPress={() => router.navigate(getReserveHref(year.taxYear))} style={styles.section}>
      <HStack wraps gap="none" justify="space-between">
        <Text variant="label">Reserve total for {formatTaxYear(year.taxYear, taxYearStart)}</Text>
        <Text isTabular variant="strong">
          {formatMoney(year.totalMinor)}
        </Text>
      </HStack>
      <HStack gap="sm" style={styles.explanation}>
        <Text variant="caption" color="muted" style={styles.fill}>
          {year.liabilities.sales.yearMinor > 0
            ? `Full year at this pace, ${getTaxLabel(address.country, 'middle')} so far`
            : 'For a full year at this pace'}
        </Text>
        {year.isEarlyEstimate && <StatusPill label="Early estimate" tone="warning" />}
      </HStack>
      <Figures figures={figures} />
    </Touchable>
  );
}

export function ReserveCard({ summary }: { summary: ReserveSummary }): ReactNode {
  return (
    <Card isFlush aria-label="Tax reserve">
      <SetAsideSection summary={summary} />
      <UnpaidYearsSection summary={summary} />
      <TotalSection year={summary.currentYear} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  explanation: { marginBottom: spacing.sm },
  unpaidYears: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
