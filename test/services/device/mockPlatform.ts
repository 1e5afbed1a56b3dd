import {Platform} from 'react-native';

/** Jest's React Native preset runs as iOS. `jest.restoreAllMocks` reverts this. */
export function mockAndroidPlatform(apiLevel = 35) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
