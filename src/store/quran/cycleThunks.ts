import {moveBookmark} from '../../model/quran/bookmark';
import {getParaState} from '../../model/quran/cycleProgress';
import {advanceCycle, buildParaChange} from '../../model/quran/quranChanges';
import {
  createQuranCycle,
  type QuranCycle,
  type QuranGoal,
  type ReadingFields,
} from '../../model/quran/quranRecords';
import type {RecordChange} from '../../model/recordChange';
import {createRecordId} from '../../model/recordId';
import type {LocalDate} from '../../utils/localDate';
import {commitChanges} from '../commitChanges';
import type {AppThunk, RootState} from '../storeTypes';
import {selectCurrentCycle} from './quranSelectors';

/** The first Quran action inserts the first cycle; every later one updates the current cycle. */
function buildCycleChange(
  state: RootState,
  update: (cycle: QuranCycle) => QuranCycle,
): RecordChange<'quranCycles'> & {next: QuranCycle} {
  const previous = selectCurrentCycle(state);
  return {
    collection: 'quranCycles',
    previous,
    next: update(previous ?? createQuranCycle(state.today)),
  };
}

export function updateCurrentCycle(
  fields: Partial<Omit<QuranCycle, 'id' | 'startedAt'>>,
): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges([
        buildCycleChange(getState(), cycle => ({...cycle, ...fields})),
      ]),
    );
}

export function moveBookmarkToPara(para: number): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges(
        [
          buildCycleChange(getState(), cycle => ({
            ...cycle,
            ...moveBookmark(cycle, para),
          })),
        ],
        'quran.undo.bookmarkMoved',
      ),
    );
}

/** Adds `readings` to the current cycle and marks `doneParas` done, in one write. */
export function recordProgress(
  readings: ReadingFields[],
  doneParas: number[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const {paraProgress} = state.quran;
    const cycleChange = buildCycleChange(state, cycle =>
      advanceCycle(cycle, paraProgress, doneParas, state.today),
    );
    const cycleId = cycleChange.next.id;
    const startedParas = readings
      .map(reading => reading.para)
      .filter(
        para =>
          !doneParas.includes(para) &&
          getParaState(paraProgress, para) === 'not_started',
      );

    const changes: RecordChange[] = [
      cycleChange,
      ...readings.map((fields): RecordChange => ({
        collection: 'readingLogs',
        previous: null,
        next: {id: createRecordId(), cycleId, ...fields},
      })),
      ...startedParas.map(para =>
        buildParaChange(paraProgress, cycleId, para, 'in_progress'),
      ),
      ...doneParas.map(para =>
        buildParaChange(paraProgress, cycleId, para, 'complete'),
      ),
    ];
    return dispatch(
      commitChanges(
        changes,
        doneParas.length > 0
          ? 'quran.undo.markedDone'
          : 'quran.undo.readingLogged',
      ),
    );
  };
}

/** Takes back the mark of a done para, and with it the completion of the cycle. */
export function reopenPara(para: number): AppThunk<boolean> {
  return commitChanges(({repository}, state) => {
    const cycleChange = buildCycleChange(state, cycle => ({
      ...cycle,
      completedAt: null,
    }));
    const cycleId = cycleChange.next.id;
    const hasReadings = repository
      .readParaPageTotals(cycleId)
      .some(total => total.para === para);
    const paraChange = buildParaChange(
      state.quran.paraProgress,
      cycleId,
      para,
      hasReadings ? 'in_progress' : 'not_started',
    );
    return [cycleChange, paraChange];
  }, 'quran.undo.reopened');
}

/** The new cycle archives the current one by being created after it. */
export function startNewCycle(): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges([
        {
          collection: 'quranCycles',
          previous: null,
          next: createQuranCycle(getState().today),
        },
      ]),
    );
}

/** Saves the daily goal, and with it the current cycle's `targetDate` if one is given. */
export function saveQuranGoal(
  next: QuranGoal,
  targetDate?: LocalDate,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const cycleChange = buildCycleChange(state, cycle => ({
      ...cycle,
      targetDate: targetDate ?? cycle.targetDate,
    }));
    return dispatch(
      commitChanges([
        cycleChange,
        {collection: 'quranGoal', previous: state.quran.goal, next},
      ]),
    );
  };
}

export function deleteQuranGoal(): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges(
        [
          {
            collection: 'quranGoal',
            previous: getState().quran.goal,
            next: null,
          },
        ],
        'quran.undo.goalRemoved',
      ),
    );
}
