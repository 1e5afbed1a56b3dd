import {screen} from '@testing-library/react-native';
import {buildCompleteDays, buildPrayerLog} from '../../support/recordBuilders';
import {
  changeAppState,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function renderPrayerScreen(options?) {
  const services = await renderApp(options);
  await openTab('prayer');
  return services;
}

function listSelectorDates() {
  return screen
    .getAllByRole('radio', {name: /of 5 prayed$/})
    .map(cell => cell.props.accessibilityLabel.split(', ')[1]);
}

describe('the day selector', () => {
  it('offers today and the 30 days before it', async () => {
    await renderPrayerScreen({today: '2027-01-10'});

    const dates = listSelectorDates();

    expect([dates[0], dates.at(-1), dates.length]).toEqual([
      '11 December 2026',
      '10 January',
      31,
    ]);
  });

  it('lists each date once after the clocks changed in Cairo', async () => {
    await renderPrayerScreen({
      timestamp: '2026-04-25T00:30:00+03:00',
      timeZone: 'Africa/Cairo',
    });

    expect(listSelectorDates().slice(-4)).toEqual([
      '22 April',
      '23 April',
      '24 April',
      '25 April',
    ]);
  });

  it('logs a prayer on the selected day', async () => {
    const {repository} = await renderPrayerScreen({today: '2027-01-10'});

    await pressRadio(/^Friday, 11 December 2026/);
    await pressRadio('Witr: Late (qada)');

    expect(repository.readCollection('prayerLogs')).toMatchObject([
      {date: '2026-12-11', prayer: 'witr', status: 'qada'},
    ]);
  });

  it('returns to today when the date changes', async () => {
    const {clock} = await renderPrayerScreen({today: '2027-01-10'});
    await pressRadio(/^Friday, 8 January/);
    clock.timestamp = '2027-01-11T05:30:00Z';

    await changeAppState('active');

    expect(
      screen.getByRole('radio', {name: /^Monday, 11 January/}),
    ).toBeChecked();
  });

  it('offers Taraweeh only on the days that were in Ramadan', async () => {
    await renderPrayerScreen({today: '2027-03-09'});
    expect(screen.queryByText('Taraweeh')).toBeNull();

    await pressRadio(/^Monday, 8 March/);

    expect(screen.getByText('Taraweeh')).toBeOnTheScreen();
  });
});

it('unsets a prayer when its selected status is pressed again', async () => {
  const {repository} = await renderPrayerScreen({
    records: {prayerLogs: [buildPrayerLog({prayer: 'asr', status: 'on_time'})]},
  });

  await pressRadio('Asr: On time');

  expect(repository.readCollection('prayerLogs')).toEqual([]);
});

it('completes the day with "Mark remaining"', async () => {
  await renderPrayerScreen();

  await pressButton('Mark remaining');

  expect(screen.getByTestId('prayer-streak')).toHaveTextContent('1');
  expect(screen.getByRole('button', {name: 'Mark remaining'})).toBeDisabled();
});

it('shows a dash for both rates before the first log', async () => {
  await renderPrayerScreen();

  expect(screen.getByTestId('prayer-rate-7')).toHaveTextContent('–');
  expect(screen.getByTestId('prayer-rate-30')).toHaveTextContent('–');
});

it('shows the streaks and rates in Arabic-Indic digits', async () => {
  await renderPrayerScreen({
    today: '2027-01-10',
    settings: {language: 'ar'},
    records: {
      prayerLogs: [
        ...buildCompleteDays('2027-01-01', '2027-01-07'),
        ...buildCompleteDays('2027-01-09', '2027-01-10'),
      ],
    },
  });

  expect(screen.getByTestId('prayer-streak')).toHaveTextContent('٢');
  expect(screen.getByTestId('prayer-best-streak')).toHaveTextContent('٧');
  expect(screen.getByTestId('prayer-rate-7')).toHaveTextContent('٨٦٪');
  expect(screen.getByTestId('prayer-rate-30')).toHaveTextContent('٩٠٪');
});

it('pages the history back to the first log and no further', async () => {
  await renderPrayerScreen({
    today: '2027-01-10',
    records: {prayerLogs: buildCompleteDays('2026-09-01', '2026-09-03')},
  });

  await pressButton('Earlier months');

  expect(screen.getByText('3 complete days')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Earlier months'})).toBeDisabled();
});
