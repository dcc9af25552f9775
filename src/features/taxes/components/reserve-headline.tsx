import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useFormatter } from '@/providers/use-formatter';
import { spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { updateTaxSettings } from '../repositories/tax-settings';

import type { YearReserve } from '../repositories/reserve';
import type { ReactNode } from 'react';

const WORDING = {
  current: {
    label: 'Set aside by today for',
    explanation: 'Keep this much untouched, and the tax on what you have earned so far is covered.',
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

export function ReserveHeadline({ year }: { year: YearReserve }): ReactNode {
  const colors = useColors();
  const { store } = useRuntime();
  const { formatMoney } = useFormatter();
  const { taxYearStart } = useProfile();
  const isSettled = year.hasEnded && year.input.settings.isSettled;
  const unsettledWording = year.hasEnded ? WORDING.ended : WORDING.current;
  const { label, explanation } = isSettled ? WORDING.settled : unsettledWording;

  function saveSettled(value: boolean): Promise<void> {
    return store.write((tx) => updateTaxSettings(tx, year.taxYear, { isSettled: value }));
  }

  return (
    <Card isFlush>
      <View accessible style={[styles.headline, { backgroundColor: colors.accentTint }]}>
        <Text variant="label" color="accent">
          {label} {formatTaxYear(year.taxYear, taxYearStart)}
        </Text>
        <Text isTabular variant="display" maxFontSizeMultiplier={1.3}>
          {formatMoney(isSettled ? 0 : year.outstandingMinor)}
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
