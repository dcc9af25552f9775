import { useState, type ReactNode } from 'react';

import { AmountRow } from '@/components/amount-row';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import { HomeOfficeRateSheet } from './home-office-rate-sheet';

import type { HomeOfficeYear } from '../repositories/home-office-days';

function CapProgress({
  deductionMinor,
  capMinor,
}: {
  deductionMinor: number;
  capMinor: number;
}): ReactNode {
  const { formatMoney } = useFormatter();
  const isReached = deductionMinor >= capMinor;
  return (
    <>
      <ProgressBar
        label="Share of the yearly cap"
        progress={isReached ? 1 : deductionMinor / capMinor}
        tone={isReached ? 'success' : 'accent'}
      />
      <Text variant="caption" color="muted">
        {isReached
          ? `You have reached the cap of ${formatMoney(capMinor)}. More days add nothing.`
          : `${formatMoney(capMinor - deductionMinor)} left of the ${formatMoney(capMinor)} cap`}
      </Text>
    </>
  );
}

export function HomeOfficeSummary({ year }: { year: HomeOfficeYear }): ReactNode {
  const { taxYear, rates, homeOfficeMinor, homeOfficeDayCount } = year;
  const { taxYearStart } = useProfile();
  const { formatMoney, formatNumber } = useFormatter();
  const [isEditingRate, setIsEditingRate] = useState(false);

  return (
    <Section title={`Tax year ${formatTaxYear(taxYear, taxYearStart)}`}>
      <Card>
        <AmountRow variant="total" label="Deduction" value={formatMoney(homeOfficeMinor)} />
        {rates.homeOfficeCapMinor !== null && (
          <CapProgress deductionMinor={homeOfficeMinor} capMinor={rates.homeOfficeCapMinor} />
        )}
        <AmountRow label="Days at home" value={formatNumber(homeOfficeDayCount)} />
        {rates.homeOfficeDailyRateMinor > 0 ? (
          <AmountRow
            label="Rate per day"
            value={formatMoney(rates.homeOfficeDailyRateMinor)}
            onPress={() => setIsEditingRate(true)}
          />
        ) : (
          <Banner
            tone="warning"
            message="These days lower your tax once you set a daily rate."
            action={{ label: 'Set the rate', onPress: () => setIsEditingRate(true) }}
          />
        )}
      </Card>
      {isEditingRate && (
        <HomeOfficeRateSheet
          taxYear={taxYear}
          rates={rates}
          onClose={() => setIsEditingRate(false)}
        />
      )}
    </Section>
  );
}
