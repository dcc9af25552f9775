import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Row, RowGroup } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { sumBy } from '@/domain/decimal';
import { useFormatter } from '@/providers/use-formatter';

import { TaskProgress } from './task-progress';
import { MISSING_FILES_PATH } from '../csv/archive-tables';
import { FORMAT_LABELS } from '../repositories/export-plan';

import type { ExportController } from '../hooks/use-export';
import type { Formatter } from '@/domain/formatter';
import type { ReactNode } from 'react';

function formatFileSize(byteLength: number, { formatNumber }: Formatter): string {
  const kilobytes = Math.ceil(byteLength / 1000);
  return kilobytes < 1000
    ? `${kilobytes} KB`
    : `${formatNumber(Math.round(kilobytes / 100), 1)} MB`;
}

/** Lists the parts of a prepared export. Each can be shared, and shared again. */
export function ExportResult({ controller }: { controller: ExportController }): ReactNode {
  const { partStates, progressStore, cancelTask, closeExport } = controller;
  const formatter = useFormatter();
  // One lock for all rows, so that only one part is in memory at a time.
  const { run: sharePart } = useAction(controller.sharePart);
  const partCount = partStates.length;
  const missingCount = sumBy(partStates, (state) => state.missingCount);
  const nextIndex = partStates.findIndex(({ wasShared }) => !wasShared);
  const nextPart = partStates[nextIndex]?.part;

  function renderFooter(): ReactNode {
    if (progressStore) return <TaskProgress progressStore={progressStore} onCancel={cancelTask} />;
    if (nextPart === undefined) return <Button label="Done" onPress={closeExport} />;
    return (
      <Button
        label={partCount === 1 ? 'Share' : `Share part ${nextIndex + 1} of ${partCount}`}
        icon="share-outline"
        onPress={() => sharePart(nextPart)}
      />
    );
  }

  return (
    <Sheet title="Your export" onClose={closeExport} footer={renderFooter()}>
      {missingCount > 0 && (
        <Banner
          tone="warning"
          title={missingCount === 1 ? '1 file is missing' : `${missingCount} files are missing`}
          message={`All figures are complete, and ${MISSING_FILES_PATH} lists what is left out. If you use sync, go online and export again.`}
        />
      )}
      {partCount > 1 && (
        <Text variant="small" color="muted">
          This export is large, so it comes in {partCount} parts. Send all of them. The spreadsheets
          are in part 1.
        </Text>
      )}
      <RowGroup>
        {partStates.map(({ part, wasShared }, index) => (
          <Row
            key={part.fileName}
            icon={wasShared ? 'checkmark' : 'document-outline'}
            tone={wasShared ? 'success' : 'accent'}
            title={
              partCount === 1 ? FORMAT_LABELS[part.format] : `Part ${index + 1} of ${partCount}`
            }
            subtitle={
              formatFileSize(part.byteLength, formatter) +
              (wasShared ? ' · Tap to share again' : '')
            }
            trailing={<Icon name="share-outline" color="accent" />}
            onPress={() => sharePart(part)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
