import { Pressable, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Text } from './text';

import type { ChoiceProps, OptionValue } from './option';
import type { ReactNode } from 'react';

interface SegmentedControlProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralTint }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
          >
            <View
              style={[
                styles.segment,
                isSelected && [styles.selected, { backgroundColor: colors.raised }],
              ]}
            >
              <Text variant="label" color={isSelected ? 'text' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  touchArea: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', padding: 3 },
  pressed: { opacity: 0.6 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.tile,
  },
  selected: { boxShadow: '0 1px 3px rgba(7, 11, 20, 0.18)' },
});
