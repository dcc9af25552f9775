import { List } from '@/components/list';
import { useLiveList } from '@/providers/use-live-list';

import { CatalogItemRow } from './catalog-item-row';
import { listCatalogItems } from '../repositories/catalog';

import type { EmptyStateProps } from '@/components/empty-state';
import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

const NO_MATCHES: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No matching items',
  message: 'Try another spelling, or add a new item.',
};

interface CatalogListProps {
  search: string;
  /** The button of the empty state. */
  emptyAction?: EmptyStateProps['action'];
  renderLeading?(item: CatalogItem): ReactNode;
  onSelect(item: CatalogItem): void;
}

export function CatalogList({
  search,
  emptyAction,
  renderLeading,
  onSelect,
}: CatalogListProps): ReactNode {
  const list = useLiveList(['catalog', search], (db, cursor) =>
    listCatalogItems(db, search, cursor),
  );
  const noItems: EmptyStateProps = {
    icon: 'pricetags-outline',
    title: 'Your catalog is empty',
    message: 'Save what you sell once, then add it to any document with one tap.',
    action: emptyAction,
  };
  return (
    <List
      list={list}
      getKey={(item) => item.id}
      empty={search.trim() === '' ? noItems : NO_MATCHES}
      renderRow={(item) => (
        <CatalogItemRow
          item={item}
          leading={renderLeading?.(item)}
          onPress={() => onSelect(item)}
        />
      )}
    />
  );
}
