import {undoLastChange} from '../../../src/store/commitChanges';
import {
  archiveGoal,
  deleteGoal,
  restoreGoal,
  saveGoal,
} from '../../../src/store/goals/goalsThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildGoal} from '../../support/recordBuilders';

it('replaces a stored goal of the same id', async () => {
  const goal = buildGoal({title: 'Before'});
  const {store, repository} = await createTestStore({records: {goals: [goal]}});

  store.dispatch(saveGoal({...goal, title: 'After'}));

  expect(repository.readCollection('goals')).toMatchObject([{title: 'After'}]);
  expect(store.getState().goals).toMatchObject([{title: 'After'}]);
});

it('archives a goal with its progress', async () => {
  const goal = buildGoal({progress: 4});
  const {store, repository} = await createTestStore({records: {goals: [goal]}});

  store.dispatch(archiveGoal(goal));

  expect(repository.readCollection('goals')).toMatchObject([
    {status: 'archived', progress: 4},
  ]);
});

it.each([
  [4, 'active'],
  [10, 'completed'],
])('restores a goal at %i of 10 as %s', async (progress, expectedStatus) => {
  const goal = buildGoal({target: 10, progress, status: 'archived'});
  const {store, repository} = await createTestStore({records: {goals: [goal]}});

  store.dispatch(restoreGoal(goal));

  expect(repository.readCollection('goals')[0].status).toBe(expectedStatus);
});

describe.each([
  ['deleteGoal', deleteGoal, 'completed'],
  ['archiveGoal', archiveGoal, 'completed'],
  ['restoreGoal', restoreGoal, 'archived'],
])('%s', (_name, createThunk, status) => {
  const goal = buildGoal({
    title: 'حفظ سورة الملك',
    target: 2.5,
    progress: 2.5,
    dueDate: '2027-02-01',
    completedAt: '2026-12-01T08:30:00.000Z',
    status,
  });

  it('restores every field on undo', async () => {
    const {store, repository} = await createTestStore({
      records: {goals: [goal]},
    });
    store.dispatch(createThunk(goal));
    expect(store.getState().goals).not.toEqual([goal]);

    store.dispatch(undoLastChange());

    expect(repository.readCollection('goals')).toEqual([goal]);
    expect(store.getState().goals).toEqual([goal]);
  });

  it('changes nothing when the write fails', async () => {
    const {store, repository, driver} = await createTestStore({
      records: {goals: [goal]},
    });
    driver.failsWrites = true;

    expect(store.dispatch(createThunk(goal))).toBe(false);
    expect(repository.readCollection('goals')).toEqual([goal]);
    expect(store.getState().goals).toEqual([goal]);
  });
});
