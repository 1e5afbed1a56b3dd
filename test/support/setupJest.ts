import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// A warning from React, React Native or a library fails the test that causes it.
beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const messages = ['error', 'warn'].flatMap(level =>
    jest.spyOn(console, level).mock.calls.splice(0),
  );
  if (messages.length > 0) {
    throw new Error(`Unexpected console output: ${messages.join('\n')}`);
  }
});
