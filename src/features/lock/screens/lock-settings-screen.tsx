import { Platform } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { SwitchRow } from '@/components/switch-row';
import { useRuntime } from '@/providers/runtime-context';

import { useBiometricsAvailability } from '../hooks/use-biometrics-availability';
import { useLockState } from '../hooks/use-lock-state';

import type { BiometricsAvailability } from '@/services/lock/biometrics';
import type { ReactNode } from 'react';

const DISABLED_REASONS: Record<BiometricsAvailability, string | null> = {
  available: null,
  not_enrolled: 'Add a face or fingerprint in your phone’s settings first.',
  unsupported: 'This phone has no face or fingerprint sensor, or Billwren isn’t allowed to use it.',
};

const APP_SWITCHER_NOTE =
  Platform.OS === 'android'
    ? 'Your figures don’t show among your recent apps. This also blocks screenshots.'
    : 'Your figures don’t show among your recent apps.';

export function LockSettingsScreen(): ReactNode {
  const { lock } = useRuntime();
  const { isEnabled } = useLockState();
  const availabilityQuery = useBiometricsAvailability();

  return (
    <Screen title="Biometric lock">
      <QueryView query={availabilityQuery}>
        {(availability) => (
          <>
            <RowGroup footnote="Your records are encrypted on this phone, with or without the lock.">
              <SwitchRow
                icon="finger-print-outline"
                title="Lock Billwren"
                subtitle="Unlock with your face or fingerprint"
                value={isEnabled}
                onChange={lock.setEnabled}
                disabledReason={isEnabled ? null : DISABLED_REASONS[availability]}
              />
            </RowGroup>
            <RowGroup title="With the lock on">
              <Row
                icon="time-outline"
                tone="neutral"
                title="Locks by itself"
                subtitle="When Billwren starts, and after a minute away. What you were typing is kept."
              />
              <Row
                icon="keypad-outline"
                tone="neutral"
                title="Your passcode works too"
                subtitle="After three failed tries, you can use your phone’s passcode."
              />
              <Row
                icon="eye-off-outline"
                tone="neutral"
                title="Hidden in the app switcher"
                subtitle={APP_SWITCHER_NOTE}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
