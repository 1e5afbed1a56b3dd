import {screen} from '@testing-library/react-native';
import {
  buildCompleteParas,
  buildQuranCycle,
  buildReadingLog,
} from '../../support/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openQuranTab(options?) {
  const services = await renderApp(options);
  await openTab('quran');
  return services;
}

async function submitDailyGoal(unit, target) {
  await pressButton(/Set a daily goal/);
  await pressRadio(unit);
  enterText(`${unit} a day`, target);
  await pressButton('Save');
}

describe('the daily goal', () => {
  it.each([
    ['0', 'Pages', 'Enter a number greater than 0.'],
    ['31', 'Paras', 'The Quran has 30 paras. Enter 30 or fewer.'],
    ['605', 'Pages', 'The Quran has 604 pages. Enter 604 or fewer.'],
  ])('refuses %s %s inline', async (target, unit, expectedError) => {
    const {repository} = await openQuranTab();

    await submitDailyGoal(unit, target);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(repository.readCollection('quranGoal')).toEqual([]);
  });

  it.each([
    ['30', 'Paras', '0 of 30 paras'],
    ['604', 'Pages', '0 of 604 pages'],
  ])(
    'accepts %s %s and shows it on Today',
    async (target, unit, expectedText) => {
      await openQuranTab();

      await submitDailyGoal(unit, target);
      await openTab('today');

      expect(screen.getByTestId('quran-daily-progress')).toHaveTextContent(
        expectedText,
      );
    },
  );

  it('can be removed', async () => {
    await openQuranTab({
      records: {quranGoal: [{unit: 'pages', dailyTarget: 4}]},
    });

    await pressButton(/Change daily goal/);
    await pressButton('Remove the daily goal');

    expect(screen.getByText('Set a daily goal')).toBeOnTheScreen();
  });
});

describe('the finish date', () => {
  it('sets a daily goal of 21 pages for 30 days', async () => {
    await openQuranTab({today: '2027-01-10'});

    await pressButton(/^Finish by/);
    await pressRadio('30 days');
    await pressButton('Save and set as daily goal');

    expect(screen.getByText('Finish by 8 February')).toBeOnTheScreen();
    expect(screen.getByText('0 of 21 pages')).toBeOnTheScreen();
  });

  it('keeps the daily goal when only the date is saved', async () => {
    const {repository} = await openQuranTab({
      today: '2027-01-10',
      records: {quranGoal: [{unit: 'paras', dailyTarget: 1}]},
    });

    await pressButton(/^Finish by/);
    await pressRadio('60 days');
    await pressButton('Save the date only');

    expect(repository.readAllRecords()).toMatchObject({
      quranCycles: [{targetDate: '2027-03-10'}],
      quranGoal: [{unit: 'paras', dailyTarget: 1}],
    });
  });

  it('shows a sentence once it has passed', async () => {
    await openQuranTab({
      today: '2027-01-10',
      records: {quranCycles: [buildQuranCycle({targetDate: '2027-01-09'})]},
    });

    expect(
      screen.getByText(
        'That date has passed. Pick a new one when you are ready.',
      ),
    ).toBeOnTheScreen();
  });

  it('is hidden when no page remains', async () => {
    await openQuranTab({
      records: {
        quranCycles: [buildQuranCycle({targetDate: '2027-02-01'})],
        paraProgress: buildCompleteParas(29),
        readingLogs: [buildReadingLog({para: 30, pages: 23})],
      },
    });

    expect(screen.getByText(/^Every page is read/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Finish by/)).toBeNull();
  });

  it('is projected as a sentence at a pace of zero', async () => {
    await openQuranTab({
      today: '2027-01-10',
      records: {
        quranCycles: [buildQuranCycle({startedAt: '2026-11-01'})],
        readingLogs: [buildReadingLog({date: '2026-11-01'})],
      },
    });

    expect(
      screen.getByText('Log a reading to see when you will finish.'),
    ).toBeOnTheScreen();
  });
});
