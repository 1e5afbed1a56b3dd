import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildCompleteParas,
  buildQuranCycle,
  buildReadingLog,
} from '../../support/recordBuilders';
import {
  changeAppState,
  enterText,
  pressButton,
  pressRadio,
  pressSwitch,
  pressTestId,
  renderApp,
} from '../../support/renderApp';

async function openReadingSheet(options?) {
  const services = await renderApp(options);
  await pressTestId('quran-daily-progress');
  return services;
}

it('logs the daily goal in the current para with two taps from Today', async () => {
  const {repository} = await renderApp({
    today: '2027-01-10',
    records: {
      quranCycles: [buildQuranCycle({bookmarkPara: 12})],
      quranGoal: [{unit: 'pages', dailyTarget: 4}],
    },
  });

  await pressButton(/0 of 4 pages/);
  await pressButton('Save');

  expect(screen.getByTestId('quran-daily-progress')).toHaveTextContent(
    '4 of 4 pages',
  );
  expect(repository.readCollection('readingLogs')).toMatchObject([
    {date: '2027-01-10', para: 12, pages: 4},
  ]);
});

it("starts with the last reading day's pages when there is no goal", async () => {
  await openReadingSheet({
    today: '2027-01-10',
    records: {
      quranCycles: [buildQuranCycle()],
      readingLogs: [
        buildReadingLog({date: '2027-01-09', para: 1, pages: 1}),
        buildReadingLog({date: '2027-01-09', para: 2, pages: 9}),
      ],
    },
  });

  expect(screen.getByLabelText('Pages read')).toHaveDisplayValue('10');
});

it('logs ١٢ pages as 12', async () => {
  await openReadingSheet();

  enterText('Pages read', '١٢');
  await pressButton('Save');

  expect(screen.getByTestId('quran-daily-progress')).toHaveTextContent(
    '12 pages',
  );
});

it('refuses 605 pages inline', async () => {
  const {repository} = await openReadingSheet();

  enterText('Pages read', '605');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The Quran has 604 pages. Enter 604 or fewer.',
  );
  expect(repository.readCollection('readingLogs')).toEqual([]);
});

it.each([
  ['Quarter', '5.25'],
  ['Half', '10.5'],
  ['Three quarters', '15.75'],
  ['The rest', '17'],
])(
  'fills "%s" of para 1, after 4 pages, as %s',
  async (label, expectedText) => {
    await openReadingSheet({
      records: {
        quranCycles: [buildQuranCycle()],
        readingLogs: [buildReadingLog({para: 1, pages: 4})],
      },
    });

    await pressRadio(label);

    expect(screen.getByLabelText('Pages read')).toHaveDisplayValue(
      expectedText,
    );
  },
);

it('leads with the fractions of a para while the goal is in paras', async () => {
  await openReadingSheet({
    records: {quranGoal: [{unit: 'paras', dailyTarget: 1}]},
  });

  const [firstLabel] = screen.getAllByText(/^(Part of the para|Pages read)$/);

  expect(firstLabel).toHaveTextContent('Part of the para');
});

it('continues a reading that exceeds its para in the next para', async () => {
  const {repository} = await openReadingSheet();

  enterText('Pages read', '25');
  await pressButton('Save');

  expect(repository.readCollection('readingLogs')).toMatchObject([
    {para: 1, pages: 21},
    {para: 2, pages: 4},
  ]);
});

it('keeps the excess in the chosen para with the switch off', async () => {
  const {repository} = await openReadingSheet();

  enterText('Pages read', '25');
  await pressSwitch('Continue into para 2');
  await pressButton('Save');

  expect(repository.readCollection('readingLogs')).toMatchObject([
    {para: 1, pages: 25},
  ]);
});

it('logs one reading for a double tap on Save', async () => {
  const {repository} = await openReadingSheet();
  enterText('Pages read', '4');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(repository.readCollection('readingLogs')).toHaveLength(1);
});

it('reports a failed write and keeps the typed pages', async () => {
  const {driver} = await openReadingSheet();
  enterText('Pages read', '4');
  driver.failsWrites = true;

  await pressButton('Save');

  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Pages read')).toHaveDisplayValue('4');
});

it('asks before it discards typed pages', async () => {
  await openReadingSheet();
  enterText('Pages read', '4');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the date that the sheet was opened for after midnight', async () => {
  const {clock, repository} = await openReadingSheet({today: '2027-01-10'});
  enterText('Pages read', '4');

  clock.timestamp = '2027-01-11T00:05:00Z';
  await changeAppState('active');
  await pressButton('Save');

  expect(repository.readCollection('readingLogs')).toMatchObject([
    {date: '2027-01-10'},
  ]);
});

it('offers a new khatm for a reading after a completed one', async () => {
  const {repository} = await openReadingSheet({
    records: {
      quranCycles: [
        buildQuranCycle({completedAt: '2027-01-10', bookmarkPara: 30}),
      ],
      paraProgress: buildCompleteParas(30),
      quranGoal: [{unit: 'paras', dailyTarget: 1}],
    },
  });

  await pressButton('Start new completion');
  await pressButton('Save');

  const [, newCycle] = repository.readCollection('quranCycles');
  expect(repository.readLatestReadingLogs(10, newCycle.id)).toMatchObject([
    {para: 1, pages: 21},
  ]);
});
