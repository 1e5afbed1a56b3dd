import {screen} from '@testing-library/react-native';
import {buildCompleteDays, buildPrayerLog} from '../../support/recordBuilders';
import {
  advanceTime,
  changeAppState,
  openTab,
  pressButton,
  renderApp,
} from '../../support/renderApp';

function countChangedRows(database) {
  return database.exec('SELECT total_changes()')[0].values[0][0];
}

it('cycles a chip through on time, qada, missed and unset', async () => {
  await renderApp();

  await pressButton('Fajr: Not yet');
  await pressButton('Fajr: On time');
  await pressButton('Fajr: Late (qada)');
  await pressButton('Fajr: Missed');

  expect(screen.getByRole('button', {name: 'Fajr: Not yet'})).toBeOnTheScreen();
});

it('writes one row and reads none on a tap', async () => {
  const {database, driver} = await renderApp({
    records: {prayerLogs: buildCompleteDays('2026-10-01', '2027-01-09')},
  });
  const previousRowCount = countChangedRows(database);
  const executeSpy = jest.spyOn(driver, 'execute');

  await pressButton('Fajr: Not yet');

  expect(countChangedRows(database) - previousRowCount).toBe(1);
  expect(executeSpy).not.toHaveBeenCalled();
});

it('writes a best streak of one as "1 day"', async () => {
  await renderApp({records: {prayerLogs: buildCompleteDays('2027-01-09')}});

  expect(screen.getByText('Best: 1 day')).toBeOnTheScreen();
});

describe('at midnight', () => {
  it('logs a tap on the new date when the app resumes at 05:30', async () => {
    const {clock, repository} = await renderApp({
      timestamp: '2027-01-10T23:59:00Z',
    });
    await changeAppState('background');
    clock.timestamp = '2027-01-11T05:30:00Z';
    await changeAppState('active');

    await pressButton('Fajr: Not yet');

    expect(repository.readCollection('prayerLogs')).toMatchObject([
      {date: '2027-01-11', prayer: 'fajr'},
    ]);
  });

  it('moves to the new date while the app stays in the foreground', async () => {
    jest.setSystemTime(new Date('2027-01-10T23:59:50Z'));
    const {clock} = await renderApp({timestamp: '2027-01-10T23:59:50Z'});
    clock.timestamp = '2027-01-11T00:00:00Z';

    await advanceTime(10_000);

    expect(screen.getByText('Monday, 11 January 2027')).toBeOnTheScreen();
  });
});

describe('when the write fails', () => {
  async function failChipTap() {
    const {driver} = await renderApp();
    driver.failsWrites = true;
    await pressButton('Fajr: Not yet');
    driver.failsWrites = false;
  }

  it('reports the error and keeps the old status', async () => {
    await failChipTap();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^That could not be saved/,
    );
    expect(
      screen.getByRole('button', {name: 'Fajr: Not yet'}),
    ).toBeOnTheScreen();
  });

  it('removes the error after a successful tap', async () => {
    await failChipTap();

    await pressButton('Fajr: Not yet');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('does not carry the error to another screen', async () => {
    await failChipTap();

    await openTab('more');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('after a chip is cleared', () => {
  async function clearMissedFajr() {
    await renderApp({
      records: {
        prayerLogs: [buildPrayerLog({prayer: 'fajr', status: 'missed'})],
      },
    });
    await pressButton('Fajr: Missed');
  }

  it('restores the status on undo within 5 seconds', async () => {
    await clearMissedFajr();
    await advanceTime(4_800);

    await pressButton('Undo');

    expect(
      screen.getByRole('button', {name: 'Fajr: Missed'}),
    ).toBeOnTheScreen();
  });

  it('withdraws the undo offer after 5 seconds', async () => {
    await clearMissedFajr();

    await advanceTime(5_000);

    expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
  });
});
