import { StyleSheet, View, type ViewProps } from 'react-native';

import { useHasElapsed } from './use-has-elapsed';

import type { ReactNode } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores taps briefly after mounting, so that the second of a double tap cannot press a child. */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactNode {
  const acceptsTaps = useHasElapsed(DOUBLE_TAP_INTERVAL_MS);
  return <View {...viewProps} style={[style, !acceptsTaps && styles.inert]} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
