import {screen} from '@testing-library/react-native';
import {useColorScheme} from 'react-native';
import {palettes} from '../../src/utils/designTokens';
import {
  pressButton,
  pressRadio,
  pressTestId,
  renderApp,
  restartApp,
} from '../support/renderApp';

afterEach(() => {
  useColorScheme.mockReturnValue('light');
});

it("starts in the phone's language", async () => {
  await renderApp({settings: null, deviceLocale: 'ur-PK'});

  expect(screen.getByRole('radio', {name: 'اردو'})).toBeChecked();
});

it('turns right-to-left as soon as Urdu is picked', async () => {
  await renderApp({settings: null, deviceLocale: 'en-US'});

  await pressRadio('اردو');

  expect(screen.getByTestId('app-root')).toHaveStyle({direction: 'rtl'});
});

it('lays English out left-to-right on an Arabic phone', async () => {
  const {layoutDirection} = await renderApp({
    settings: null,
    deviceLocale: 'ar-SA',
  });

  await pressRadio('English');

  expect(screen.getByTestId('app-root')).toHaveStyle({direction: 'ltr'});
  expect(layoutDirection.setDirection).toHaveBeenLastCalledWith('ltr');
});

it('turns dark as soon as the dark theme is picked', async () => {
  await renderApp({settings: null});
  await pressButton('Continue');

  await pressRadio('Dark');

  expect(screen.getByTestId('app-root')).toHaveStyle({
    backgroundColor: palettes.dark.background,
  });
});

it.each([
  ['system', 'dark'],
  ['light', 'light'],
])('shows the %s theme on a dark phone as %s', async (theme, colorScheme) => {
  useColorScheme.mockReturnValue('dark');

  await renderApp({settings: {theme}});

  expect(screen.getByTestId('app-root')).toHaveStyle({
    backgroundColor: palettes[colorScheme].background,
  });
});

it("keeps a new user's first complete day across a restart", async () => {
  const services = await renderApp({settings: null});
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Skip and get started');
  for (const prayer of ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']) {
    await pressTestId(`prayer-chip-${prayer}`);
  }

  await restartApp(services);

  expect(screen.getByTestId('today-streak')).toHaveTextContent('1');
  expect(screen.getByTestId('today-rate')).toHaveTextContent('100%');
});
