import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Ignores taps briefly after mounting, so that the second of a double tap cannot press a child. */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactNode {
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...viewProps} style={[style, !acceptsTaps && styles.inert]} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
