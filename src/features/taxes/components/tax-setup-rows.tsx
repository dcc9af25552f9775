import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Row, RowGroup } from '@/components/row';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import { getRatesSource } from '../rates-description';
import { getRateEditorHref, getTaxPaymentsHref } from '../routes';
import { OpeningProfitSheet } from './opening-profit-sheet';

import type { YearReserve } from '../repositories/reserve';

export function TaxSetupRows({ year }: { year: YearReserve }): ReactNode {
  const profile = useProfile();
  const { formatDate, formatMoney } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { settings } = year.input;
  const startText = formatDate(year.range.startDate, { day: 'numeric', month: 'short' });
  return (
    <>
      <RowGroup footnote="These figures are estimates to help you save. They are not tax advice.">
        <Row
          icon="business-outline"
          title="Tax payments"
          subtitle="What you paid or got back"
          onPress={() => router.navigate(getTaxPaymentsHref(year.taxYear))}
        />
        <Row
          icon="options-outline"
          title="Tax rates"
          subtitle={getRatesSource(settings, profile)}
          onPress={() => router.navigate(getRateEditorHref(year.taxYear))}
        />
        <Row
          icon="enter-outline"
          title="Opening profit"
          subtitle={
            settings.openingProfitMinor
              ? `${formatMoney(settings.openingProfitMinor)} before Billwren`
              : 'If you switched in mid-year'
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <Row
          icon="calendar-outline"
          title="Tax year and returns"
          subtitle={`From ${startText} · ${getTaxLabel(profile.address.country)} due when ${profile.vatBasis}`}
          onPress={() => router.navigate('/taxes/settings')}
        />
      </RowGroup>
      {isSheetOpen && <OpeningProfitSheet year={year} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
