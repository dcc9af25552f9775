import { IconTile } from '@/components/icon';
import { RowGroup } from '@/components/row';
import { CatalogItemRow } from '@/features/catalog/components/catalog-item-row';
import { listCatalogItems } from '@/features/catalog/repositories/catalog';
import { useLiveQuery } from '@/providers/use-live-query';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

const SUGGESTION_COUNT = 3;
const MIN_SEARCH_LENGTH = 2;
const MAX_SEARCH_LENGTH = 80;

interface CatalogSuggestionsProps {
  description: string;
  onSelect(item: CatalogItem): void;
}

/** The catalog items that match a free-text line's description. */
export function CatalogSuggestions({ description, onSelect }: CatalogSuggestionsProps): ReactNode {
  const search = description.trim();
  const enabled = search.length >= MIN_SEARCH_LENGTH && search.length <= MAX_SEARCH_LENGTH;
  const { data: page } = useLiveQuery(
    ['catalog-suggestions', search],
    (db) => listCatalogItems(db, search, null, SUGGESTION_COUNT),
    { enabled, keepsPreviousData: true },
  );
  if (!enabled || !page?.rows.length) return null;
  return (
    <RowGroup>
      {page.rows.map((item) => (
        <CatalogItemRow
          key={item.id}
          item={item}
          leading={<IconTile name="pricetag-outline" />}
          onPress={() => onSelect(item)}
        />
      ))}
    </RowGroup>
  );
}
