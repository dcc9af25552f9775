import { AmountRow } from '@/components/amount-row';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { useFormatter } from '@/providers/use-formatter';

import { buildHistory } from '../view/history';

import type { DocumentDetail } from '../repositories/document-detail';
import type { ReactNode } from 'react';

export function HistorySection({ detail }: { detail: DocumentDetail }): ReactNode {
  const formatter = useFormatter();
  return (
    <Section title="History">
      <Card aria-label="History">
        {buildHistory(detail, formatter).map(({ key, label, date }) => (
          <AmountRow key={key} variant="detail" label={label} value={formatter.formatDate(date)} />
        ))}
      </Card>
    </Section>
  );
}
