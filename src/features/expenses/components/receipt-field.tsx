import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Columns } from '@/components/columns';
import { useConfirm } from '@/components/confirm-dialog';
import { VStack } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { Sheet } from '@/components/sheet';
import { spacing } from '@/theme/metrics';

import { ReceiptRow, StoredReceiptRow } from './receipt-row';
import { ReceiptScanner } from './receipt-scanner';
import { useReceiptImport } from '../hooks/use-receipt-import';

import type { FileContent } from '@/services/services';

/** The stored receipt, or an unsaved change to it. Null in either means no receipt. */
export type ReceiptValue =
  { isChanged: false; fileId: string | null } | { isChanged: true; image: FileContent | null };

interface ReceiptFieldProps {
  value: ReceiptValue;
  onChange(image: FileContent | null): void;
}

export function ReceiptField({ value, onChange }: ReceiptFieldProps): ReactNode {
  const confirm = useConfirm();
  const { pickFromLibrary } = useReceiptImport(onChange);
  const [isScanning, setIsScanning] = useState(false);
  const receiptRow = value.isChanged
    ? value.image !== null && <ReceiptRow image={value.image} />
    : value.fileId !== null && <StoredReceiptRow fileId={value.fileId} />;

  function acceptScan(image: FileContent): void {
    setIsScanning(false);
    onChange(image);
  }

  async function removeReceipt(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this receipt?',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChange(null);
  }

  return (
    <>
      {receiptRow ? (
        <Card isFlush style={styles.card}>
          <VStack flex={1}>{receiptRow}</VStack>
          <IconButton
            icon="camera-outline"
            label="Replace receipt"
            color="accent"
            onPress={() => setIsScanning(true)}
          />
          <IconButton
            icon="trash-outline"
            label="Remove receipt"
            color="danger"
            onPress={removeReceipt}
          />
        </Card>
      ) : (
        <Columns minWidth={136}>
          <Button
            isCompact
            icon="camera-outline"
            label="Scan receipt"
            variant="secondary"
            onPress={() => setIsScanning(true)}
          />
          <Button
            isCompact
            icon="images-outline"
            label="From library"
            variant="secondary"
            onPress={pickFromLibrary}
          />
        </Columns>
      )}
      {isScanning && (
        <Sheet title="Scan receipt" isScrollable={false} onClose={() => setIsScanning(false)}>
          <ReceiptScanner onImage={acceptScan} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
