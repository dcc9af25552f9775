import { router } from 'expo-router';

import { AmountRow } from '@/components/amount-row';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { QueryView } from '@/components/query-view';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';

import {
  findCashShortfall,
  getCashBalance,
  type CashbookRow,
} from '../repositories/cashbook-queries';

import type { CashShortfall } from '@/domain/cash/shortfall';
import type { ReactNode } from 'react';

function ShortfallBanner({ date, shortfallMinor }: CashShortfall): ReactNode {
  const { formatMoney, formatDate } = useFormatter();
  return (
    <Banner
      tone="danger"
      title={`${formatMoney(shortfallMinor)} short on ${formatDate(date)}`}
      message="Entries from another phone took the balance below zero. Correct one, or record the missing cash."
      action={{
        label: 'Record cash in',
        onPress: () =>
          router.navigate(`/edit-cash-entry?date=${date}&amountMinor=${shortfallMinor}`),
      }}
    />
  );
}

export function CashSummary({ latestRow }: { latestRow: CashbookRow | undefined }): ReactNode {
  const { formatMoney, formatDate } = useFormatter();
  const today = useToday();
  const query = useLiveQuery(['cashSummary', today], async (db) => ({
    balanceMinor: await getCashBalance(db, today),
    shortfall: await findCashShortfall(db),
  }));
  return (
    <QueryView query={query}>
      {({ balanceMinor, shortfall }) => (
        <>
          <Card>
            <AmountRow
              variant="total"
              label="Balance today"
              value={formatMoney(balanceMinor)}
              color={balanceMinor < 0 ? 'danger' : 'text'}
            />
            {latestRow && latestRow.date > today && (
              <AmountRow
                variant="detail"
                label={`On ${formatDate(latestRow.date)}`}
                value={formatMoney(latestRow.balanceAfterMinor)}
              />
            )}
          </Card>
          {shortfall && <ShortfallBanner {...shortfall} />}
        </>
      )}
    </QueryView>
  );
}
