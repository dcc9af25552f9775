import { createGoogleIdentityProvider } from '@/services/device/google-identity-provider';

import { getDevUrl } from '../ports';
import { LOCAL_CLIENT_ID } from '../test-logins';

import type { Backend } from '@/services/services';

export const SIGN_IN_REDIRECT_PATH = '/oauthredirect';

/** The phone's sign-in adapter, pointed at the local identity provider and server. */
export const backend: Backend = {
  serverUrl: getDevUrl('api'),
  fetch: (url, init) => fetch(url, init),
  identityProvider: createGoogleIdentityProvider({
    clientId: LOCAL_CLIENT_ID,
    redirectUri: location.origin + SIGN_IN_REDIRECT_PATH,
    endpoints: {
      authorizationEndpoint: `${getDevUrl('identity')}/choose-account`,
      tokenEndpoint: `${getDevUrl('identity')}/token`,
    },
  }),
  networkMonitor: {
    subscribeToReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
};
