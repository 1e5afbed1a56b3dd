import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildGoal} from '../../support/recordBuilders';
import {
  enterText,
  openMoreScreen,
  pressButton,
  pressRadio,
  renderApp,
} from '../../support/renderApp';

async function openNewGoalSheet() {
  const services = await renderApp();
  await openMoreScreen('goals');
  await pressButton('New goal');
  return services;
}

async function openStoredGoalSheet(listName, goalFields = {}) {
  const services = await renderApp({
    records: {goals: [buildGoal({title: 'Stored goal', ...goalFields})]},
  });
  await openMoreScreen('goals');
  await pressRadio(`${listName} · 1`);
  await pressButton(/^Stored goal/);
  return services;
}

const COMPLETED_FIELDS = {
  target: 10,
  progress: 10,
  status: 'completed',
  completedAt: '2026-12-01T12:00:00.000Z',
};

it('stores every field of a new goal', async () => {
  const {repository} = await openNewGoalSheet();

  enterText('Title', 'Learn duas');
  await pressRadio('Memorisation');
  enterText('Target', '٤٠');
  enterText('Unit', 'duas');
  await pressButton('Due date (optional): Not set');
  await pressButton(/^Sunday, 31 January/);
  await pressButton('Save');

  expect(repository.readCollection('goals')).toMatchObject([
    {
      title: 'Learn duas',
      category: 'memorisation',
      target: 40,
      unit: 'duas',
      dueDate: '2027-01-31',
    },
  ]);
});

it('reports a blank title and a target of 0 inline', async () => {
  await openNewGoalSheet();

  enterText('Target', '0');
  await pressButton('Save');

  expect(
    screen.getByRole('alert', {name: 'Please fill this in.'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('alert', {name: 'Enter a number greater than 0.'}),
  ).toBeOnTheScreen();
});

it('creates one goal for a double tap on Save', async () => {
  const {repository} = await openNewGoalSheet();
  enterText('Title', 'Learn duas');
  enterText('Target', '40');
  const saveButton = screen.getByRole('button', {name: 'Save'});

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(repository.readCollection('goals')).toHaveLength(1);
});

it('keeps the typed title when the discard is declined', async () => {
  await openNewGoalSheet();
  enterText('Title', 'Learn duas');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn duas');
});

it('makes a completed goal active when its target is raised', async () => {
  await openStoredGoalSheet('Completed', COMPLETED_FIELDS);

  enterText('Target', '15');
  await pressButton('Save');
  await pressRadio('Active · 1');

  expect(screen.getByText('10/15')).toBeOnTheScreen();
});

it('does not celebrate a completed goal again when it is renamed', async () => {
  await openStoredGoalSheet('Completed', COMPLETED_FIELDS);

  enterText('Title', 'Renamed goal');
  await pressButton('Save');

  expect(screen.queryByTestId('celebration')).toBeNull();
  expect(screen.getByText('Renamed goal')).toBeOnTheScreen();
});

it('celebrates a progress that is corrected to the target', async () => {
  await openStoredGoalSheet('Active', {target: 10, progress: 3});

  enterText('Progress so far', '10');
  await pressButton('Save');

  expect(screen.getByTestId('celebration')).toBeOnTheScreen();
});

it('archives a goal with its unsaved edits', async () => {
  const {repository} = await openStoredGoalSheet('Active');

  enterText('Title', 'Renamed goal');
  await pressButton('Archive this goal');

  expect(repository.readCollection('goals')).toMatchObject([
    {title: 'Renamed goal', status: 'archived'},
  ]);
});

it('lists a deleted goal again after undo', async () => {
  await openStoredGoalSheet('Active');
  await pressButton('Delete this goal');
  expect(screen.queryByText('Stored goal')).toBeNull();

  await pressButton('Undo');

  expect(screen.getByText('Stored goal')).toBeOnTheScreen();
});
