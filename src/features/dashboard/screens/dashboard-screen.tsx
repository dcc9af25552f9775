import { Deferred } from '@/components/deferred';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { SyncNotices } from '@/features/account/components/sync-notices';
import { OverdueInvoices } from '@/features/documents/components/overdue-invoices';
import { ReceivablesCards } from '@/features/documents/components/receivables-cards';
import { ReserveCard } from '@/features/taxes/components/reserve-card';
import { ReservePrompt } from '@/features/taxes/components/reserve-prompt';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';

import { FirstInvoicePrompt } from '../components/first-invoice-prompt';
import { QuickActions } from '../components/quick-actions';
import { YearCard } from '../components/year-card';
import { getDashboard } from '../repositories/dashboard';

import type { ReactNode } from 'react';

export function DashboardScreen(): ReactNode {
  const { name } = useProfile();
  const today = useToday();
  const query = useLiveQuery(
    ['dashboard', today],
    (db) => getDashboard(db, today),
    // Without this, the date changing at midnight would unmount an open payment sheet.
    { keepsPreviousData: true },
  );
  return (
    <Screen title={name}>
      <SyncNotices />
      <QueryView query={query}>
        {({ receivables, reserve, overdueInvoices, hasDocuments }) => (
          <>
            {!hasDocuments && <FirstInvoicePrompt />}
            <ReceivablesCards receivables={receivables} />
            <ReserveCard summary={reserve} />
            <ReservePrompt summary={reserve} />
            <QuickActions />
            <OverdueInvoices invoices={overdueInvoices} />
            <Deferred isInView={overdueInvoices.length === 0}>
              <YearCard year={reserve.currentYear} />
            </Deferred>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
