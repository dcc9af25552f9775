import { Pressable, ScrollView, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useGutter } from './use-gutter';

import type { ChoiceProps, OptionValue } from './option';
import type { ReactNode } from 'react';

interface ChipProps extends AccessibilityProps {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  icon,
  isSelected,
  onPress,
  ...accessibilityProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
    >
      <View style={[styles.chip, chipColors]}>
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onAccent' : 'accent'} />}
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipRowProps extends AccessibilityProps {
  /** Wraps onto further lines instead of scrolling sideways. */
  wraps?: boolean;
  children: ReactNode;
}

export function ChipRow({ wraps, ...viewProps }: ChipRowProps): ReactNode {
  // In a centred column, a scrolling row would be cut off short of the window's edge.
  const isCentredColumn = useGutter() > spacing.lg;
  if (wraps || isCentredColumn)
    return <View {...viewProps} style={[styles.row, styles.wrappingRow]} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View {...viewProps} style={[styles.row, styles.scrollingRow]} />
    </ScrollView>
  );
}

interface ChipGroupProps<Value extends OptionValue> extends ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  wraps?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  label,
  wraps,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <ChipRow role="radiogroup" aria-label={label} wraps={wraps}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          isSelected={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 250,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  // The negative margin lets chips scroll through the gutter to the screen's edge.
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollingRow: { paddingHorizontal: spacing.lg },
});
