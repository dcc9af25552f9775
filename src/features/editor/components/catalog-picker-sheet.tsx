import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { VStack } from '@/components/flex';
import { IconTile } from '@/components/icon';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { StatusPill } from '@/components/status-pill';
import { QUANTITY_SCALE, sumBy } from '@/domain/decimal';
import { CatalogList } from '@/features/catalog/components/catalog-list';
import { NewCatalogItemSheet } from '@/features/catalog/components/new-catalog-item-sheet';
import { useFormatter } from '@/providers/use-formatter';

import type { ParsedLine } from '../validation/line-values';
import type { CatalogItem } from '@/domain/records/catalog-item';

const ICON_TILE_WIDTH = 36;

interface CatalogPickerSheetProps {
  parsedLines: ParsedLine[];
  onPick(item: CatalogItem): void;
  onClose(): void;
}

/** Stays open for several picks, and shows the quantity of each item that the document has. */
export function CatalogPickerSheet({
  parsedLines,
  onPick,
  onClose,
}: CatalogPickerSheetProps): ReactNode {
  const { formatNumber } = useFormatter();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  function renderQuantity(item: CatalogItem): ReactNode {
    const itemLines = parsedLines.filter(({ line }) => line.catalogItemId === item.id);
    if (itemLines.length === 0) return <IconTile name="add" size={ICON_TILE_WIDTH} />;
    const quantityE4 = sumBy(itemLines, ({ line }) => line.quantityE4);
    return (
      <VStack align="center" style={{ minWidth: ICON_TILE_WIDTH }}>
        <StatusPill tone="success" label={`${formatNumber(quantityE4, QUANTITY_SCALE)}×`} />
      </VStack>
    );
  }

  return (
    <>
      <Sheet
        title="Catalog"
        isScrollable={false}
        onClose={onClose}
        toolbar={<SearchField label="Search the catalog" onChangeText={setSearch} />}
        footer={
          <Columns>
            <Button
              label="New item"
              icon="add"
              variant="secondary"
              onPress={() => setIsCreating(true)}
            />
            <Button label="Done" onPress={onClose} />
          </Columns>
        }
      >
        <CatalogList search={search} renderLeading={renderQuantity} onSelect={onPick} />
      </Sheet>
      {isCreating && (
        <NewCatalogItemSheet
          defaults={{ name: search }}
          onCreated={onPick}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
