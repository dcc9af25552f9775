import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAction } from './use-action';

import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

export type ButtonVariant = 'primary' | 'secondary' | 'neutral' | 'text' | 'danger' | 'dangerText';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'neutralTint', foreground: 'text' },
  text: { foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerText: { foreground: 'danger' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors = VARIANT_COLORS[variant];
  if (!isDisabled) return variantColors;
  return { background: variantColors.background && 'neutralTint', foreground: 'muted' };
}

export interface ButtonProps {
  label: string;
  /** Runs through `useAction`, so a returned promise locks the button and its error is shown. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Use only where the reason is already on the screen. */
  isDisabled?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string | null;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, variant = 'primary', icon, isCompact, disabledReason } = props;
  const colors = useColors();
  const action = useAction(props.onPress);
  const isBusy = props.isLoading || action.isBusy;
  const isDisabled = Boolean(props.isDisabled || disabledReason);
  const { background, foreground } = getButtonColors(variant, isDisabled);

  return (
    <View style={[styles.container, props.style]}>
      <Touchable
        aria-label={props['aria-label'] ?? label}
        aria-busy={isBusy}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isDisabled || isBusy}
        onPress={action.run}
        style={[
          styles.button,
          isCompact && styles.compact,
          background && { backgroundColor: colors[background] },
        ]}
      >
        <View style={[styles.content, isBusy && styles.hidden]}>
          {icon && <Icon name={icon} color={foreground} size={isCompact ? 18 : 20} />}
          <Text
            variant={isCompact ? 'label' : 'strong'}
            color={foreground}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {isBusy && (
          <ActivityIndicator
            aria-hidden
            color={colors[foreground]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
