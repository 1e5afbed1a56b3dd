import {Platform} from 'react-native';
import * as Keychain from 'react-native-keychain';
import {v4 as generateUuid} from 'uuid';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '../DeviceAuthenticator';

const MIN_ANDROID_API_WITH_PASSCODE_PROMPT = 30;

function getAccessControl(): Keychain.ACCESS_CONTROL {
  return Platform.OS === 'android' &&
    Platform.Version < MIN_ANDROID_API_WITH_PASSCODE_PROMPT
    ? Keychain.ACCESS_CONTROL.BIOMETRY_ANY
    : Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
}

/**
 * The library prompts only on access to a protected item, so this creates one
 * that holds no secret, accesses it and deletes it.
 */
async function accessProtectedItem(
  prompt: AuthenticationPrompt,
): Promise<boolean> {
  // A cancelled write leaves an Android key that a reset cannot delete and a
  // passcode removal invalidates. A unique service never reuses such a key.
  const service = `journal-lock.${generateUuid()}`;
  const options = {
    service,
    accessControl: getAccessControl(),
    authenticationPrompt: {title: prompt.title, cancel: prompt.cancelLabel},
  };

  try {
    const writeResult = await Keychain.setGenericPassword('unused', 'unused', {
      ...options,
      accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Without `storage`, Android can select a cipher that never prompts.
      storage: Keychain.STORAGE_TYPE.AES_GCM,
    });
    // Android prompts on the write, iOS only on a read.
    return Platform.OS === 'android'
      ? writeResult !== false
      : (await Keychain.getGenericPassword(options)) !== false;
  } finally {
    await Keychain.resetGenericPassword({service});
  }
}

async function isAvailable(): Promise<boolean> {
  try {
    return (
      (await Keychain.isPasscodeAuthAvailable()) ||
      (await Keychain.getSupportedBiometryType()) !== null
    );
  } catch {
    return false;
  }
}

async function authenticate(
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  if (!(await isAvailable())) {
    return 'unavailable';
  }
  try {
    return (await accessProtectedItem(prompt)) ? 'authenticated' : 'failed';
  } catch (error) {
    const {code} = error as {code?: string};
    return code === Keychain.ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed';
  }
}

export const keychainAuthenticator: DeviceAuthenticator = {
  isAvailable,
  authenticate,
};
