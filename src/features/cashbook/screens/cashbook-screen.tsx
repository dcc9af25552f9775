import { router } from 'expo-router';

import { AddButton } from '@/components/add-button';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveList } from '@/providers/use-live-list';

import { CashMovementRow } from '../components/cash-movement-row';
import { CashSummary } from '../components/cash-summary';
import { listCashbookRows } from '../repositories/cashbook-queries';

import type { ReactNode } from 'react';

function openNewEntry(): void {
  router.navigate('/edit-cash-entry');
}

export function CashbookScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const list = useLiveList(['cashbook'], (db, cursor) =>
    listCashbookRows(db, { direction: 'desc', cursor }),
  );
  return (
    <Screen
      title="Cashbook"
      isScrollable={false}
      actions={<AddButton label="New" aria-label="New cash entry" onPress={openNewEntry} />}
    >
      <List
        list={list}
        header={<CashSummary latestRow={list.rows?.[0]} />}
        getKey={(row) => row.sourceId}
        renderRow={(row) => <CashMovementRow row={row} />}
        sections={{
          getKey: (row) => row.date,
          renderHeader: (row) => <SectionHeading title={formatDate(row.date)} />,
        }}
        empty={{
          icon: 'cash-outline',
          title: 'No cash recorded yet',
          message:
            'Start with the cash you hold now. Cash payments and cash expenses appear here by themselves.',
          action: { label: 'Record cash in', variant: 'secondary', onPress: openNewEntry },
        }}
      />
    </Screen>
  );
}
