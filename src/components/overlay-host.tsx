import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import {
  ConfirmContext,
  ConfirmDialog,
  type Confirmation,
  type ConfirmDialogProps,
} from './confirm-dialog';
import { OverlayStackContext } from './overlay';
import { ToastHost } from './toast';

/** Draws sheets, dialogs and toasts over `children`. They see the contexts above this host. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const [[currentDialog], setDialogQueue] = useState<ConfirmDialogProps[]>([]);

  function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
      function onAnswer(isConfirmed: boolean): void {
        setDialogQueue((queue) => queue.filter((dialog) => dialog.onAnswer !== onAnswer));
        resolve(isConfirmed);
      }
      setDialogQueue((queue) => [...queue, { ...confirmation, onAnswer }]);
    });
  }

  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <ConfirmContext value={requestConfirmation}>
        <View style={styles.container}>
          <Portal.Host>
            <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.container}>
              {children}
            </View>
            {currentDialog && <ConfirmDialog {...currentDialog} />}
          </Portal.Host>
          <ToastHost />
        </View>
      </ConfirmContext>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
