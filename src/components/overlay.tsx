import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { QueriesActiveContext } from '@/providers/use-live-query';
import { useColors } from '@/theme/use-colors';

import { DoubleTapGuard } from './double-tap-guard';
import { hideToast } from './toast';
import { useAndroidBack } from './use-android-back';

export const OVERLAY_ANIMATION_MS = 200;

interface OverlayStack {
  /** Ids of the visible overlays, topmost last. */
  overlayIds: string[];
  setOverlayIds(update: (overlayIds: string[]) => string[]): void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

interface OverlayProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Called for a tap on the backdrop, Android's Back and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/**
 * The base of sheets and dialogs. It is a portal and not a native modal, because iOS refuses to
 * present a second modal, such as the share sheet, from a controller that is presenting one.
 */
export function Overlay({ role, label, onDismiss, children }: OverlayProps): ReactNode {
  const stack = use(OverlayStackContext);
  if (stack === null) throw new Error('Overlay was rendered outside OverlayHost');
  const { overlayIds, setOverlayIds } = stack;
  const colors = useColors();
  const overlayId = useId();
  const isScreenFocused = use(QueriesActiveContext);
  const isTopmost = overlayIds.at(-1) === overlayId;

  useEffect(() => {
    if (!isScreenFocused) return;
    Keyboard.dismiss();
    // An earlier toast would cover the overlay's buttons with its Undo.
    hideToast();
    setOverlayIds((ids) => [...ids, overlayId]);
    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, [isScreenFocused, overlayId, setOverlayIds]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useAndroidBack(isTopmost, onDismiss);

  return (
    <Portal>
      <View
        role={role}
        aria-modal
        aria-label={label}
        aria-hidden={!isTopmost}
        // A flattened view has no native view to receive the escape gesture.
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, !isScreenFocused && styles.hidden]}
      >
        <Animated.View
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          exiting={FadeOut.duration(OVERLAY_ANIMATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        >
          <DoubleTapGuard
            onStartShouldSetResponder={() => true}
            onResponderRelease={() => onDismiss()}
            collapsable={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
