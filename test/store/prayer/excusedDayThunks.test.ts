import {undoLastChange} from '../../../src/store/commitChanges';
import {saveExcusedDays} from '../../../src/store/prayer/excusedDayThunks';
import {createTestStore} from '../../support/createTestServices';
import {
  buildExcusedDays,
  buildFastLog,
  buildPrayerLog,
} from '../../support/recordBuilders';

const EXCUSE = {isExcused: true, includesFasts: true};
const CLEAR = {isExcused: false, includesFasts: true};

function createRamadanStore(records = {}) {
  return createTestStore({today: '2027-02-20', records});
}

describe('excusing a range', () => {
  it('stores each date once when it overlaps an excused day', async () => {
    const {store, repository} = await createRamadanStore({
      excusedDays: buildExcusedDays('2027-01-05'),
    });

    store.dispatch(
      saveExcusedDays({start: '2027-01-04', end: '2027-01-06', ...EXCUSE}),
    );

    expect(repository.readCollection('excusedDays')).toEqual([
      {date: '2027-01-04'},
      {date: '2027-01-05'},
      {date: '2027-01-06'},
    ]);
  });

  it('keeps the prayer logs', async () => {
    const log = buildPrayerLog({date: '2027-01-05'});
    const {store, repository} = await createRamadanStore({prayerLogs: [log]});

    store.dispatch(
      saveExcusedDays({start: '2027-01-05', end: '2027-01-05', ...EXCUSE}),
    );

    expect(repository.readCollection('prayerLogs')).toEqual([log]);
  });

  it('excuses the fasts of only its Ramadan dates', async () => {
    const {store, repository} = await createRamadanStore();

    store.dispatch(
      saveExcusedDays({start: '2027-02-06', end: '2027-02-09', ...EXCUSE}),
    );

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {date: '2027-02-08', kind: 'ramadan', status: 'excused'},
      {date: '2027-02-09', kind: 'ramadan', status: 'excused'},
    ]);
  });

  it('leaves the fasts when they are not included', async () => {
    const {store, repository} = await createRamadanStore();

    store.dispatch(
      saveExcusedDays({
        start: '2027-02-08',
        end: '2027-02-09',
        isExcused: true,
        includesFasts: false,
      }),
    );

    expect(repository.readCollection('fastLogs')).toEqual([]);
  });

  it('keeps the note of a fast that it excuses', async () => {
    const {store, repository} = await createRamadanStore({
      fastLogs: [buildFastLog({date: '2027-02-10', note: 'Until Asr'})],
    });

    store.dispatch(
      saveExcusedDays({start: '2027-02-10', end: '2027-02-10', ...EXCUSE}),
    );

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {status: 'excused', note: 'Until Asr'},
    ]);
  });

  it('is undone together with its fasts', async () => {
    const fastLog = buildFastLog({date: '2027-02-10', kind: 'ramadan'});
    const {store, repository} = await createRamadanStore({fastLogs: [fastLog]});
    store.dispatch(
      saveExcusedDays({start: '2027-02-10', end: '2027-02-12', ...EXCUSE}),
    );

    store.dispatch(undoLastChange());

    expect(repository.readAllRecords()).toMatchObject({
      excusedDays: [],
      fastLogs: [fastLog],
    });
  });
});

describe('clearing a range', () => {
  it('keeps the excused days outside it', async () => {
    const {store, repository} = await createRamadanStore({
      excusedDays: buildExcusedDays('2027-01-04', '2027-01-06'),
    });

    store.dispatch(
      saveExcusedDays({start: '2027-01-05', end: '2027-01-09', ...CLEAR}),
    );

    expect(repository.readCollection('excusedDays')).toEqual([
      {date: '2027-01-04'},
    ]);
  });

  it('deletes only the excused fasts that have no times or note', async () => {
    const {store, repository} = await createRamadanStore({
      fastLogs: [
        buildFastLog({date: '2027-02-10', status: 'excused'}),
        buildFastLog({date: '2027-02-11', status: 'excused', note: 'Unwell'}),
        buildFastLog({date: '2027-02-12', status: 'fasted'}),
      ],
    });

    store.dispatch(
      saveExcusedDays({start: '2027-02-10', end: '2027-02-12', ...CLEAR}),
    );

    expect(repository.readCollection('fastLogs')).toMatchObject([
      {date: '2027-02-11'},
      {date: '2027-02-12'},
    ]);
  });
});
