import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcher } from '../services';

const MAX_BLUR_INTENSITY = 1;

const iosAppSwitcher: AppSwitcher = {
  hidePreview: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
  showPreview: () => disableAppSwitcherProtectionAsync(),
};

// These toggle FLAG_SECURE, which blocks screenshots too.
const androidAppSwitcher: AppSwitcher = {
  hidePreview: () => preventScreenCaptureAsync(),
  showPreview: () => allowScreenCaptureAsync(),
};

export const appSwitcher = Platform.OS === 'ios' ? iosAppSwitcher : androidAppSwitcher;
