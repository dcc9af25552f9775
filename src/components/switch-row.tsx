import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Row, type RowProps } from './row';

import type { ReactNode } from 'react';

const THUMB_TRAVEL = 20;

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'disabledReason'
> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch. A native Switch inside it would be a second, nested control. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const trackStyle = {
    backgroundColor: value ? colors.accent : colors.switchTrack,
    opacity: rowProps.disabledReason ? 0.4 : 1,
  };
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.disabledReason ?? rowProps.subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, trackStyle]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: colors.switchThumb,
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: 150,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
