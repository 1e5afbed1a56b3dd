export type AuthenticationResult =
  'authenticated' | 'cancelled' | 'failed' | 'unavailable';

export interface AuthenticationPrompt {
  title: string;
  cancelLabel: string;
}

export interface DeviceAuthenticator {
  /** Whether the device has a usable biometric or passcode. Never rejects. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt. Never rejects. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
