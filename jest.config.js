const ES_MODULE_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'lucide-react-native',
  'lodash-es',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!${ES_MODULE_PACKAGE_PREFIXES.join('|')})`,
  ],
  // The first render of a suite includes the Babel transform of React Native.
  testTimeout: 120_000,
};
