import { Chip, ChipRow } from '@/components/chip';
import { HStack, VStack } from '@/components/flex';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

interface ItemChipsProps {
  items: CatalogItem[];
  onPick(item: CatalogItem): void;
}

/** Two rows that scroll sideways together. They fill by column, so the first items are in view. */
export function ItemChips({ items, onPick }: ItemChipsProps): ReactNode {
  if (items.length === 0) return null;
  const chips = items.map((item) => (
    <Chip
      key={item.id}
      icon="add"
      label={item.name}
      aria-label={`Add ${item.name}`}
      onPress={() => onPick(item)}
    />
  ));
  return (
    <ChipRow>
      <VStack gap="none">
        <HStack gap="sm">{chips.filter((_, index) => index % 2 === 0)}</HStack>
        <HStack gap="sm">{chips.filter((_, index) => index % 2 === 1)}</HStack>
      </VStack>
    </ChipRow>
  );
}
