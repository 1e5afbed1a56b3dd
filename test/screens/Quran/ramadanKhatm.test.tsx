import {screen} from '@testing-library/react-native';
import sumBy from 'lodash-es/sumBy';
import {listDates} from '../../../src/utils/localDate';
import {
  changeAppState,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  pressTestId,
  renderApp,
} from '../../support/renderApp';

async function advanceToDate(clock, date) {
  clock.timestamp = `${date}T12:00:00Z`;
  await changeAppState('active');
}

async function logSuggestedReading() {
  await pressTestId('quran-daily-progress');
  await pressButton('Save');
}

it('takes a new user through a khatm in Ramadan 1448 and into a second one', async () => {
  const {clock, repository} = await renderApp({today: '2027-02-08'});

  // 1 Ramadan: the finish date sets the daily goal.
  await openTab('quran');
  await pressButton(/^Finish by/);
  await pressRadio('End of Ramadan');
  expect(screen.getByText('21 pages a day needed')).toBeOnTheScreen();
  await pressButton('Save and set as daily goal');

  // 1 to 28 Ramadan: the suggested 21 pages a day, from Today.
  await openTab('today');
  for (const date of listDates({start: '2027-02-08', end: '2027-03-07'})) {
    await advanceToDate(clock, date);
    await logSuggestedReading();
    expect(screen.getByTestId('quran-daily-progress')).toHaveTextContent(
      '21 of 21 pages',
    );
  }
  await openTab('quran');
  expect(
    screen.getByText('At this pace you finish on 8 March.'),
  ).toBeOnTheScreen();

  // 29 Ramadan: the last 16 pages complete the khatm.
  await advanceToDate(clock, '2027-03-08');
  await pressButton('I have already read up to…');
  await pressButton('Para 29: In progress');
  await pressButton('Mark done up to para 29');
  await pressButton('Log reading');
  expect(screen.getByLabelText('Pages read')).toHaveDisplayValue('16');
  await pressSwitch('Mark para 30 done');
  await pressButton('Save');
  expect(
    screen.getByText(/^You finished all 30 paras in 29 days/),
  ).toBeOnTheScreen();
  expect(sumBy(repository.readCollection('readingLogs'), 'pages')).toBe(604);

  // The second khatm starts empty, with the daily goal and today's pages.
  await pressButton('Start new completion');
  expect(screen.getByText('0 of 30 paras')).toBeOnTheScreen();
  expect(screen.getByText('16 of 21 pages')).toBeOnTheScreen();
  await pressButton('Log reading');
  await pressButton('Save');
  expect(
    screen.getByRole('button', {name: 'Para 1: In progress'}),
  ).toBeOnTheScreen();

  // The history keeps the first khatm with its readings.
  await pressButton('Khatm 2');
  expect(screen.getByText('Khatm 2 · In progress')).toBeOnTheScreen();
  expect(screen.getByText('8 Feb – 8 Mar · 29 days')).toBeOnTheScreen();
  await pressButton('Khatm 1 · Completed');
  const [lastReading] = screen.getAllByRole('button', {name: 'Para 30'});
  expect(lastReading).toHaveTextContent(/16 pages/);
  expect(screen.queryByRole('button', {name: 'Para 1'})).toBeNull();
});
