import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { sumBy } from '@/domain/decimal';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { FigureGroup, FigureRow } from './figure-row';
import { updateTaxSettings } from '../repositories/tax-settings';
import { getReserveHref } from '../routes';

import type { YearReserve } from '../repositories/reserve';
import type { ReactNode } from 'react';

const WORDING = {
  current: {
    label: 'Set aside by today',
    explanation: 'Keep this much untouched for the tax on what you have earned so far.',
  },
  ended: {
    label: 'Unpaid tax for',
    explanation: 'It stays on your reserve card until you record paying it or mark it as settled.',
  },
  settled: {
    label: 'Nothing to keep for',
    explanation: 'You marked this year as settled. The estimate below no longer counts.',
  },
};

interface ReserveHeadlineProps {
  year: YearReserve;
  /** The earlier years that count towards the headline. Empty unless `year` is the current one. */
  unpaidYears: YearReserve[];
}

/** Splits the headline by year. It renders nothing when no earlier year is unpaid. */
export function UnpaidYearRows({ year, unpaidYears }: ReserveHeadlineProps): ReactNode {
  const { taxYearStart } = useProfile();
  if (unpaidYears.length === 0) return null;
  return (
    <FigureGroup>
      {unpaidYears.map(({ taxYear, outstandingMinor }) => (
        <FigureRow
          key={taxYear}
          label={`Unpaid tax for ${formatTaxYear(taxYear, taxYearStart)}`}
          amountMinor={outstandingMinor}
          href={getReserveHref(taxYear)}
        />
      ))}
      <FigureRow label="This year" hint="Worked out below" amountMinor={year.outstandingMinor} />
    </FigureGroup>
  );
}

export function ReserveHeadline({ year, unpaidYears }: ReserveHeadlineProps): ReactNode {
  const colors = useColors();
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const { taxYearStart } = useProfile();
  const isSettled = year.hasEnded && year.input.settings.isSettled;
  const unsettledWording = year.hasEnded ? WORDING.ended : WORDING.current;
  const { label, explanation } = isSettled ? WORDING.settled : unsettledWording;
  const totalMinor = sumBy([year, ...unpaidYears], ({ outstandingMinor }) => outstandingMinor);

  function saveSettled(value: boolean): Promise<void> {
    return store.write((tx) => updateTaxSettings(tx, year.taxYear, { isSettled: value }));
  }

  return (
    <Card isFlush>
      <View accessible style={[styles.headline, { backgroundColor: colors.accentTint }]}>
        <Text variant="label" color="accent">
          {year.hasEnded ? `${label} ${formatTaxYear(year.taxYear, taxYearStart)}` : label}
        </Text>
        <Text isTabular variant="display" maxFontSizeMultiplier={1.3}>
          {formatMoney(isSettled ? 0 : totalMinor)}
        </Text>
        <Text variant="small" color="muted">
          {explanation}
        </Text>
      </View>
      {year.hasEnded && (
        <SwitchRow
          title="Mark as settled"
          subtitle="I owe nothing more for this year"
          value={isSettled}
          onChange={saveSettled}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { padding: spacing.lg, gap: spacing.xs },
});
