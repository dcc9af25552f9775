import { router } from 'expo-router';

import { Banner } from '@/components/banner';

import { OpeningProfitPrompt } from './opening-profit-prompt';
import { getRateEditorHref } from '../routes';

import type { ReserveSummary } from '../repositories/reserve';
import type { ReactNode } from 'react';

/** Asks for one missing input at a time, where the reserve would be too low without it. */
export function ReservePrompt({ summary }: { summary: ReserveSummary }): ReactNode {
  const { currentYear, needsOpeningProfit, needsLocalTaxRate } = summary;
  if (needsOpeningProfit) return <OpeningProfitPrompt year={currentYear} />;
  if (!needsLocalTaxRate) return null;
  return (
    <Banner
      tone="warning"
      title="Do you pay state or city income tax?"
      message="It isn’t in your reserve yet."
      action={{
        label: 'Enter your rate, or 0',
        onPress: () => router.navigate(getRateEditorHref(currentYear.taxYear)),
      }}
    />
  );
}
