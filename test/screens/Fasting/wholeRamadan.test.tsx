import {screen} from '@testing-library/react-native';
import {listDates} from '../../../src/utils/localDate';
import {
  changeAppState,
  openMoreScreen,
  openTab,
  pressButton,
  pressSwitch,
  renderApp,
} from '../../support/renderApp';

/** Resumes the app on each date from `start` to `end`, and runs `action` on Today. */
async function repeatDaily(clock, start, end, action) {
  for (const date of listDates({start, end})) {
    clock.timestamp = `${date}T19:00:00Z`;
    await changeAppState('active');
    await action();
  }
}

async function recordFast() {
  await pressSwitch('Fasting today');
}

async function recordMakeupFast() {
  await recordFast();
  await pressButton('Count as make-up');
}

async function excuseToday() {
  await openTab('prayer');
  await pressButton('Excused day');
  await pressButton('Save');
  await openTab('today');
}

async function continueExcuse() {
  await pressButton('Still excused');
}

async function readFastingScreen() {
  await openMoreScreen('fasting');
  const texts = ['ramadan-tally', 'fasting-streak', 'makeup-fast-count'].map(
    testID => screen.getByTestId(testID).props.children,
  );
  await pressButton('Back');
  await openTab('today');
  return texts;
}

it('keeps the tally, streak and balance right through Ramadan 1448 and six make-up fasts', async () => {
  const {clock} = await renderApp({today: '2027-02-08'});

  await repeatDaily(clock, '2027-02-08', '2027-02-17', recordFast);
  expect(await readFastingScreen()).toEqual([
    '10 of 29 days',
    '10 day streak',
    '0 fasts to make up',
  ]);

  await repeatDaily(clock, '2027-02-18', '2027-02-18', excuseToday);
  await repeatDaily(clock, '2027-02-19', '2027-02-23', continueExcuse);
  expect(await readFastingScreen()).toEqual([
    '10 of 29 days',
    '10 day streak',
    '6 fasts to make up',
  ]);

  await repeatDaily(clock, '2027-02-24', '2027-03-08', recordFast);
  expect(await readFastingScreen()).toEqual([
    '23 of 29 days',
    '23 day streak',
    '6 fasts to make up',
  ]);

  await repeatDaily(clock, '2027-03-10', '2027-03-11', recordMakeupFast);
  expect(await readFastingScreen()).toEqual([
    '23 of 29 days',
    '2 day streak',
    '4 fasts to make up',
  ]);

  await repeatDaily(clock, '2027-03-12', '2027-03-15', recordMakeupFast);
  expect(await readFastingScreen()).toEqual([
    '23 of 29 days',
    '6 day streak',
    '0 fasts to make up',
  ]);
});
