import { RuleError } from '@/domain/errors';

import { bindAccount, readSignInConditions, type SignInOptions } from './bind-account';
import { accountBindingValue, type Session } from './session';
import { isApiError } from '../api/api-error';

import type { ApiClient } from '../api/api-client';
import type { IdentityProvider } from '../services';
import type { SyncEngine } from '../sync/sync-engine';
import type { Store } from '@/storage/store';

export const SIGN_IN_UNAVAILABLE_MESSAGE =
  'Sign-in isn’t available, because this version of Billwren was built without a server. Everything else works on this phone.';

export interface AccountService {
  /** Resolves to false when the user cancels. A refusal changes nothing on this phone. */
  signIn(options?: SignInOptions): Promise<boolean>;
  /** Works offline. The records stay on this phone, and stay bound to the account. */
  signOut(): Promise<void>;
  /** Uploads waiting records and files, then signs out. A failed sync leaves the session open. */
  syncAndSignOut(): Promise<void>;
  /** Continues another phone's number series, and signs that phone out. */
  takeOverSeries(seriesLetter: string): Promise<void>;
  /** Deletes the account's records and files on the server, then signs out. */
  deleteRemoteData(): Promise<void>;
}

export interface AccountServiceOptions {
  store: Store;
  session: Session;
  api: ApiClient;
  sync: SyncEngine;
  identityProvider: IdentityProvider | undefined;
}

export function createAccountService(options: AccountServiceOptions): AccountService {
  const { store, session, api, sync, identityProvider } = options;
  const { installationId } = store;

  async function startSession(idToken: string, signInOptions: SignInOptions): Promise<void> {
    const conditions = await store.read((db) => readSignInConditions(db, signInOptions));
    const reply = await api.signIn({ idToken, installationId, ...conditions });
    // The binding commits first: after a crash in between, the user only has to sign in again.
    const binding = await store.write((tx) => bindAccount(tx, reply, installationId));
    sync.status.setState(sync.status.getInitialState());
    await session.setBinding(binding, reply.tokens);
  }

  async function endSession(): Promise<void> {
    const storedBinding = await store.read(accountBindingValue.read);
    if (!storedBinding) return;
    // A session that the server is not told about expires there, and its tokens are deleted here.
    await api.signOut().catch(() => undefined);
    const binding = { ...storedBinding, isSyncEnabled: false };
    await store.write(({ db }) => accountBindingValue.write(db, binding));
    await session.setBinding(binding, null);
  }

  return {
    async signIn(signInOptions = {}) {
      if (!identityProvider)
        throw new RuleError('sign_in_unavailable', SIGN_IN_UNAVAILABLE_MESSAGE);
      const idToken = await identityProvider.requestIdToken();
      if (idToken === null) return false;
      await sync.runExclusively(() => startSession(idToken, signInOptions));
      return true;
    },

    signOut: () => sync.runExclusively(endSession),

    async syncAndSignOut() {
      await sync.syncNow();
      await sync.syncFiles();
      await sync.runExclusively(endSession);
    },

    async takeOverSeries(seriesLetter) {
      await api.takeOverSeries(seriesLetter);
      await sync.syncNow();
    },

    deleteRemoteData: () =>
      sync.runExclusively(async () => {
        try {
          await api.deleteAccountData();
        } catch (error) {
          // The data is already deleted, by another phone or by an attempt whose reply was lost.
          if (!isApiError(error, 'stale_epoch')) throw error;
        }
        await endSession();
      }),
  };
}
