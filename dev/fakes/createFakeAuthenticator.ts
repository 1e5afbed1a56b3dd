import type {
  AuthenticationResult,
  DeviceAuthenticator,
} from '../../src/services/DeviceAuthenticator';

export interface FakeAuthenticator extends DeviceAuthenticator {
  /** What the next prompt resolves. `unavailable` also stands for a device without a credential. */
  result: AuthenticationResult;
  promptCount: number;
}

export function createFakeAuthenticator(
  result: AuthenticationResult = 'authenticated',
): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    result,
    promptCount: 0,
    isAvailable: async () => authenticator.result !== 'unavailable',
    authenticate: async () => {
      authenticator.promptCount += 1;
      return authenticator.result;
    },
  };
  return authenticator;
}
