import {screen} from '@testing-library/react-native';
import {buildFastLog, buildFastLogs} from '../../support/recordBuilders';
import {pressButton, pressSwitch, renderApp} from '../../support/renderApp';

describe('the fasting switch', () => {
  it.each([
    ['2027-02-12', 'ramadan'],
    ['2027-01-10', 'voluntary'],
    ['2027-03-09', 'voluntary'],
  ])('saves a fast on %s of the kind %s', async (today, kind) => {
    const {repository} = await renderApp({today});

    await pressSwitch('Fasting today');

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {date: today, kind, status: 'fasted'},
    ]);
  });

  it('deletes a plain fast and offers undo', async () => {
    const {repository} = await renderApp({
      records: {fastLogs: [buildFastLog()]},
    });

    await pressSwitch('Fasting today');

    expect(repository.readCollection('fastLogs')).toEqual([]);
    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
  });

  it.each([{iftarTime: '17:40'}, {note: 'With family'}, {status: 'excused'}])(
    'opens the sheet instead of changing a record with %j',
    async fields => {
      const fastLog = buildFastLog(fields);
      const {repository} = await renderApp({records: {fastLogs: [fastLog]}});

      await pressSwitch('Fasting today');

      expect(screen.getByRole('button', {name: 'Save'})).toBeOnTheScreen();
      expect(repository.readCollection('fastLogs')).toEqual([fastLog]);
    },
  );
});

describe('"Count as make-up"', () => {
  it("changes the kind of today's fast while fasts are owed", async () => {
    const {repository} = await renderApp({settings: {priorMakeupFastCount: 2}});
    await pressSwitch('Fasting today');

    await pressButton('Count as make-up');

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {kind: 'makeup', status: 'fasted'},
    ]);
  });

  it('is not offered when no fast is owed', async () => {
    await renderApp({settings: {priorMakeupFastCount: 0}});

    await pressSwitch('Fasting today');

    expect(screen.queryByText('Count as make-up')).toBeNull();
  });
});

describe("the day's line", () => {
  it.each([
    ['2027-01-11', 'Monday: fasting today is sunnah'],
    ['2027-05-15', 'Day of Arafah: fasting today is sunnah'],
    ['2027-03-10', 'Six of Shawwal: 0 of 6 fasted'],
    ['2027-03-09', /^Eid al-Fitr is expected on this day/],
    ['2027-05-17', /^This is expected to be a day of Tashriq/],
  ])('on %s says %s', async (today, expectedText) => {
    await renderApp({today});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('suggests no sunnah fast on a Monday in Ramadan', async () => {
    await renderApp({today: '2027-02-15'});

    expect(screen.queryByText(/is sunnah/)).toBeNull();
  });

  it('stops suggesting the six of Shawwal after the sixth', async () => {
    await renderApp({
      today: '2027-03-17',
      records: {fastLogs: buildFastLogs('2027-03-10', '2027-03-15')},
    });

    expect(screen.queryByText(/Six of Shawwal/)).toBeNull();
  });
});
