import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/query-view';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';
import { getRecord } from '@/storage/records';

import { CashEntryForm } from '../components/cash-entry-form';
import { cashEntryPrefillSchema } from '../validation/cash-entry-form';

import type { ReactNode } from 'react';

export function EditCashEntryScreen(): ReactNode {
  const { entryId, ...parameters } = useLocalSearchParams<{ entryId?: string }>();
  const query = useSnapshotQuery(['cashEntry', entryId], async (db) =>
    entryId ? getRecord(db, 'cashEntry', entryId) : null,
  );
  return (
    <QueryView query={query} screenTitle="Cash entry">
      {(entry) => <CashEntryForm entry={entry ?? cashEntryPrefillSchema.parse(parameters)} />}
    </QueryView>
  );
}
