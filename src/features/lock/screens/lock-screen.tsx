import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { AppMark } from '@/components/app-mark';
import { Button } from '@/components/button';
import { VStack } from '@/components/flex';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useRuntime } from '@/providers/runtime-context';

import { useLockState } from '../hooks/use-lock-state';

import type { LockState } from '@/services/lock/app-lock';

const MESSAGES: Record<LockState['fallback'], string> = {
  none: 'Unlock it with your face or fingerprint.',
  passcode: 'Face or fingerprint not working? Use your phone’s passcode instead.',
  disable_lock:
    'This phone no longer has a screen lock, so Billwren can’t check that it’s you. Set one up again, or turn off Billwren’s lock.',
};

/** Keeps the keyboard and Android's Back button from acting on the hidden screens. */
function useInputBlock(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const keyboardSubscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => {
      keyboardSubscription.remove();
      backSubscription.remove();
    };
  }, []);
}

export function LockScreen(): ReactNode {
  const { lock } = useRuntime();
  const { fallback } = useLockState();
  useInputBlock();

  return (
    <Screen
      footer={
        <>
          {fallback === 'passcode' && (
            <Button
              label="Use passcode"
              icon="keypad-outline"
              onPress={() => lock.requestUnlock({ allowsPasscode: true })}
            />
          )}
          {fallback === 'disable_lock' && (
            <Button label="Turn off the lock" onPress={() => lock.setEnabled(false)} />
          )}
          <Button
            label={fallback === 'none' ? 'Unlock' : 'Try again'}
            icon="finger-print-outline"
            variant={fallback === 'none' ? 'primary' : 'secondary'}
            onPress={() => lock.requestUnlock({ allowsPasscode: false })}
          />
        </>
      }
    >
      <VStack flex={1} align="center" justify="center">
        <AppMark />
        <Text role="heading" variant="heading" align="center">
          Billwren is locked
        </Text>
        <Text aria-live="polite" color="muted" align="center">
          {MESSAGES[fallback]}
        </Text>
      </VStack>
    </Screen>
  );
}
