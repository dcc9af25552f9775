import { router, type Href } from 'expo-router';

import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { useFormatter } from '@/providers/use-formatter';

import type { CashbookRow } from '../repositories/cashbook-queries';
import type { ReactNode } from 'react';

function getSourceLink(row: CashbookRow): { label: string; href: Href } {
  switch (row.sourceEntity) {
    case 'cashEntry':
      return { label: 'Cash entry', href: `/edit-cash-entry?entryId=${row.sourceId}` };
    case 'expense':
      return { label: 'Expense', href: `/edit-expense?expenseId=${row.sourceId}` };
    case 'payment':
      return { label: `Invoice ${row.invoiceNumber ?? ''}`, href: `/documents/${row.invoiceId}` };
  }
}

/** Opens the record that the movement is derived from. */
export function CashMovementRow({ row }: { row: CashbookRow }): ReactNode {
  const { formatMoney } = useFormatter();
  const { label, href } = getSourceLink(row);
  const isCashIn = row.direction === 'in';
  return (
    <Row
      title={row.description}
      subtitle={label}
      trailing={
        <RowAmount
          value={`${isCashIn ? '+' : '−'}${formatMoney(Math.abs(row.changeMinor))}`}
          color={isCashIn ? 'success' : 'text'}
          caption={`Balance ${formatMoney(row.balanceAfterMinor)}`}
        />
      }
      onPress={() => router.navigate(href)}
    />
  );
}
