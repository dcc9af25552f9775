import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { accountSchema, tokensSchema, type Tokens } from '@/protocol/auth';
import { defineLocalValue } from '@/storage/local-values';

import type { TokenStore } from '../api/api-client';
import type { SecretStore } from '../services';
import type { Store } from '@/storage/store';

export const TOKENS_SECRET_KEY = 'sessionTokens';

const bindingSchema = accountSchema.extend({
  /** False once the user has signed out. It stays true when the server ends the session. */
  isSyncEnabled: z.boolean(),
});
export type AccountBinding = z.infer<typeof bindingSchema>;

/** The account that this database belongs to. Only erasing the database unbinds it. */
export const accountBindingValue = defineLocalValue('account', bindingSchema.nullable(), null);

export interface SessionState {
  /** `expired` means that the server ended the session, and the user should sign in again. */
  status: 'signed_out' | 'signed_in' | 'expired';
  /** The address of the bound account. Null before the first sign-in. */
  email: string | null;
}

export interface Session extends TokenStore {
  state: StoreApi<SessionState>;
  /** Publishes a `binding` that is already in the database, and stores its `tokens`. */
  setBinding(binding: AccountBinding, tokens: Tokens | null): Promise<void>;
}

/** An unreadable keychain entry counts as an expired session, so the app still opens. */
async function readTokens(secretStore: SecretStore): Promise<Tokens | null> {
  try {
    const text = await secretStore.getSecret(TOKENS_SECRET_KEY);
    return text === null ? null : tokensSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function openSession(store: Store, secretStore: SecretStore): Promise<Session> {
  let binding = await store.read(accountBindingValue.read);
  // The iOS keychain outlives a reinstall, so tokens count only with the database's binding.
  let tokens = binding?.isSyncEnabled ? await readTokens(secretStore) : null;

  function computeState(): SessionState {
    const email = binding?.email ?? null;
    if (!binding?.isSyncEnabled) return { status: 'signed_out', email };
    return { status: tokens ? 'signed_in' : 'expired', email };
  }
  const state = createStore(computeState);

  async function setTokens(nextTokens: Tokens | null): Promise<void> {
    tokens = nextTokens;
    state.setState(computeState());
    if (nextTokens) await secretStore.setSecret(TOKENS_SECRET_KEY, JSON.stringify(nextTokens));
    else await secretStore.deleteSecret(TOKENS_SECRET_KEY);
  }

  return {
    state,
    getTokens: () => tokens,
    setTokens,
    setBinding(nextBinding, nextTokens) {
      binding = nextBinding;
      return setTokens(nextTokens);
    },
  };
}
