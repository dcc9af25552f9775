import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { formatPeriod, getPeriod } from '@/domain/periods';
import { sharePageAsPdf } from '@/features/pdf/repositories/page-pdf';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import { FigureGroup, FigureRow } from '../components/figure-row';
import { PeriodPicker } from '../components/period-picker';
import { ProfitRows } from '../components/profit-rows';
import { SwitchNotice } from '../components/switch-notice';
import { getProfitLabel } from '../labels';
import { buildProfitAndLossPage } from '../profit-and-loss-page';
import { findSwitchDate } from '../repositories/period-notices';
import { getProfitAndLoss } from '../repositories/reports';

export function ProfitAndLossScreen(): ReactNode {
  const runtime = useRuntime();
  const profile = useProfile();
  const formatter = useFormatter();
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('year', today, profile.taxYearStart));
  const query = useLiveQuery(['profitAndLoss', period], (db) => getProfitAndLoss(db, period), {
    keepsPreviousData: true,
  });

  async function sharePdf(): Promise<void> {
    const profitAndLoss = await runtime.store.read((db) => getProfitAndLoss(db, period));
    const switchDate = await runtime.store.read((db) => findSwitchDate(db, period));
    const periodName = formatPeriod(period, profile.taxYearStart, formatter);
    const report = { profile, range: period, periodName, profitAndLoss, switchDate, today };
    await sharePageAsPdf(runtime, buildProfitAndLossPage(report, formatter));
  }

  return (
    <Screen
      title="Profit and loss"
      actions={
        <Button
          isCompact
          variant="secondary"
          icon="share-outline"
          label="PDF"
          aria-label="Share as PDF"
          onPress={sharePdf}
        />
      }
    >
      <PeriodPicker period={period} onChange={setPeriod} yearStart={profile.taxYearStart} />
      <SwitchNotice range={period} />
      <QueryView query={query}>
        {(profitAndLoss) => (
          <FigureGroup footnote="An invoice counts when it is paid, not when it is sent. Tap a line to see its records.">
            <ProfitRows showsCategories range={period} profitAndLoss={profitAndLoss} />
            <FigureRow
              variant="total"
              label={getProfitLabel(profitAndLoss.profitMinor)}
              amountMinor={profitAndLoss.profitMinor}
              color={profitAndLoss.profitMinor < 0 ? 'danger' : 'text'}
            />
          </FigureGroup>
        )}
      </QueryView>
    </Screen>
  );
}
