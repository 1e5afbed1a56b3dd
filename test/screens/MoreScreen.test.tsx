import {screen} from '@testing-library/react-native';
import {buildCharityRecord, buildGoal} from '../support/recordBuilders';
import {
  openMoreScreen,
  openTab,
  pressSwitch,
  renderApp,
} from '../support/renderApp';

it('summarizes each feature on its tile', async () => {
  await renderApp({
    today: '2027-01-10',
    records: {
      goals: [buildGoal(), buildGoal()],
      charityRecords: [buildCharityRecord()],
    },
  });

  await openTab('more');

  expect(screen.getByTestId('more-fasting')).toHaveTextContent(
    /Ramadan in 29 days/,
  );
  expect(screen.getByTestId('more-goals')).toHaveTextContent(/2 active/);
  expect(screen.getByTestId('more-charity')).toHaveTextContent(/1 record/);
  expect(screen.getByTestId('more-calendar')).toHaveTextContent(
    /2 Sha'ban 1448/,
  );
});

it.each([
  ['2027-02-12', /1 of 29 days/],
  ['2027-01-10', /1 day streak/],
])('updates the fasting tile after a fast on %s', async (today, summary) => {
  await renderApp({today});
  await openTab('more');
  await openTab('today');

  await pressSwitch('Fasting today');
  await openTab('more');

  expect(screen.getByTestId('more-fasting')).toHaveTextContent(summary);
});

it('says that records move to a new phone only by export', async () => {
  await renderApp();

  await openTab('more');

  expect(
    screen.getByText(/Export it before you change phones/),
  ).toBeOnTheScreen();
});

it('returns to the menu when its tab is pressed again', async () => {
  await renderApp();
  await openMoreScreen('fasting');

  await openTab('more');

  expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});
