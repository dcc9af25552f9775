import { useState, type ReactNode } from 'react';

import { AmountRow } from '@/components/amount-row';
import { Button } from '@/components/button';
import { HStack } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { showToast } from '@/components/toast';
import { NewCatalogItemSheet } from '@/features/catalog/components/new-catalog-item-sheet';
import { useFormatter } from '@/providers/use-formatter';

import type { LineProps } from './line-props';

function SaveToCatalogButton({
  parsedLine: { line, errors },
  settings,
  dispatch,
}: LineProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const hasHomePrice =
    settings.hasPrices && settings.currency === settings.homeCurrency && !errors.unitPrice;
  return (
    <>
      <Button
        label="Save to catalog"
        icon="pricetag-outline"
        isCompact
        variant="neutral"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NewCatalogItemSheet
          defaults={{
            name: line.description,
            unit: line.unit,
            unitPriceE4: hasHomePrice ? line.unitPriceE4 : undefined,
            vatRateE3: errors.vatRate ? undefined : line.vatRateE3,
          }}
          onCreated={(item) => {
            dispatch({ type: 'link_to_item', lineId: line.id, catalogItemId: item.id });
            showToast('Saved to your catalog');
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface LineToolbarProps extends LineProps {
  isFirst: boolean;
  isLast: boolean;
  onRemove(): void;
}

/** The amount and the actions of an expanded line. */
export function LineToolbar({
  isFirst,
  isLast,
  onRemove,
  ...lineProps
}: LineToolbarProps): ReactNode {
  const {
    parsedLine: { line },
    settings,
    dispatch,
  } = lineProps;
  const { formatMoney } = useFormatter();
  const lineId = line.id;
  return (
    <>
      {settings.hasPrices && (
        <AmountRow label="Line amount" value={formatMoney(line.netMinor, settings.currency)} />
      )}
      {line.catalogItemId === null && line.description !== '' && (
        <SaveToCatalogButton {...lineProps} />
      )}
      <HStack justify="space-between">
        <HStack gap="none">
          <IconButton icon="trash-outline" color="danger" label="Remove line" onPress={onRemove} />
          <IconButton
            icon="arrow-up"
            label="Move up"
            isDisabled={isFirst}
            onPress={() => dispatch({ type: 'move', lineId, offset: -1 })}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            isDisabled={isLast}
            onPress={() => dispatch({ type: 'move', lineId, offset: 1 })}
          />
        </HStack>
        <Button
          label="Done"
          icon="checkmark"
          isCompact
          variant="secondary"
          onPress={() => dispatch({ type: 'expand', lineId: null })}
        />
      </HStack>
    </>
  );
}
