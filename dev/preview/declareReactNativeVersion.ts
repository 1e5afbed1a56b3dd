import {Platform} from 'react-native';

// Below React Native 0.87, react-native-gifted-charts requires a native gradient package on import.
Object.assign(Platform, {
  constants: {reactNativeVersion: {major: 0, minor: 87, patch: 0}},
});
