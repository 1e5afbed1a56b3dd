import {
  parseGoalForm,
  parseProgressForm,
} from '../../../src/model/goals/goalForms';
import {buildGoal} from '../../support/recordBuilders';

function parseGoalFields(fields, storedGoal?) {
  const values = {
    title: 'Feed ten people',
    category: 'charity',
    target: '10',
    unit: 'people',
    progress: '',
    dueDate: null,
    ...fields,
  };
  return parseGoalForm(values, storedGoal, '2027-01-10T12:00:00.000Z');
}

const COMPLETED_GOAL = buildGoal({
  target: 10,
  progress: 10,
  status: 'completed',
  completedAt: '2026-12-01T12:00:00.000Z',
});

describe('parseGoalForm', () => {
  it('creates an active goal without progress', () => {
    expect(parseGoalFields({progress: ''}).record).toMatchObject({
      progress: 0,
      status: 'active',
      completedAt: null,
    });
  });

  it('trims the title and the unit', () => {
    expect(
      parseGoalFields({title: ' Read ', unit: ' pages '}).record,
    ).toMatchObject({title: 'Read', unit: 'pages'});
  });

  it.each([
    ['١٬٢٥٠', 1250],
    ['1,25,000', 125000],
    ['99,999,999,999.99', 99999999999.99],
  ])('reads the target "%s" as %d', (target, expectedTarget) => {
    expect(parseGoalFields({target}).record.target).toBe(expectedTarget);
  });

  it.each([
    ['', 'inputErrors.required'],
    ['0', 'inputErrors.notPositive'],
    ['-5', 'inputErrors.notPositive'],
    ['12.505', 'inputErrors.tooManyDecimals'],
    ['100000000000', 'inputErrors.numberTooLarge'],
  ])('refuses the target "%s" with %s alone', (target, expectedError) => {
    expect(parseGoalFields({target, progress: '3'}).errors).toEqual({
      target: expectedError,
    });
  });

  it('refuses a blank title', () => {
    expect(parseGoalFields({title: '  '}).errors).toEqual({
      title: 'inputErrors.required',
    });
  });

  it.each(['title', 'unit'])('accepts a %s of 200 characters', field => {
    expect(parseGoalFields({[field]: 'a'.repeat(200)}).errors).toBeUndefined();
  });

  it.each(['title', 'unit'])('refuses a %s of 201 characters', field => {
    expect(parseGoalFields({[field]: 'a'.repeat(201)}).errors).toEqual({
      [field]: 'inputErrors.titleTooLong',
    });
  });

  it('refuses a negative progress', () => {
    expect(parseGoalFields({progress: '-1'}).errors).toEqual({
      progress: 'inputErrors.negative',
    });
  });

  it('reactivates a completed goal whose target is raised', () => {
    expect(
      parseGoalFields({target: '15', progress: '10'}, COMPLETED_GOAL).record,
    ).toMatchObject({progress: 10, status: 'active', completedAt: null});
  });

  it('reactivates a completed goal whose progress is lowered', () => {
    expect(
      parseGoalFields({target: '10', progress: '9'}, COMPLETED_GOAL).record
        .status,
    ).toBe('active');
  });

  it('keeps the completion time of a renamed goal', () => {
    expect(
      parseGoalFields({title: 'Renamed', progress: '10'}, COMPLETED_GOAL).record
        .completedAt,
    ).toBe('2026-12-01T12:00:00.000Z');
  });

  it('caps and completes a goal whose target is lowered below its progress', () => {
    const storedGoal = buildGoal({target: 10, progress: 8});

    expect(
      parseGoalFields({target: '5', progress: '8'}, storedGoal).record,
    ).toMatchObject({progress: 5, status: 'completed'});
  });

  it('keeps an archived goal archived at its target', () => {
    const storedGoal = buildGoal({status: 'archived'});

    expect(
      parseGoalFields({target: '10', progress: '10'}, storedGoal).record.status,
    ).toBe('archived');
  });
});

describe('parseProgressForm', () => {
  it('reads Urdu digits', () => {
    expect(parseProgressForm({amount: '۲.۵'}).record).toEqual({amount: 2.5});
  });

  it.each([
    ['', 'inputErrors.required'],
    ['0', 'inputErrors.notPositive'],
    ['-1', 'inputErrors.notPositive'],
    ['0,125', 'inputErrors.tooManyDecimals'],
  ])('refuses "%s" with %s', (amount, expectedError) => {
    expect(parseProgressForm({amount}).errors).toEqual({amount: expectedError});
  });
});
