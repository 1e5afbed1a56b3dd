import {screen} from '@testing-library/react-native';
import {buildGoal} from '../../support/recordBuilders';
import {
  enterText,
  openMoreScreen,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openGoals(goals = []) {
  const services = await renderApp({today: '2027-01-10', records: {goals}});
  await openMoreScreen('goals');
  return services;
}

it('shows the three active goals that are due soonest on Today', async () => {
  await renderApp({
    records: {
      goals: [
        buildGoal({title: 'Goal undated', dueDate: null}),
        buildGoal({title: 'Goal March', dueDate: '2027-03-01'}),
        buildGoal({
          title: 'Goal archived',
          dueDate: '2027-01-11',
          status: 'archived',
        }),
        buildGoal({title: 'Goal April', dueDate: '2027-04-01'}),
        buildGoal({title: 'Goal February', dueDate: '2027-02-01'}),
      ],
    },
  });

  const titles = screen.getAllByText(/^Goal /);

  expect(titles.map(title => title.props.children)).toEqual([
    'Goal February',
    'Goal March',
    'Goal April',
  ]);
});

it.each([
  ['2027-01-09', 'Was due 9 January'],
  ['2027-01-10', 'Due 10 January · today'],
  ['2027-01-11', 'Due 11 January · 1 day left'],
])('describes the due date %s as "%s"', async (dueDate, expectedText) => {
  await renderApp({
    today: '2027-01-10',
    records: {goals: [buildGoal({dueDate})]},
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('adds progress from Today', async () => {
  await renderApp({records: {goals: [buildGoal({target: 10, progress: 3})]}});

  await pressButton(/^Add progress/);
  await pressRadio('2');
  await pressButton('Add');

  expect(screen.getByText('5/10')).toBeOnTheScreen();
});

it('celebrates a target of 0.8 after adding 0.1 to 0.7', async () => {
  await renderApp({
    records: {goals: [buildGoal({target: 0.8, progress: 0.7})]},
  });

  await pressButton(/^Add progress/);
  enterText('How much to add', '0.1');
  await pressButton('Add');

  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
});

it('does not celebrate when the write of the last progress fails', async () => {
  const {driver} = await renderApp({
    records: {goals: [buildGoal({target: 10, progress: 9})]},
  });
  await pressButton(/^Add progress/);
  driver.failsWrites = true;

  await pressButton('Add');

  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
});

it('creates a goal from a suggestion', async () => {
  await openGoals([]);

  await pressButton('Memorise Surah Al-Mulk');
  await pressButton('Save');

  expect(screen.getByText('0/30')).toBeOnTheScreen();
});

it('lists a goal that is created from the empty Completed list', async () => {
  await openGoals([]);
  await pressRadio('Completed');

  await pressButton('New goal');
  enterText('Title', 'Learn ten duas');
  enterText('Target', '10');
  await pressButton('Save');

  expect(screen.getByText('Learn ten duas')).toBeOnTheScreen();
});

it('moves a restored goal from Archived to Active', async () => {
  await openGoals([buildGoal({status: 'archived'})]);
  await pressRadio('Archived · 1');

  await pressButton(/^Restore/);

  expect(screen.getByText('No archived goals')).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'Active · 1'})).toBeOnTheScreen();
});
