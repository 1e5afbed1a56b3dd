import {screen} from '@testing-library/react-native';
import {
  changeAppState,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
} from '../../support/renderApp';
import {openSettings} from './openSettings';

const LAHORE = {
  locationEnabled: true,
  city: 'Lahore',
  country: 'Pakistan',
  countryCode: 'PK',
};

it('requests no position without a tap, even while location is on', async () => {
  const {locationProvider} = await openSettings({settings: LAHORE});

  await changeAppState('active');

  expect(locationProvider.requestCount).toBe(0);
});

it('shows the city on Today once location is turned on', async () => {
  await openSettings();

  await pressSwitch('Location');
  await openTab('today');

  expect(screen.getByTestId('location-label')).toHaveTextContent(
    'Lahore, Pakistan',
  );
});

it('names the place in the UI language', async () => {
  await openSettings({settings: {...LAHORE, language: 'ur'}});

  expect(screen.getByText('لاہور، پاکستان')).toBeOnTheScreen();
});

it('shows that it is searching until the position arrives', async () => {
  const {locationProvider} = await openSettings();
  locationProvider.requestPosition = () => new Promise(() => {});

  await pressSwitch('Location');

  expect(screen.getByText('Finding your city…')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Location'})).toBeDisabled();
});

it('offers the system settings after a denial', async () => {
  const {locationProvider} = await openSettings();
  locationProvider.result = {status: 'denied'};
  await pressSwitch('Location');

  await pressButton('Open settings');

  expect(locationProvider.settingsOpenCount).toBe(1);
});

it.each([
  [{status: 'timeout'}, /took too long/],
  [{status: 'unavailable'}, /could not be found/],
  [
    {status: 'located', coordinates: {latitude: -40, longitude: -130}},
    /No city was found/,
  ],
])(
  'keeps the city and says why after a refresh gives %j',
  async (result, message) => {
    const {locationProvider} = await openSettings({settings: LAHORE});
    locationProvider.result = result;

    await pressButton('Refresh');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByText('Lahore, Pakistan')).toBeOnTheScreen();
  },
);

it('shows "Location off" once location is turned off', async () => {
  await openSettings({settings: LAHORE});

  await pressSwitch('Location');

  expect(screen.getByText('Location off')).toBeOnTheScreen();
});

it('carries the city from first launch to Today', async () => {
  await renderApp({settings: null});
  await pressButton('Continue');
  await pressButton('Continue');

  await pressSwitch('Location');
  await pressButton('Get started');

  expect(screen.getByTestId('location-label')).toHaveTextContent(
    'Lahore, Pakistan',
  );
});
