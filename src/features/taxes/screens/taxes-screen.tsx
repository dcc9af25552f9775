import { router } from 'expo-router';

import { Banner } from '@/components/banner';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { getPeriod } from '@/domain/periods';
import { CALENDAR_YEAR_START } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { OpeningProfitPrompt } from '../components/opening-profit-prompt';
import { ProfitAndLossCard, VatReturnCard } from '../components/report-cards';
import { ReserveCard } from '../components/reserve-card';
import { TaxSetupRows } from '../components/tax-setup-rows';
import { getRatesSource, usesRatesOfOtherYear } from '../rates-description';
import { getVatReturn } from '../repositories/reports';
import { getReserveSummary } from '../repositories/reserve';
import { getRateEditorHref } from '../routes';

import type { ReactNode } from 'react';

export function TaxesScreen(): ReactNode {
  const profile = useProfile();
  const today = useToday();
  const vatPeriod = getPeriod(profile.vatPeriod, today, CALENDAR_YEAR_START);
  const query = useLiveQuery(
    ['taxOverview', today, vatPeriod],
    async (db) => ({
      summary: await getReserveSummary(db, today),
      vatReturn: await getVatReturn(db, vatPeriod),
    }),
    { keepsPreviousData: true },
  );
  return (
    <Screen title="Taxes">
      <QueryView query={query}>
        {({ summary, summary: { currentYear }, vatReturn }) => (
          <>
            <ReserveCard summary={summary} />
            {summary.needsOpeningProfit && <OpeningProfitPrompt year={currentYear} />}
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
            <VatReturnCard period={vatPeriod} vatReturn={vatReturn} />
            <TaxSetupRows year={currentYear} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
