import {screen} from '@testing-library/react-native';
import {
  changeAppState,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  restartApp,
} from '../../support/renderApp';
import {openSettings} from './openSettings';

it('switches to Urdu and right-to-left at once', async () => {
  const {layoutDirection} = await openSettings();

  await pressButton(/^Language/);
  await pressRadio('اردو');

  expect(screen.getByRole('heading', {name: 'زبان'})).toBeOnTheScreen();
  expect(screen.getByTestId('app-root')).toHaveStyle({direction: 'rtl'});
  expect(layoutDirection.setDirection).toHaveBeenLastCalledWith('rtl');
});

it('stores the chosen theme', async () => {
  const {repository} = await openSettings();

  await pressButton(/^Theme/);
  await pressRadio('Dark');

  expect(repository.readCollection('settings')).toMatchObject([
    {theme: 'dark'},
  ]);
});

it('shows the effect of the Hijri adjustment', async () => {
  await openSettings({today: '2026-02-19'});

  await pressButton('Decrease Hijri adjustment');

  expect(screen.getByText('Today is 1 Ramadan')).toBeOnTheScreen();
});

it.each([
  [2, 'Increase Hijri adjustment'],
  [-2, 'Decrease Hijri adjustment'],
])('stops the Hijri adjustment at %i', async (hijriOffset, name) => {
  await openSettings({settings: {hijriOffset}});

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

it('keeps Taraweeh on outside Ramadan across a restart', async () => {
  const services = await openSettings({today: '2027-01-10'});

  await pressSwitch('Taraweeh');
  await restartApp(services);

  expect(screen.getByRole('button', {name: /^Taraweeh:/})).toBeOnTheScreen();
});

it('reports a failed write and leaves the switch as it was', async () => {
  const {driver} = await openSettings();
  driver.failsWrites = true;

  await pressSwitch('Taraweeh');

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('switch', {name: 'Taraweeh'})).not.toBeChecked();
});

it('shows the version, the privacy promise and the credits in About', async () => {
  await openSettings();

  await pressButton('About');

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText('Our privacy promise')).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
});

describe('the journal lock switch', () => {
  it.each([
    {isOn: false, authResult: 'authenticated', expected: true},
    {isOn: false, authResult: 'cancelled', expected: false},
    {isOn: true, authResult: 'authenticated', expected: false},
    {isOn: true, authResult: 'cancelled', expected: true},
    {isOn: true, authResult: 'failed', expected: true},
  ])(
    'goes from $isOn to $expected when the prompt is $authResult',
    async ({isOn, authResult, expected}) => {
      const {repository} = await openSettings({
        authResult,
        settings: {journalLock: isOn},
      });

      await pressSwitch('Journal lock');

      expect(repository.readCollection('settings')).toMatchObject([
        {journalLock: expected},
      ]);
    },
  );

  it('does not unlock the journal by its own prompt', async () => {
    const {authenticator} = await openSettings();
    await pressSwitch('Journal lock');
    authenticator.result = 'cancelled';

    await openTab('journal');

    expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  });

  it('is disabled, with a hint, on a device without a credential', async () => {
    await openSettings({authResult: 'unavailable'});

    expect(screen.getByRole('switch', {name: 'Journal lock'})).toBeDisabled();
    expect(screen.getByText(/Set up a passcode/)).toBeOnTheScreen();
  });

  it('is enabled on return from setting up a credential', async () => {
    const {authenticator} = await openSettings({authResult: 'unavailable'});

    authenticator.result = 'authenticated';
    await changeAppState('active');

    expect(screen.getByRole('switch', {name: 'Journal lock'})).toBeEnabled();
  });
});
