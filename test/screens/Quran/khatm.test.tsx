import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildCompleteParas,
  buildQuranCycle,
} from '../../support/recordBuilders';
import {
  openTab,
  pressButton,
  pressTestId,
  renderApp,
  restartApp,
} from '../../support/renderApp';

async function openQuranTab(options?) {
  const services = await renderApp(options);
  await openTab('quran');
  return services;
}

const LAST_PARA_RECORDS = {
  quranCycles: [buildQuranCycle()],
  paraProgress: buildCompleteParas(29),
};

it('invites the first para, goal and reading before the first cycle', async () => {
  await openQuranTab();

  expect(screen.getByText(/^Tap a para \(juz\) to begin/)).toBeOnTheScreen();
  expect(screen.getByText('Set a daily goal')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Log your first reading'}),
  ).toBeOnTheScreen();
});

it('shows an empty history during the first khatm', async () => {
  await openQuranTab({records: LAST_PARA_RECORDS});

  await pressButton('Khatm 1');

  expect(screen.getByText('Your first khatm is ahead')).toBeOnTheScreen();
});

it('marks the paras already read as done without logging pages', async () => {
  const {repository} = await openQuranTab();

  await pressButton('I have already read up to…');
  await pressButton('Para 10: Not started');
  await pressButton('Mark done up to para 10');

  expect(screen.getByText('10 of 30 paras')).toBeOnTheScreen();
  expect(repository.readCollection('readingLogs')).toEqual([]);
});

it('does not repeat the celebration after a restart', async () => {
  const services = await openQuranTab({records: LAST_PARA_RECORDS});
  await pressButton('Para 30: Not started');
  await pressButton('Mark done');

  await restartApp(services);
  await openTab('quran');

  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(screen.getByText('Khatm complete')).toBeOnTheScreen();
});

it('does not celebrate when the write of the 30th para fails', async () => {
  const {driver} = await openQuranTab({records: LAST_PARA_RECORDS});
  await pressButton('Para 30: Not started');
  driver.failsWrites = true;

  await pressButton('Mark done');

  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
});

it('starts one cycle for a double tap on the completed card', async () => {
  const {repository} = await openQuranTab({
    records: {
      quranCycles: [buildQuranCycle({completedAt: '2027-01-10'})],
      paraProgress: buildCompleteParas(30),
    },
  });
  const startButton = screen.getByRole('button', {
    name: 'Start new completion',
  });

  await act(async () => {
    fireEvent.press(startButton);
    fireEvent.press(startButton);
  });

  expect(repository.readCollection('quranCycles')).toHaveLength(2);
});

it('keeps an unfinished cycle when the confirmation is cancelled', async () => {
  const {repository} = await openQuranTab({records: LAST_PARA_RECORDS});

  await pressButton('Start new completion');
  await pressButton('Cancel');

  expect(repository.readCollection('quranCycles')).toHaveLength(1);
});

it('lists a confirmed restart as an unfinished khatm', async () => {
  await openQuranTab({records: LAST_PARA_RECORDS});

  await pressButton('Start new completion');
  await pressTestId('dialog-confirm');
  await pressButton('Khatm 2');

  expect(
    screen.getByRole('button', {name: 'Khatm 1 · Unfinished'}),
  ).toHaveTextContent(/29 of 30 paras/);
});
