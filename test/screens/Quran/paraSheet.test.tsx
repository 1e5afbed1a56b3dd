import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildCompleteParas,
  buildQuranCycle,
  buildReadingLog,
} from '../../support/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
} from '../../support/renderApp';

async function openParaSheet(name, options?) {
  const services = await renderApp(options);
  await openTab('quran');
  await pressButton(name);
  return services;
}

const PARTLY_READ_RECORDS = {
  quranCycles: [buildQuranCycle()],
  paraProgress: [{cycleId: 'cycle-1', para: 2, state: 'in_progress'}],
  readingLogs: [buildReadingLog({date: '2027-01-09', para: 2, pages: 8})],
};

it("shows the para's traditional name and pages read", async () => {
  await openParaSheet('Para 2: In progress', {records: PARTLY_READ_RECORDS});

  expect(screen.getByText('Sayaqul')).toBeOnTheScreen();
  expect(screen.getByText('8 of 20 pages')).toBeOnTheScreen();
});

it('logs the remaining pages for today when a para is marked done', async () => {
  const {repository} = await openParaSheet('Para 2: In progress', {
    today: '2027-01-10',
    records: PARTLY_READ_RECORDS,
  });

  await pressButton('Mark done');

  expect(
    screen.getByRole('button', {name: 'Para 2: Complete'}),
  ).toBeOnTheScreen();
  expect(repository.readCollection('readingLogs')).toMatchObject([
    {pages: 8},
    {date: '2027-01-10', para: 2, pages: 12},
  ]);
});

it('marks a para done without a reading with the switch off', async () => {
  const {repository} = await openParaSheet('Para 2: Not started');

  await pressSwitch('Also log the 20 pages left');
  await pressButton('Mark done');

  expect(repository.readAllRecords()).toMatchObject({
    paraProgress: [{para: 2, state: 'complete'}],
    readingLogs: [],
  });
});

it('reverts both the mark and its reading on undo', async () => {
  const {repository} = await openParaSheet('Para 2: In progress', {
    records: PARTLY_READ_RECORDS,
  });
  await pressButton('Mark done');

  await pressButton('Undo');

  expect(
    screen.getByRole('button', {name: 'Para 2: In progress'}),
  ).toBeOnTheScreen();
  expect(repository.readCollection('readingLogs')).toMatchObject([{pages: 8}]);
});

it('logs the remaining pages once for a double tap on Mark done', async () => {
  const {repository} = await openParaSheet('Para 2: Not started');
  const doneButton = screen.getByRole('button', {name: 'Mark done'});

  await act(async () => {
    fireEvent.press(doneButton);
    fireEvent.press(doneButton);
  });

  expect(repository.readCollection('readingLogs')).toHaveLength(1);
});

it('ends the completed state when a para is marked as not done', async () => {
  await openParaSheet('Para 12: Complete', {
    records: {
      quranCycles: [buildQuranCycle({completedAt: '2027-01-10'})],
      paraProgress: buildCompleteParas(30),
    },
  });

  await pressButton('Mark as not done');

  expect(screen.queryByText('Khatm complete')).toBeNull();
  expect(screen.getByText('29 of 30 paras')).toBeOnTheScreen();
});

it('moves the bookmark to the para', async () => {
  await openParaSheet('Para 7: Not started');

  await pressButton('Move bookmark here');

  expect(screen.getByText('Para 7')).toBeOnTheScreen();
});

it('opens the reading sheet on the para', async () => {
  const {repository} = await openParaSheet('Para 7: Not started');

  await pressButton('Log reading');
  enterText('Pages read', '3');
  await pressButton('Save');

  expect(repository.readCollection('readingLogs')).toMatchObject([
    {para: 7, pages: 3},
  ]);
});
