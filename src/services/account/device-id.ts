import type { Services } from '../services';

export const DEVICE_ID_SECRET_KEY = 'deviceId';

/**
 * Returns a random id that no backup carries to another phone, creating it on first use. Resolves
 * to undefined if the keychain fails, so that the app still opens.
 */
export async function ensureDeviceId({
  secretStore,
  cryptography,
}: Pick<Services, 'secretStore' | 'cryptography'>): Promise<string | undefined> {
  try {
    const storedId = await secretStore.getSecret(DEVICE_ID_SECRET_KEY);
    if (storedId !== null) return storedId;
    const deviceId = cryptography.createId();
    await secretStore.setSecret(DEVICE_ID_SECRET_KEY, deviceId);
    return deviceId;
  } catch {
    return undefined;
  }
}
