import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/query-view';
import { useGutter } from '@/components/use-gutter';
import { spacing } from '@/theme/metrics';

import { CameraPreview } from './camera-preview';
import { useCameraAccess } from '../hooks/use-camera-access';
import { useReceiptImport } from '../hooks/use-receipt-import';

import type { FileContent } from '@/services/services';

/** Takes a receipt from the camera or the photo library. It fills its parent. */
export function ReceiptScanner({ onImage }: { onImage(image: FileContent): void }): ReactNode {
  const gutter = useGutter();
  const { permission, requestAccess } = useCameraAccess();
  const { importPhoto, pickFromLibrary } = useReceiptImport(onImage);
  const [hasMountError, setHasMountError] = useState(false);
  const isCameraUsable = permission?.granted !== false && !hasMountError;

  function renderCamera(): ReactNode {
    if (permission === null) return <LoadingState />;
    if (!permission.granted) {
      return (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="Choose a photo of the receipt from your library instead, or allow the camera."
          action={{
            label: permission.canAskAgain ? 'Allow camera' : 'Open phone settings',
            variant: 'secondary',
            onPress: requestAccess,
          }}
        />
      );
    }
    if (hasMountError) {
      return (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="The camera didn’t start"
          message="Another app may be using it. You can choose a photo from your library instead."
          action={{
            label: 'Try again',
            variant: 'secondary',
            onPress: () => setHasMountError(false),
          }}
        />
      );
    }
    return <CameraPreview onCapture={importPhoto} onMountError={() => setHasMountError(true)} />;
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      {renderCamera()}
      <Button
        icon="images-outline"
        label="Choose from library"
        variant={isCameraUsable ? 'secondary' : 'primary'}
        onPress={pickFromLibrary}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.md },
});
