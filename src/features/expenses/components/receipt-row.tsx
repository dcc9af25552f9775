import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Row } from '@/components/row';
import { useRuntime } from '@/providers/runtime-context';
import { toDataUri } from '@/services/files/data-uri';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ReceiptViewer } from './receipt-viewer';

import type { FileContent } from '@/services/services';

/** A thumbnail that opens `image` at full size. */
export function ReceiptRow({ image }: { image: FileContent }): ReactNode {
  const colors = useColors();
  const [isViewing, setIsViewing] = useState(false);
  const uri = toDataUri(image);
  return (
    <>
      <Row
        title="View receipt"
        leading={
          <Image
            aria-hidden
            source={{ uri }}
            resizeMethod="resize"
            style={[
              styles.thumbnail,
              { borderColor: colors.border, backgroundColor: colors.paper },
            ]}
          />
        }
        hasChevron={false}
        onPress={() => setIsViewing(true)}
      />
      {isViewing && <ReceiptViewer uri={uri} onClose={() => setIsViewing(false)} />}
    </>
  );
}

export function StoredReceiptRow({ fileId }: { fileId: string }): ReactNode {
  const { files } = useRuntime();
  const {
    data: image,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['receipt', fileId],
    queryFn: () => files.loadFile(fileId),
    staleTime: 'static',
    gcTime: 0,
  });
  if (image) return <ReceiptRow image={image} />;
  if (isFetching) return <Row icon="receipt-outline" tone="neutral" title="Loading…" />;
  return (
    <Row
      title="Receipt not available"
      subtitle="If it is on another phone, sync both, then tap to try again."
      hasChevron={false}
      onPress={refetch}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 44, height: 56, borderRadius: radius.tile, borderWidth: 1 },
});
