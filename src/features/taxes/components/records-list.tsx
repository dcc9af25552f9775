import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { formatDateRange } from '@/domain/periods';
import { useFormatter } from '@/providers/use-formatter';

import type { DateRange } from '@/domain/dates';
import type { ComponentProps, ReactNode } from 'react';

interface RecordsListProps<Row> extends Pick<
  ComponentProps<typeof List<Row>>,
  'list' | 'getKey' | 'renderRow'
> {
  title: string;
  range: DateRange;
  /** Undefined while it loads. */
  totalMinor: number | undefined;
}

/** A screen that lists the records behind one figure, under their total. */
export function RecordsList<Row>({
  title,
  range,
  totalMinor,
  ...listProps
}: RecordsListProps<Row>): ReactNode {
  const formatter = useFormatter();
  return (
    <Screen title={title} subtitle={formatDateRange(range, formatter)} isScrollable={false}>
      <List
        {...listProps}
        header={
          totalMinor !== undefined && (
            <Card>
              <AmountRow variant="total" label="Total" value={formatter.formatMoney(totalMinor)} />
            </Card>
          )
        }
        empty={{
          icon: 'file-tray-outline',
          title: 'No records',
          message: 'Nothing in these dates counts towards this figure.',
        }}
      />
    </Screen>
  );
}
