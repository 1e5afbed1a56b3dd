import {undoLastChange} from '../../../src/store/commitChanges';
import {
  deleteQuranGoal,
  moveBookmarkToPara,
  recordProgress,
  reopenPara,
  saveQuranGoal,
  startNewCycle,
} from '../../../src/store/quran/cycleThunks';
import {
  selectCurrentCycle,
  selectDailyProgress,
  selectQuranGoal,
} from '../../../src/store/quran/quranSelectors';
import {loadSnapshot} from '../../../src/store/snapshot';
import {createTestStore} from '../../support/createTestServices';
import {
  buildCompleteParas,
  buildQuranCycle,
  buildReadingLog,
} from '../../support/recordBuilders';

const READING = {date: '2027-01-10', para: 1, pages: 21};

describe('with a cycle at 29 paras, a reading and a daily goal', () => {
  const records = {
    quranCycles: [
      buildQuranCycle({
        id: 'older',
        startedAt: '2027-01-10',
        bookmarkPara: 30,
        bookmarkSurah: 78,
        bookmarkAyah: 9,
      }),
    ],
    paraProgress: [
      ...buildCompleteParas(29, 'older'),
      {cycleId: 'older', para: 30, state: 'in_progress'},
    ],
    readingLogs: [
      buildReadingLog({
        cycleId: 'older',
        date: '2027-01-10',
        para: 30,
        pages: 3,
      }),
    ],
    quranGoal: [{unit: 'pages', dailyTarget: 20}],
  };
  const undoableWrites = [
    [
      'marking para 30 done with its reading',
      recordProgress([{...READING, para: 30, pages: 20}], [30]),
    ],
    ['reopening a para', reopenPara(5)],
    ['moving the bookmark', moveBookmarkToPara(2)],
    ['removing the daily goal', deleteQuranGoal()],
  ];
  const allWrites = [
    ...undoableWrites,
    ['starting a cycle', startNewCycle()],
    [
      'saving a goal with its date',
      saveQuranGoal({unit: 'pages', dailyTarget: 1}, '2027-02-01'),
    ],
  ];

  it.each(undoableWrites)(
    'restores every row after the undo of %s',
    async (_action, thunk) => {
      const {store, repository} = await createTestStore({records});
      const previousState = store.getState().quran;
      store.dispatch(thunk);
      expect(store.getState().quran).not.toEqual(previousState);

      store.dispatch(undoLastChange());

      expect(repository.readAllRecords()).toMatchObject(records);
      expect(store.getState().quran).toEqual(previousState);
    },
  );

  it.each(allWrites)('uses one batch for %s', async (_action, thunk) => {
    const {store, driver} = await createTestStore({records});
    const executeBatch = jest.spyOn(driver, 'executeBatch');

    store.dispatch(thunk);

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  it.each(allWrites)(
    'changes nothing when %s fails',
    async (_action, thunk) => {
      const {store, repository, driver} = await createTestStore({records});
      const previousState = store.getState().quran;
      driver.failsWrites = true;

      expect(store.dispatch(thunk)).toBe(false);
      expect(repository.readAllRecords()).toMatchObject(records);
      expect(store.getState().quran).toBe(previousState);
    },
  );

  it('starts a new cycle at para 1 without progress', async () => {
    const {store} = await createTestStore({records});

    store.dispatch(startNewCycle());

    expect(store.getState().quran.paraProgress).toEqual([]);
    expect(selectCurrentCycle(store.getState())).toMatchObject({
      bookmarkPara: 1,
      bookmarkSurah: null,
    });
  });

  it('keeps the archived cycle unfinished, with all its rows', async () => {
    const {store, repository} = await createTestStore({records});

    store.dispatch(startNewCycle());

    expect(repository.readAllRecords()).toMatchObject({
      ...records,
      quranCycles: [{id: 'older', completedAt: null}, {}],
    });
  });

  it('keeps two cycles of one date in creation order after a reload', async () => {
    const {store} = await createTestStore({today: '2027-01-10', records});
    store.dispatch(startNewCycle());
    store.dispatch(moveBookmarkToPara(7));

    store.dispatch(loadSnapshot());

    expect(store.getState().quran.cycles).toMatchObject([
      {bookmarkPara: 30},
      {bookmarkPara: 7},
    ]);
  });

  it("counts today's reading from before the new cycle", async () => {
    const {store} = await createTestStore({today: '2027-01-10', records});

    store.dispatch(startNewCycle());
    store.dispatch(recordProgress([{...READING, pages: 4}], []));

    expect(selectDailyProgress(store.getState())).toBe(7);
  });

  it('carries the daily goal into a new cycle', async () => {
    const {store} = await createTestStore({records});

    store.dispatch(startNewCycle());

    expect(selectQuranGoal(store.getState())).toEqual({
      unit: 'pages',
      dailyTarget: 20,
    });
  });
});
