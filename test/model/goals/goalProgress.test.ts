import {
  addGoalProgress,
  getRemainingProgress,
  groupGoalsByStatus,
} from '../../../src/model/goals/goalProgress';
import {buildGoal} from '../../support/recordBuilders';

const TIMESTAMP = '2027-01-10T12:00:00.000Z';

describe('addGoalProgress', () => {
  it('keeps a goal below its target active', () => {
    const goal = buildGoal({target: 10, progress: 8});

    expect(addGoalProgress(goal, 1.99, TIMESTAMP)).toMatchObject({
      progress: 9.99,
      status: 'active',
      completedAt: null,
    });
  });

  it('caps 8 plus 5 at a target of 10 and completes the goal', () => {
    const goal = buildGoal({target: 10, progress: 8});

    expect(addGoalProgress(goal, 5, '2027-01-10T12:00:00.000Z')).toMatchObject({
      progress: 10,
      status: 'completed',
      completedAt: '2027-01-10T12:00:00.000Z',
    });
  });

  it('completes a target of 0.8 with 0.7 and 0.1', () => {
    const goal = buildGoal({target: 0.8, progress: 0.7});

    expect(addGoalProgress(goal, 0.1, TIMESTAMP)).toMatchObject({
      progress: 0.8,
      status: 'completed',
    });
  });
});

describe('getRemainingProgress', () => {
  it('leaves exactly 0.1 of 0.8 after 0.7', () => {
    expect(getRemainingProgress(buildGoal({target: 0.8, progress: 0.7}))).toBe(
      0.1,
    );
  });
});

describe('groupGoalsByStatus', () => {
  it('orders active goals by due date, with undated ones last', () => {
    const {active} = groupGoalsByStatus([
      buildGoal({dueDate: null}),
      buildGoal({dueDate: '2027-03-01'}),
      buildGoal({dueDate: '2027-01-02'}),
    ]);

    expect(active.map(goal => goal.dueDate)).toEqual([
      '2027-01-02',
      '2027-03-01',
      null,
    ]);
  });

  it('orders completed goals newest first', () => {
    const {completed} = groupGoalsByStatus([
      buildGoal({
        id: 'older',
        status: 'completed',
        completedAt: '2026-05-01T12:00:00.000Z',
      }),
      buildGoal({
        id: 'newer',
        status: 'completed',
        completedAt: '2026-06-01T12:00:00.000Z',
      }),
    ]);

    expect(completed.map(goal => goal.id)).toEqual(['newer', 'older']);
  });
});
