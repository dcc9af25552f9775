import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useFormatter } from '@/providers/use-formatter';

import type { RecordCounts } from '../repositories/export-records';
import type { ReactNode } from 'react';

const COUNT_LABELS: [keyof RecordCounts, string][] = [
  ['invoices', 'Invoices and corrections'],
  ['payments', 'Payments'],
  ['costs', 'Expenses'],
  ['cashbook', 'Cash entries'],
  ['trips', 'Trips'],
  ['homeOfficeDays', 'Home-office days'],
  ['taxPayments', 'Tax payments'],
];

export function RecordSummary({ counts }: { counts: RecordCounts }): ReactNode {
  const { formatNumber } = useFormatter();
  const nonEmptyLabels = COUNT_LABELS.filter(([key]) => counts[key] > 0);
  return (
    <Section title="In this period">
      <Card>
        {nonEmptyLabels.map(([key, label]) => (
          <AmountRow key={key} label={label} value={formatNumber(counts[key])} variant="detail" />
        ))}
        {nonEmptyLabels.length === 0 && (
          <Text variant="small" color="muted">
            Nothing is recorded in this period. Choose another one above.
          </Text>
        )}
      </Card>
    </Section>
  );
}
