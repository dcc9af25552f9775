import { expect, jest, test } from '@jest/globals';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { biometrics } from '@/services/device/biometrics';

jest.mock('expo-local-authentication');

const request = { promptMessage: 'Unlock', allowsPasscode: false };

test.each([
  { hasHardware: false, isEnrolled: false, expected: 'unsupported' },
  { hasHardware: true, isEnrolled: false, expected: 'not_enrolled' },
  { hasHardware: true, isEnrolled: true, expected: 'available' },
])('reports the availability $expected', async ({ hasHardware, isEnrolled, expected }) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);
  expect(await biometrics.getAvailability()).toBe(expected);
});

test.each([true, false])(
  'maps allowsPasscode %s to the device fallback',
  async (allowsPasscode) => {
    authenticateAsync.mockResolvedValue({ success: true });
    await biometrics.authenticate({ ...request, allowsPasscode });
    expect(authenticateAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ disableDeviceFallback: !allowsPasscode }),
    );
  },
);

test.each([
  ['user_cancel', 'failed'],
  ['system_cancel', 'failed'],
  ['timeout', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
  ['authentication_failed', 'passcode_required'],
  ['lockout', 'passcode_required'],
  ['user_fallback', 'passcode_required'],
  ['not_available', 'passcode_required'],
  ['not_enrolled', 'passcode_required'],
])('on a phone with a passcode, maps the error %s to %s', async (error, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error });
  expect(await biometrics.authenticate(request)).toBe(expected);
});

test.each(['passcode_not_set', 'not_enrolled'])(
  'on a phone without a passcode, maps the error %s to no_screen_lock',
  async (error) => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await biometrics.authenticate(request)).toBe('no_screen_lock');
  },
);
