import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { useLiveQuery } from '@/providers/use-live-query';

import { AttentionCard } from './attention-card';
import { listAttentionItems } from '../repositories/attention-items';

import type { ReactNode } from 'react';

const MAX_VISIBLE_ITEMS = 10;

export function AttentionSection(): ReactNode {
  const query = useLiveQuery(['attention-items'], listAttentionItems);
  if (query.isPending) return null;
  return (
    <QueryView query={query}>
      {(items) =>
        items.length > 0 && (
          <Section
            title="Needs attention"
            footnote={
              items.length > MAX_VISIBLE_ITEMS
                ? `${items.length - MAX_VISIBLE_ITEMS} more will show as you deal with these.`
                : undefined
            }
          >
            {items.slice(0, MAX_VISIBLE_ITEMS).map((item) => (
              <AttentionCard key={item.key} item={item} />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}
