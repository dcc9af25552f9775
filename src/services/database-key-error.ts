/** A database exists, but the keychain holds no key that decrypts it. */
export class DatabaseKeyError extends Error {
  override readonly name = 'DatabaseKeyError';
}
