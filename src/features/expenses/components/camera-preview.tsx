import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

interface CameraPreviewProps {
  /** Receives the URI of a temporary file, and must delete that file. */
  onCapture(uri: string): Promise<void>;
  onMountError(): void;
}

/** The viewfinder and its shutter button. It needs the camera permission. */
export function CameraPreview({ onCapture, onMountError }: CameraPreviewProps): ReactNode {
  const colors = useColors();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    const photo = await cameraRef.current?.takePictureAsync();
    if (photo) await onCapture(photo.uri);
  }

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.neutralTint }]}>
        {/* The default of `autofocus` is continuous focus; "on" would focus once and lock. */}
        <CameraView
          ref={cameraRef}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onMountError}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.torchButton}>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
            color={isTorchOn ? 'onAccent' : 'text'}
            background={isTorchOn ? 'accent' : 'card'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
      <Text variant="small" color="muted" align="center">
        Lay the receipt flat and fit all of it in view.
      </Text>
      <Button icon="camera-outline" label="Take photo" isLoading={!isReady} onPress={takePhoto} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, minHeight: 160, borderRadius: radius.card, overflow: 'hidden' },
  torchButton: { position: 'absolute', top: spacing.md, right: spacing.md },
});
