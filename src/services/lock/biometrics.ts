/** `unsupported` includes an iPhone on which the user has denied Face ID to this app. */
export type BiometricsAvailability = 'available' | 'not_enrolled' | 'unsupported';

/**
 * `failed` includes a cancelled prompt, because Android reports no single mismatch.
 * `passcode_required` means that biometrics cannot be used, or that the user chose the passcode.
 * `no_screen_lock` means that the phone has neither biometrics nor a passcode.
 */
export type AuthenticationResult = 'success' | 'failed' | 'passcode_required' | 'no_screen_lock';

export interface AuthenticationRequest {
  promptMessage: string;
  /** Whether the phone's passcode is accepted too. */
  allowsPasscode: boolean;
}

export interface Biometrics {
  getAvailability(): Promise<BiometricsAvailability>;
  authenticate(request: AuthenticationRequest): Promise<AuthenticationResult>;
}
