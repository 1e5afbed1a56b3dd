import * as Keychain from 'react-native-keychain';
import {keychainAuthenticator} from '../../../src/services/device/keychainAuthenticator';
import {mockAndroidPlatform} from './mockPlatform';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  isPasscodeAuthAvailable: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const prompt = {title: 'Unlock your journal', cancelLabel: 'Not now'};

function buildKeychainError(code: string) {
  return Object.assign(new Error(code), {code});
}

function getWriteOptions() {
  return keychain.setGenericPassword.mock.calls[0][2];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  keychain.isPasscodeAuthAvailable.mockResolvedValue(true);
  keychain.getSupportedBiometryType.mockResolvedValue(null);
  keychain.setGenericPassword.mockResolvedValue({
    service: '',
    storage: 'keychain',
  });
  keychain.getGenericPassword.mockResolvedValue({
    service: '',
    storage: 'keychain',
    username: 'unused',
    password: 'unused',
  });
});

describe('isAvailable', () => {
  it('is true with only a passcode', async () => {
    expect(await keychainAuthenticator.isAvailable()).toBe(true);
  });

  it('is true with only a biometric', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);
    keychain.getSupportedBiometryType.mockResolvedValue(
      Keychain.BIOMETRY_TYPE.FINGERPRINT,
    );

    expect(await keychainAuthenticator.isAvailable()).toBe(true);
  });

  it('is false with neither', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

    expect(await keychainAuthenticator.isAvailable()).toBe(false);
  });

  it('is false when the check rejects', async () => {
    keychain.isPasscodeAuthAvailable.mockRejectedValue(
      buildKeychainError('E_INTERNAL_ERROR'),
    );

    expect(await keychainAuthenticator.isAvailable()).toBe(false);
  });
});

describe('authenticate on iOS, where the read prompts', () => {
  it('authenticates when the item is read', async () => {
    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      'authenticated',
    );
  });

  it('reads the item that it wrote, with the given prompt', async () => {
    await keychainAuthenticator.authenticate(prompt);

    expect(keychain.getGenericPassword).toHaveBeenCalledWith({
      service: getWriteOptions()?.service,
      accessControl: 'BiometryAnyOrDevicePasscode',
      authenticationPrompt: {title: 'Unlock your journal', cancel: 'Not now'},
    });
  });

  it('is unavailable without a biometric or passcode', async () => {
    keychain.isPasscodeAuthAvailable.mockResolvedValue(false);

    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      'unavailable',
    );
  });

  it('fails when the read finds no item', async () => {
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await keychainAuthenticator.authenticate(prompt)).toBe('failed');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
  ])('reports %s as %s', async (code, expectedResult) => {
    keychain.getGenericPassword.mockRejectedValue(buildKeychainError(code));

    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      expectedResult,
    );
  });

  it('deletes the item after a cancellation', async () => {
    keychain.getGenericPassword.mockRejectedValue(
      buildKeychainError('E_AUTH_CANCELED'),
    );

    await keychainAuthenticator.authenticate(prompt);

    expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
      service: getWriteOptions()?.service,
    });
  });
});

describe('authenticate on Android, where the write prompts', () => {
  beforeEach(() => mockAndroidPlatform());

  it('authenticates without a read', async () => {
    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      'authenticated',
    );
    expect(keychain.getGenericPassword).not.toHaveBeenCalled();
  });

  it('writes with the cipher that requires authentication', async () => {
    await keychainAuthenticator.authenticate(prompt);

    expect(getWriteOptions()?.storage).toBe('KeystoreAESGCM');
  });

  it.each([
    [29, 'BiometryAny'],
    [30, 'BiometryAnyOrDevicePasscode'],
  ])(
    'at API %d uses the access control %s',
    async (apiLevel, expectedAccessControl) => {
      mockAndroidPlatform(apiLevel);

      await keychainAuthenticator.authenticate(prompt);

      expect(getWriteOptions()?.accessControl).toBe(expectedAccessControl);
    },
  );

  it('fails when the write returns false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    expect(await keychainAuthenticator.authenticate(prompt)).toBe('failed');
  });

  it.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
  ])('reports %s as %s', async (code, expectedResult) => {
    keychain.setGenericPassword.mockRejectedValue(buildKeychainError(code));

    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      expectedResult,
    );
  });

  it('authenticates after the key of a cancelled attempt was invalidated', async () => {
    keychain.setGenericPassword.mockRejectedValueOnce(
      buildKeychainError('E_AUTH_CANCELED'),
    );
    await keychainAuthenticator.authenticate(prompt);
    const invalidatedService = getWriteOptions()?.service;
    keychain.setGenericPassword.mockImplementation(
      async (_username, _password, options) => {
        if (options?.service === invalidatedService) {
          throw buildKeychainError('E_AUTH_INVALIDATED');
        }
        return {service: '', storage: Keychain.STORAGE_TYPE.AES_GCM};
      },
    );

    expect(await keychainAuthenticator.authenticate(prompt)).toBe(
      'authenticated',
    );
  });
});
