import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.billwren';

const CAMERA_REASON = 'Billwren uses the camera to photograph your receipts.';
const PHOTOS_REASON = 'Billwren uses the photos you choose as receipts or as your logo.';
const FACE_ID_REASON = 'Billwren uses Face ID to unlock your invoices and books.';

const config: ExpoConfig = {
  name: 'Billwren',
  slug: 'billwren',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  // Google sign-in redirects to the application id.
  scheme: ['billwren', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      // Debug builds load their bundle from Metro over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#1563C7',
    },
    // Keystore keys never leave the phone, so a restored database would be unreadable.
    allowBackup: false,
    // Expo's template and modules declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The screens are in English, which Android would mirror on an Arabic or Hebrew phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        // The scanner would add Google's ML Kit on Android. The prebuilt module always has it, so
        // package.json lists expo-camera under buildFromSource.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_REASON,
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4F6F8',
        dark: { backgroundColor: '#070B14' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
