import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { ReserveHeadline, UnpaidYearRows } from '../components/reserve-headline';
import { ReserveSteps } from '../components/reserve-steps';
import { TaxPaymentSheet } from '../components/tax-payment-sheet';
import { TaxYearStepper } from '../components/tax-year-stepper';
import { useCurrentTaxYear, useTaxYearParam } from '../hooks/use-tax-year';
import { getReserveWorking } from '../repositories/reserve';
import { getRateEditorHref } from '../routes';

export function ReserveScreen(): ReactNode {
  const today = useToday();
  const taxYear = useTaxYearParam();
  const currentYear = useCurrentTaxYear();
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const query = useLiveQuery(
    ['reserveWorking', taxYear, today],
    (db) => getReserveWorking(db, taxYear, today),
    { keepsPreviousData: true },
  );
  return (
    <Screen
      title="Tax reserve"
      actions={
        <Button
          isCompact
          variant="text"
          label="Edit rates"
          onPress={() => router.navigate(getRateEditorHref(taxYear))}
        />
      }
      toolbar={
        <TaxYearStepper
          taxYear={taxYear}
          maxYear={currentYear}
          onChange={(year) => router.setParams({ year })}
        />
      }
    >
      <QueryView query={query}>
        {({ year, unpaidYears }) => (
          <>
            <ReserveHeadline year={year} unpaidYears={unpaidYears} />
            <UnpaidYearRows year={year} unpaidYears={unpaidYears} />
            <Button
              variant="secondary"
              label="Record a tax payment"
              onPress={() => setIsPaymentOpen(true)}
            />
            <ReserveSteps year={year} />
          </>
        )}
      </QueryView>
      {isPaymentOpen && (
        <TaxPaymentSheet taxPayment={{ taxYear }} onClose={() => setIsPaymentOpen(false)} />
      )}
    </Screen>
  );
}
