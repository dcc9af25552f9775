import { router } from 'expo-router';

import { AddButton } from '@/components/add-button';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section';
import { CATEGORY_LABELS } from '@/features/taxes/labels';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveList } from '@/providers/use-live-list';

import { listExpenses } from '../repositories/expense-queries';

import type { IconName } from '@/components/icon';
import type { ExpenseAmounts } from '@/domain/expenses';
import type { Expense, ExpenseCategory } from '@/domain/records/expense';
import type { ReactNode } from 'react';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  material: 'hammer-outline',
  travel: 'train-outline',
  office: 'briefcase-outline',
  software: 'laptop-outline',
  other: 'pricetag-outline',
};

function openScanner(): void {
  router.navigate('/scan-receipt');
}

function ExpenseTotal({ amounts: { netMinor, vatMinor } }: { amounts: ExpenseAmounts }): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <RowAmount
      value={formatMoney(netMinor + vatMinor)}
      caption={vatMinor === 0 ? undefined : `${formatMoney(netMinor)} net`}
    />
  );
}

function ExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const { formatDate } = useFormatter();
  const details = [
    formatDate(expense.date, { day: 'numeric', month: 'short' }),
    CATEGORY_LABELS[expense.category],
    expense.receiptFileId && 'Receipt',
  ];
  return (
    <Row
      icon={CATEGORY_ICONS[expense.category]}
      title={expense.vendor}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<ExpenseTotal amounts={expense} />}
      onPress={() => router.navigate(`/edit-expense?expenseId=${expense.id}`)}
    />
  );
}

export function ExpensesScreen(): ReactNode {
  const { formatDate } = useFormatter();
  const list = useLiveList(['expenses'], listExpenses);
  return (
    <Screen
      title="Expenses"
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="camera-outline"
            label="Scan receipt"
            color="accent"
            onPress={openScanner}
          />
          <AddButton
            label="New"
            aria-label="New expense"
            onPress={() => router.navigate('/edit-expense')}
          />
        </>
      }
    >
      <List
        list={list}
        getKey={(expense) => expense.id}
        renderRow={(expense) => <ExpenseRow expense={expense} />}
        sections={{
          getKey: ({ month }) => month.startDate,
          renderHeader: ({ month }) => (
            <SectionHeading
              title={formatDate(month.startDate, { month: 'long', year: 'numeric' })}
              trailing={<ExpenseTotal amounts={month} />}
            />
          ),
        }}
        empty={{
          icon: 'receipt-outline',
          title: 'No expenses yet',
          message: 'Every business purchase that you record lowers your profit, and so your tax.',
          action: {
            label: 'Scan your first receipt',
            icon: 'camera-outline',
            variant: 'secondary',
            onPress: openScanner,
          },
        }}
      />
    </Screen>
  );
}
