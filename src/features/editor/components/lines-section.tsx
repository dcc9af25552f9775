import { useDeferredValue, useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { HStack } from '@/components/flex';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { MAX_DOCUMENT_LINES } from '@/domain/limits';
import { useProfile } from '@/providers/profile-context';
import { useRuntime } from '@/providers/runtime-context';

import { CatalogPickerSheet } from './catalog-picker-sheet';
import { ItemChips } from './item-chips';
import { LineCard } from './line-card';
import { ScrollTarget } from './scroll-target';
import { toLineValues } from '../validation/line-values';

import type { LinesControl } from '../hooks/use-draft-form';
import type { LinesRefusal } from '../hooks/use-finalisation-check';
import type { LinesAction } from '../state/lines-reducer';
import type { CatalogItem } from '@/domain/records/catalog-item';

/** More than a screen holds. Further lines mount after the first frame. */
const INITIAL_LINE_COUNT = 15;

interface LinesSectionProps {
  lines: LinesControl;
  mostUsedItems: CatalogItem[];
  refusal: LinesRefusal | null;
}

export function LinesSection({ lines, mostUsedItems, refusal }: LinesSectionProps): ReactNode {
  const { parsedLines, expandedLineId, removal, unconvertedCurrency, settings, dispatch } = lines;
  const { createId } = useRuntime().cryptography;
  const { defaultVatRateE3 } = useProfile();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mountedLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  const isFull = parsedLines.length >= MAX_DOCUMENT_LINES;

  function addLine(action: LinesAction): void {
    if (isFull)
      showToast(`A document can have at most ${MAX_DOCUMENT_LINES} lines.`, { tone: 'danger' });
    else dispatch(action);
  }

  function addItem(item: CatalogItem): void {
    addLine({ type: 'add_item', lineId: createId(), item, format: settings });
  }

  function addBlankLine(): void {
    addLine({
      type: 'add_blank',
      line: toLineValues({ id: createId(), vatRateE3: defaultVatRateE3 }, settings),
    });
  }

  return (
    <Section title="Items">
      {refusal?.message && refusal.lineValues === lines.lineValues ? (
        <ScrollTarget request={refusal}>
          <Banner tone="danger" message={refusal.message} />
        </ScrollTarget>
      ) : null}
      {settings.hasPrices && unconvertedCurrency !== undefined && (
        <Banner
          tone="warning"
          title="Check the prices"
          message={`The currency is now ${settings.currency}. Prices typed or copied in ${unconvertedCurrency} were not converted.`}
        />
      )}
      <ItemChips items={mostUsedItems} onPick={addItem} />
      {parsedLines.slice(0, mountedLineCount).map((parsedLine, index) => (
        <LineCard
          key={parsedLine.values.id}
          parsedLine={parsedLine}
          index={index}
          isLast={index === parsedLines.length - 1}
          isExpanded={parsedLine.values.id === expandedLineId}
          refusal={refusal?.lineId === parsedLine.values.id ? refusal : null}
          settings={settings}
          dispatch={dispatch}
        />
      ))}
      {removal && (
        <HStack>
          <Text variant="small" color="muted" numberOfLines={1} style={{ flex: 1 }}>
            Removed: {removal.line.description}
          </Text>
          <Button
            label="Undo"
            isCompact
            variant="text"
            onPress={() => dispatch({ type: 'undo_removal' })}
          />
        </HStack>
      )}
      <Columns>
        <Button
          label="From catalog"
          icon="pricetags-outline"
          isCompact
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          label="Type a line"
          icon="create-outline"
          isCompact
          variant="secondary"
          onPress={addBlankLine}
        />
      </Columns>
      {isPickerOpen && (
        <CatalogPickerSheet
          parsedLines={parsedLines}
          onPick={addItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
