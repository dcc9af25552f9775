import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Biometrics } from '../lock/biometrics';

export const biometrics: Biometrics = {
  async getAvailability() {
    if (!(await hasHardwareAsync())) return 'unsupported';
    return (await isEnrolledAsync()) ? 'available' : 'not_enrolled';
  },

  async authenticate({ promptMessage, allowsPasscode }) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: !allowsPasscode,
      fallbackLabel: 'Use passcode',
      requireConfirmation: false,
    });
    if (result.success) return 'success';

    switch (result.error) {
      // iOS reports authentication_failed only after repeated mismatches in one prompt.
      case 'authentication_failed':
      case 'lockout':
      case 'user_fallback':
        return 'passcode_required';
      case 'not_available':
      case 'not_enrolled':
      case 'passcode_not_set': {
        const hasScreenLock = (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
        return hasScreenLock ? 'passcode_required' : 'no_screen_lock';
      }
      default:
        return 'failed';
    }
  },
};
