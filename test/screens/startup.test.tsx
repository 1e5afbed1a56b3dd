import {screen} from '@testing-library/react-native';
import {createTestServices} from '../support/createTestServices';
import {buildCompleteDays} from '../support/recordBuilders';
import {
  changeAppState,
  launchApp,
  pressButton,
  renderApp,
} from '../support/renderApp';

describe('after a failed start-up read', () => {
  async function launchWithFailingReads(options?) {
    const services = await createTestServices(options);
    services.driver.failsReads = true;
    await launchApp(services);
    services.driver.failsReads = false;
    return services;
  }

  it('shows the error screen, not an empty app', async () => {
    await launchWithFailingReads();

    expect(
      screen.getByRole('heading', {name: 'Your records could not be opened'}),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('tab-today')).toBeNull();
  });

  it('leaves every row in the database', async () => {
    const {repository} = await launchWithFailingReads({
      records: {prayerLogs: buildCompleteDays('2027-01-08', '2027-01-10')},
    });

    expect(repository.readCollection('prayerLogs')).toHaveLength(15);
  });

  it('opens the records on a retry', async () => {
    await launchWithFailingReads({
      today: '2027-01-10',
      records: {prayerLogs: buildCompleteDays('2027-01-08', '2027-01-10')},
    });

    await pressButton('Try again');

    expect(screen.getByTestId('today-streak')).toHaveTextContent('3');
  });

  it("explains the error in the phone's language", async () => {
    await launchWithFailingReads({deviceLocale: 'ar-SA'});

    expect(screen.getByTestId('app-root')).toHaveStyle({direction: 'rtl'});
    expect(screen.queryByText('Try again')).toBeNull();
  });
});

it('shows the error screen when the database does not open', async () => {
  const services = await createTestServices();

  await launchApp({
    ...services,
    openRepository: () => Promise.reject(new Error('SQLITE_CANTOPEN')),
  });

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});

it('asks for an update when the database has a newer version', async () => {
  const services = await createTestServices();
  services.database.run('PRAGMA user_version = 999');

  await launchApp(services);

  expect(screen.getByText('Please update Thabat')).toBeOnTheScreen();
});

describe('after an error in a running app', () => {
  async function failReloadAtMidnight() {
    const {clock, driver} = await renderApp({today: '2027-01-10'});
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    driver.failsReads = true;
    clock.timestamp = '2027-01-11T05:30:00Z';
    await changeAppState('active');
    driver.failsReads = false;
    consoleError.mockRestore();
  }

  it('shows the recovery screen', async () => {
    await failReloadAtMidnight();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to the current day on a retry', async () => {
    await failReloadAtMidnight();

    await pressButton('Try again');

    expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
  });
});
