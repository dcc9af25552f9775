import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../services';

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const cryptography: Cryptography = {
  createId: randomUUID,
  async hashBytes(bytes) {
    const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
    return encodeHex(new Uint8Array(hash));
  },
};
