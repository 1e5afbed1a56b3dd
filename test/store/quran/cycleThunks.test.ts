import {undoLastChange} from '../../../src/store/commitChanges';
import {
  recordProgress,
  reopenPara,
  saveQuranGoal,
  updateCurrentCycle,
} from '../../../src/store/quran/cycleThunks';
import {selectCurrentCycle} from '../../../src/store/quran/quranSelectors';
import {createTestStore} from '../../support/createTestServices';
import {
  buildCompleteParas,
  buildQuranCycle,
} from '../../support/recordBuilders';

const READING = {date: '2027-01-10', para: 1, pages: 21};

describe('the first cycle', () => {
  it.each([
    ['a reading', recordProgress([READING], [])],
    ['a done para', recordProgress([], [5])],
    ['a daily goal', saveQuranGoal({unit: 'pages', dailyTarget: 4})],
    ['a finish date', updateCurrentCycle({targetDate: '2027-03-08'})],
  ])('starts today at para 1 with %s', async (_action, thunk) => {
    const {store, repository} = await createTestStore({today: '2027-01-10'});

    store.dispatch(thunk);

    expect(repository.readCollection('quranCycles')).toMatchObject([
      {startedAt: '2027-01-10', bookmarkPara: 1, completedAt: null},
    ]);
  });

  it('is removed by the undo of the first action', async () => {
    const {store, repository} = await createTestStore();
    store.dispatch(recordProgress([READING], [1]));

    store.dispatch(undoLastChange());

    expect(repository.readAllRecords()).toMatchObject({
      quranCycles: [],
      paraProgress: [],
      readingLogs: [],
    });
    expect(selectCurrentCycle(store.getState())).toBeNull();
  });
});

describe('recordProgress', () => {
  it('leaves a fully read para in progress', async () => {
    const {store, repository} = await createTestStore();

    store.dispatch(recordProgress([{...READING, para: 1, pages: 21}], []));

    expect(repository.readCollection('paraProgress')).toMatchObject([
      {para: 1, state: 'in_progress'},
    ]);
  });

  it('leaves a done para done after another reading', async () => {
    const {store, repository} = await createTestStore();
    store.dispatch(recordProgress([], [1]));

    store.dispatch(recordProgress([{...READING, para: 1}], []));

    expect(repository.readCollection('paraProgress')).toMatchObject([
      {para: 1, state: 'complete'},
    ]);
  });

  it('moves the bookmark from a done para to the next incomplete one', async () => {
    const {store} = await createTestStore({
      records: {
        quranCycles: [
          buildQuranCycle({
            bookmarkPara: 1,
            bookmarkSurah: 2,
            bookmarkAyah: 100,
          }),
        ],
      },
    });

    store.dispatch(recordProgress([], [1, 2]));

    expect(selectCurrentCycle(store.getState())).toMatchObject({
      bookmarkPara: 3,
      bookmarkSurah: null,
      bookmarkAyah: null,
    });
  });

  it('completes the cycle with paras finished out of order', async () => {
    const {store} = await createTestStore({
      today: '2027-01-10',
      records: {
        quranCycles: [buildQuranCycle()],
        paraProgress: buildCompleteParas(27),
      },
    });
    store.dispatch(recordProgress([], [30]));
    store.dispatch(recordProgress([], [28]));
    expect(selectCurrentCycle(store.getState()).completedAt).toBeNull();

    store.dispatch(recordProgress([], [29]));

    expect(selectCurrentCycle(store.getState()).completedAt).toBe('2027-01-10');
  });
});

describe('reopenPara', () => {
  it('clears the completion of the cycle', async () => {
    const {store} = await createTestStore({
      records: {
        quranCycles: [buildQuranCycle({completedAt: '2027-01-10'})],
        paraProgress: buildCompleteParas(30),
      },
    });

    store.dispatch(reopenPara(12));

    expect(selectCurrentCycle(store.getState()).completedAt).toBeNull();
  });

  it('leaves only a para that has readings in progress', async () => {
    const {store, repository} = await createTestStore();
    store.dispatch(recordProgress([{...READING, para: 1}], [1, 2]));

    store.dispatch(reopenPara(1));
    store.dispatch(reopenPara(2));

    expect(repository.readCollection('paraProgress')).toMatchObject([
      {para: 1, state: 'in_progress'},
    ]);
  });
});
