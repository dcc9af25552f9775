import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createGoogleIdentityProvider, GOOGLE_ENDPOINTS } from './google-identity-provider';
import { createNetworkMonitor } from './network-monitor';

import type { Backend } from '../services';

export interface BackendSettings {
  serverUrl: string | undefined;
  iosClientId: string | undefined;
  androidClientId: string | undefined;
}

/** Returns undefined unless `settings` has the server's URL and this platform's client id. */
export function createBackend(settings: BackendSettings): Backend | undefined {
  const { serverUrl } = settings;
  const isIos = Platform.OS === 'ios';
  const clientId = isIos ? settings.iosClientId : settings.androidClientId;
  if (!serverUrl || !clientId) return undefined;

  const { ios, android } = Constants.expoConfig ?? {};
  const applicationId = isIos ? ios?.bundleIdentifier : android?.package;
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    identityProvider: createGoogleIdentityProvider({
      clientId,
      redirectUri: `${applicationId}:/oauthredirect`,
      endpoints: GOOGLE_ENDPOINTS,
    }),
    networkMonitor: createNetworkMonitor(),
  };
}
