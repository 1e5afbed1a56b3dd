import {undoLastChange} from '../../../src/store/commitChanges';
import {startNewCycle} from '../../../src/store/quran/cycleThunks';
import {selectDailyProgress} from '../../../src/store/quran/quranSelectors';
import {
  deleteReading,
  updateReading,
} from '../../../src/store/quran/readingThunks';
import {createTestStore} from '../../support/createTestServices';
import {buildQuranCycle, buildReadingLog} from '../../support/recordBuilders';

const READING = buildReadingLog({date: '2027-01-10', para: 1, pages: 5.25});

function createStoreWithReadings(readingLogs, paraState = 'in_progress') {
  return createTestStore({
    today: '2027-01-10',
    records: {
      quranCycles: [buildQuranCycle()],
      paraProgress: [{cycleId: 'cycle-1', para: 1, state: paraState}],
      readingLogs,
    },
  });
}

describe('deleteReading', () => {
  it('resets a para that loses its only reading to not started', async () => {
    const {store, repository} = await createStoreWithReadings([READING]);

    store.dispatch(deleteReading(READING));

    expect(repository.readCollection('paraProgress')).toEqual([]);
  });

  it('keeps a para with another reading in progress', async () => {
    const {store, repository} = await createStoreWithReadings([
      READING,
      buildReadingLog({para: 1, pages: 5.25}),
    ]);

    store.dispatch(deleteReading(READING));

    expect(repository.readCollection('paraProgress')).toMatchObject([
      {para: 1, state: 'in_progress'},
    ]);
  });

  it('keeps a done para done', async () => {
    const {store, repository} = await createStoreWithReadings(
      [READING],
      'complete',
    );

    store.dispatch(deleteReading(READING));

    expect(repository.readCollection('paraProgress')).toMatchObject([
      {para: 1, state: 'complete'},
    ]);
  });

  it("restores the reading and its para's state on undo", async () => {
    const {store, repository} = await createStoreWithReadings([READING]);
    store.dispatch(deleteReading(READING));

    store.dispatch(undoLastChange());

    expect(repository.readAllRecords()).toMatchObject({
      readingLogs: [READING],
      paraProgress: [{para: 1, state: 'in_progress'}],
    });
  });

  it('has no undo after a later Quran write', async () => {
    const {store, repository} = await createStoreWithReadings([READING]);
    store.dispatch(deleteReading(READING));
    store.dispatch(startNewCycle());

    store.dispatch(undoLastChange());

    expect(repository.readCollection('readingLogs')).toEqual([]);
  });
});

describe('updateReading', () => {
  it('moves the in-progress state with a reading to another para', async () => {
    const {store} = await createStoreWithReadings([READING]);

    store.dispatch(updateReading(READING, {...READING, para: 4}));

    expect(store.getState().quran.paraProgress).toMatchObject([
      {para: 4, state: 'in_progress'},
    ]);
  });

  it.each(['2027-01-09', '2026-06-01'])(
    "removes a reading moved to %s from today's progress",
    async date => {
      const {store} = await createStoreWithReadings([READING]);

      store.dispatch(updateReading(READING, {...READING, date}));

      expect(selectDailyProgress(store.getState())).toBe(0);
    },
  );

  it('changes only the archived cycle that holds the reading', async () => {
    const {store, repository} = await createStoreWithReadings([READING]);
    store.dispatch(startNewCycle());

    store.dispatch(updateReading(READING, {...READING, para: 4}));

    expect(store.getState().quran.paraProgress).toEqual([]);
    expect(repository.readCollection('paraProgress')).toEqual([
      {cycleId: 'cycle-1', para: 4, state: 'in_progress'},
    ]);
  });
});
