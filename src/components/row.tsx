import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme/metrics';

import { Card } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Section } from './section';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAction } from './use-action';

import type { Tone } from '@/theme/colors';

const MIN_WIDTH_FOR_ICON_AND_TRAILING = 350;
const MIN_WIDTH_WITHOUT_WRAPPING = 300;

export interface RowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon tile. `danger` colours the title too. */
  tone?: Tone;
  leading?: ReactNode;
  /** Muted text at the end of the title's line, or under it where both do not fit. */
  value?: string;
  trailing?: ReactNode;
  /** Runs through `useAction`. */
  onPress?(): unknown;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  /** Disables the row, and replaces its subtitle. */
  disabledReason?: string | null;
}

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  hasChevron,
  disabledReason,
  ...accessibilityProps
}: RowProps): ReactNode {
  const action = useAction(() => onPress?.());
  const { width, fontScale } = useWindowDimensions();
  // On a narrow window or with large text, the title needs the decorative tile's width.
  const hasRoomForIcon = !trailing || width / fontScale >= MIN_WIDTH_FOR_ICON_AND_TRAILING;
  // With still less room, a wide trailing figure moves under the texts.
  const wraps = Boolean(trailing) && width / fontScale < MIN_WIDTH_WITHOUT_WRAPPING;
  const rowStyle = [styles.row, wraps && styles.wrappingRow];
  const isDisabled = Boolean(disabledReason);
  const detail = disabledReason || subtitle;
  const titleColor = tone === 'danger' ? 'danger' : 'text';
  const showsChevron = !isDisabled && (hasChevron ?? (onPress !== undefined && !trailing));
  const content = (
    <>
      {icon && hasRoomForIcon && <IconTile name={icon} tone={isDisabled ? 'neutral' : tone} />}
      {leading}
      <View style={[styles.texts, wraps && styles.wrappingTexts]}>
        <View style={styles.titleLine}>
          <Text
            variant="medium"
            color={isDisabled ? 'muted' : titleColor}
            numberOfLines={2}
            style={styles.lineText}
          >
            {title}
          </Text>
          {value ? (
            <Text variant="small" color="muted" numberOfLines={2} style={styles.lineText}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={4}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {showsChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </>
  );

  if (!onPress)
    return (
      <View {...accessibilityProps} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={action.run}
      aria-busy={action.isBusy}
      style={[rowStyle, action.isBusy && styles.busy]}
    >
      {content}
    </Touchable>
  );
}

interface RowGroupProps {
  title?: string;
  trailing?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

/** A card with a divider between its children, under an optional heading. */
export function RowGroup({ children, ...sectionProps }: RowGroupProps): ReactNode {
  return (
    <Section {...sectionProps}>
      <Card isFlush>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child, index) => (
            <Fragment key={child.key}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: 0 },
  wrappingTexts: { minWidth: '65%' },
  busy: { opacity: 0.5 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  lineText: { flexShrink: 1 },
});
