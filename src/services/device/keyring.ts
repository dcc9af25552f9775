import { getRandomBytesAsync } from 'expo-crypto';
import { z } from 'zod';

import { encodeHex } from './cryptography';

import type { SecretStore } from '../services';

const KEYS_SECRET_KEY = 'encryptionKeys';
const KEY_BYTE_LENGTH = 32;

const hexKeySchema = z.hex().length(2 * KEY_BYTE_LENGTH);
const encryptionKeysSchema = z.object({ databaseKey: hexKeySchema, fileKey: hexKeySchema });
export type EncryptionKeys = z.infer<typeof encryptionKeysSchema>;

/** Both keys are one keychain entry, so neither can exist without the other. */
export interface Keyring {
  findKeys(): Promise<EncryptionKeys | null>;
  createKeys(): Promise<EncryptionKeys>;
  deleteKeys(): Promise<void>;
}

async function generateHexKey(): Promise<string> {
  return encodeHex(await getRandomBytesAsync(KEY_BYTE_LENGTH));
}

export function createKeyring(secretStore: SecretStore): Keyring {
  let cachedKeys: EncryptionKeys | null = null;

  async function readKeys(): Promise<EncryptionKeys | null> {
    const json = await secretStore.getSecret(KEYS_SECRET_KEY);
    return json === null ? null : encryptionKeysSchema.parse(JSON.parse(json));
  }

  return {
    async findKeys() {
      cachedKeys ??= await readKeys();
      return cachedKeys;
    },

    async createKeys() {
      const keys = { databaseKey: await generateHexKey(), fileKey: await generateHexKey() };
      await secretStore.setSecret(KEYS_SECRET_KEY, JSON.stringify(keys));
      return keys;
    },

    async deleteKeys() {
      await secretStore.deleteSecret(KEYS_SECRET_KEY);
      cachedKeys = null;
    },
  };
}
