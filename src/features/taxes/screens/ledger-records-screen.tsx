import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { Row } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveList } from '@/providers/use-live-list';
import { useLiveQuery } from '@/providers/use-live-query';

import { RecordsList } from '../components/records-list';
import { CATEGORY_LABELS } from '../labels';
import { listLedgerRows, sumLedgerRows, type LedgerRow } from '../repositories/ledger-entries';
import { recordsParamsSchema, type RecordsParams } from '../validation/route-params';

import type { LedgerSourceKind } from '@/domain/tax/ledger';
import type { ReactNode } from 'react';

const SOURCE_LABELS: Record<Exclude<LedgerSourceKind, 'expense'>, string> = {
  invoice: 'Invoice',
  cancellation: 'Cancellation of',
  payment: 'Payment for',
  refund: 'Refund for',
  transfer: 'Moved payment for',
  bank_fee: 'Bank fee on',
  bad_debt: 'Bad debt on',
};

function RecordRow({ row, amountMinor }: { row: LedgerRow; amountMinor: number }): ReactNode {
  const { formatDate, formatMoney, formatPercent } = useFormatter();
  const trailing = <RowAmount value={formatMoney(amountMinor)} caption={formatDate(row.date)} />;
  if (row.sourceKind === 'expense') {
    return (
      <Row
        title={row.counterparty || 'Expense'}
        subtitle={CATEGORY_LABELS[row.category]}
        trailing={trailing}
        onPress={() => router.navigate(`/edit-expense?expenseId=${row.groupId}`)}
      />
    );
  }
  const rateText = row.vatRateE3 === 0 ? '' : ` · ${formatPercent(row.vatRateE3)}`;
  return (
    <Row
      title={row.counterparty}
      subtitle={`${SOURCE_LABELS[row.sourceKind]} ${row.invoiceNumber}${rateText}`}
      trailing={trailing}
      onPress={() => router.navigate(`/documents/${row.groupId}`)}
    />
  );
}

function LedgerRecords({ params }: { params: RecordsParams }): ReactNode {
  const list = useLiveList(['ledgerRows', params], (db, cursor) =>
    listLedgerRows(db, params, cursor),
  );
  const { data: totalMinor } = useLiveQuery(['ledgerSum', params], (db) =>
    sumLedgerRows(db, params),
  );
  return (
    <RecordsList
      title={params.title}
      range={params}
      totalMinor={totalMinor}
      list={list}
      getKey={(row) => `${row.sourceId}:${row.vatRateE3}`}
      renderRow={(row) => <RecordRow row={row} amountMinor={row[params.amount]} />}
    />
  );
}

export function LedgerRecordsScreen(): ReactNode {
  const { data: params } = recordsParamsSchema.safeParse(useLocalSearchParams());
  return params ? <LedgerRecords params={params} /> : <Redirect href="/taxes" />;
}
