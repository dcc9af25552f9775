import { Buffer } from 'node:buffer';
import { randomBytes, subtle } from 'node:crypto';

// The part of expo-crypto that the app uses, on Node's Web Crypto.

export { getRandomValues, randomUUID } from 'node:crypto';

const IV_LENGTH = 12;

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };
export const digest = (algorithm, bytes) => subtle.digest(algorithm, bytes);
export const getRandomBytesAsync = async (length) => new Uint8Array(randomBytes(length));

export const AESEncryptionKey = {
  import: (text, encoding) =>
    subtle.importKey('raw', Buffer.from(text, encoding), 'AES-GCM', false, ['encrypt', 'decrypt']),
};

export const AESSealedData = { fromCombined: (bytes) => ({ combined: async () => bytes }) };

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const ciphertext = await subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext);
  return AESSealedData.fromCombined(Buffer.concat([iv, Buffer.from(ciphertext)]));
}

export async function aesDecryptAsync(sealedData, key) {
  const bytes = await sealedData.combined();
  const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH) };
  return new Uint8Array(await subtle.decrypt(algorithm, key, bytes.subarray(IV_LENGTH)));
}
