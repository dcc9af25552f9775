import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, StyleSheet, View, type AppStateStatus } from 'react-native';

import { useRuntime } from '@/providers/runtime-context';
import { useColors } from '@/theme/use-colors';

import { useLockState } from '../hooks/use-lock-state';
import { LockScreen } from '../screens/lock-screen';

function useForegroundReports(): void {
  const { lock } = useRuntime();
  useEffect(() => {
    function reportStatus(status: AppStateStatus): void {
      void lock.reportForeground(status !== 'background' && status !== 'inactive');
    }
    reportStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportStatus);
    return () => subscription.remove();
  }, [lock]);
}

/** The system can take its snapshot before React renders again, so the platform must hide it. */
function useHiddenPreview(isHidden: boolean): void {
  const { appSwitcher } = useRuntime();
  useEffect(() => {
    if (!isHidden) return;
    appSwitcher.hidePreview().catch(console.warn);
    return () => void appSwitcher.showPreview().catch(console.warn);
  }, [appSwitcher, isHidden]);
}

/**
 * Hides `children` while the app is locked. They are not mounted before the first unlock, and stay
 * mounted afterwards, so that unsaved input survives. A natively presented modal would stay
 * visible, which is why sheets and modal routes are ordinary views.
 */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const { isEnabled, isLocked, hasBeenUnlocked, isInForeground } = useLockState();
  const colors = useColors();
  useForegroundReports();
  useHiddenPreview(isEnabled);

  const isHidden = isLocked || (isEnabled && !isInForeground);
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        {hasBeenUnlocked && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: none` would discard the native views, with their scroll offsets.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
