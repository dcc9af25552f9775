import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { describeError } from '@/domain/errors';
import { useFormatter } from '@/providers/use-formatter';
import { darkColors } from '@/theme/colors';
import {
  CONTROL_HEIGHT,
  FLOATING_SHADOW,
  MAX_CONTENT_WIDTH,
  radius,
  spacing,
} from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

import type { ReactNode } from 'react';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar with its strip, or a screen's footer. */
const BOTTOM_OFFSET = 116;
const TONE_ICONS = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

export interface ToastOptions {
  /** Defaults to `success`. */
  tone?: keyof typeof TONE_ICONS;
  action?: { label: string; onPress(): unknown };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime:
      options.action || options.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    props: { message, ...options },
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({
  message,
  tone = 'success',
  action,
}: ToastOptions & { message: string }): ReactNode {
  const formatter = useFormatter();

  async function runAction(command: () => unknown): Promise<void> {
    hideToast();
    try {
      await command();
    } catch (error) {
      showToast(describeError(error, formatter), { tone: 'danger' });
    }
  }

  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.toast, action ? styles.withAction : styles.withoutAction]}>
        <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.content}>
          <Icon name={TONE_ICONS[tone]} color={tone} />
          <Text variant="label" style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={() => runAction(action.onPress)} style={styles.action}>
            <Text variant="strong" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </ColorSchemeContext>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: darkColors.inputBorder,
    backgroundColor: darkColors.neutralTint,
    boxShadow: FLOATING_SHADOW,
  },
  withAction: { pointerEvents: 'auto' },
  withoutAction: { pointerEvents: 'none' },
  content: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flexShrink: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg, borderRadius: radius.card },
});
