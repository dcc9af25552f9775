import { useLocalSearchParams } from 'expo-router';

import { QueryView } from '@/components/query-view';
import { paymentMethodSchema } from '@/domain/records/fields';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';
import { getRecord } from '@/storage/records';

import { ExpenseForm } from '../components/expense-form';

import type { ReactNode } from 'react';

export function EditExpenseScreen(): ReactNode {
  const { expenseId, method } = useLocalSearchParams<{ expenseId?: string; method?: string }>();
  const query = useSnapshotQuery(['expense', expenseId], async (db) =>
    expenseId ? getRecord(db, 'expense', expenseId) : null,
  );
  return (
    <QueryView query={query} screenTitle="Expense">
      {(expense) => (
        <ExpenseForm expense={expense} initialMethod={paymentMethodSchema.safeParse(method).data} />
      )}
    </QueryView>
  );
}
