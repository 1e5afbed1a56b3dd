import {screen} from '@testing-library/react-native';
import {buildQuranCycle, buildReadingLog} from '../../support/recordBuilders';
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from '../../support/renderApp';

async function openReadingHistory(readingLogs) {
  const services = await renderApp({
    today: '2027-01-10',
    records: {quranCycles: [buildQuranCycle()], readingLogs},
  });
  await openTab('quran');
  await pressButton('See all');
  return services;
}

it('groups the readings by day, newest first', async () => {
  await openReadingHistory([
    buildReadingLog({date: '2027-01-09', para: 1}),
    buildReadingLog({date: '2027-01-10', para: 2}),
    buildReadingLog({date: '2027-01-10', para: 3}),
  ]);

  const lines = screen.getAllByText(/^(Today|Yesterday) ·|^Para \d$/);

  expect(lines.map(line => line.props.children)).toEqual([
    "Today · 2 Sha'ban",
    'Para 3',
    'Para 2',
    "Yesterday · 1 Sha'ban",
    'Para 1',
  ]);
});

it('shows the edited pages after a save', async () => {
  await openReadingHistory([buildReadingLog({para: 1, pages: 10})]);

  await pressButton('10 pages');
  enterText('Pages read', '12.5');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: '12.5 pages'})).toBeOnTheScreen();
});

it('lists a deleted reading again after undo', async () => {
  await openReadingHistory([buildReadingLog({para: 1, pages: 10})]);
  await pressButton('10 pages');
  await pressButton('Delete this record');
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', {name: '10 pages'})).toBeOnTheScreen();
});

it('renders at most 30 of 1,000 readings', async () => {
  await openReadingHistory(
    Array.from({length: 1000}, () => buildReadingLog({para: 1})),
  );

  expect(screen.getAllByText('Para 1').length).toBeLessThanOrEqual(30);
});
