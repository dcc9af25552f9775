import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { ProfitAndLossCard, VatReturnCard } from '../components/report-cards';
import { ReserveCard } from '../components/reserve-card';
import { ReservePrompt } from '../components/reserve-prompt';
import { TaxSetupRows } from '../components/tax-setup-rows';
import { getRatesSource, usesRatesOfOtherYear } from '../rates-description';
import { listRecentReturns } from '../repositories/reports';
import { getReserveSummary } from '../repositories/reserve';
import { getRateEditorHref } from '../routes';

import type { ReactNode } from 'react';

export function TaxesScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const query = useLiveQuery(
    ['taxOverview', today],
    async (db) => ({
      summary: await getReserveSummary(db, today),
      returns: await listRecentReturns(db, today),
    }),
    { keepsPreviousData: true },
  );
  return (
    <Screen title="Taxes">
      <QueryView query={query}>
        {({ summary, summary: { currentYear }, returns }) => (
          <>
            <ReserveCard summary={summary} />
            <ReservePrompt summary={summary} />
            {usesRatesOfOtherYear(currentYear.input.settings) && (
              <Banner
                title={getRatesSource(currentYear.input.settings, profile)}
                message="Check whether they still apply this year."
                action={{
                  label: 'Review rates',
                  onPress: () => router.navigate(getRateEditorHref(currentYear.taxYear)),
                }}
              />
            )}
            <ProfitAndLossCard year={currentYear} />
            {returns.map(({ period, vatReturn }) => (
              <VatReturnCard key={period.startDate} period={period} vatReturn={vatReturn} />
            ))}
            <TaxSetupRows year={currentYear} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
