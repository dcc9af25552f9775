import { createContext, use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Button } from './button';
import { VStack } from './flex';
import { Overlay, OVERLAY_ANIMATION_MS } from './overlay';
import { Text } from './text';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm was called outside OverlayHost');
  return confirm;
}

export interface ConfirmDialogProps extends Confirmation {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const colors = useColors();
  return (
    <Overlay role="alertdialog" label={title} onDismiss={() => onAnswer(false)}>
      <View style={styles.container}>
        <Animated.View
          entering={FadeIn.duration(OVERLAY_ANIMATION_MS)}
          style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </ScrollView>
          <VStack gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} />
          </VStack>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
  texts: { gap: spacing.sm },
});
