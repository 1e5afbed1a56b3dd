import fc from 'fast-check';
import {FAST_STATUSES} from '../../src/model/fasting/fastLog';
import {addGoalProgress} from '../../src/model/goals/goalProgress';
import {createDraft} from '../../src/model/journal/journalEntry';
import {PRAYERS} from '../../src/model/prayer/prayerLog';
import {
  deleteCharityRecord,
  saveCharityRecord,
} from '../../src/store/charity/charityThunks';
import {undoLastChange} from '../../src/store/commitChanges';
import {
  deleteFastLog,
  saveFastLog,
} from '../../src/store/fasting/fastingThunks';
import {
  archiveGoal,
  deleteGoal,
  restoreGoal,
  saveGoal,
} from '../../src/store/goals/goalsThunks';
import {
  deleteJournalEntry,
  discardDraft,
  saveDraft,
  saveJournalEntry,
} from '../../src/store/journal/journalThunks';
import {saveExcusedDays} from '../../src/store/prayer/excusedDayThunks';
import {
  cyclePrayerStatus,
  deletePrayerLog,
  markRemainingPrayers,
} from '../../src/store/prayer/prayerThunks';
import {
  deleteQuranGoal,
  moveBookmarkToPara,
  recordProgress,
  reopenPara,
  saveQuranGoal,
  startNewCycle,
} from '../../src/store/quran/cycleThunks';
import {
  deleteReading,
  updateReading,
} from '../../src/store/quran/readingThunks';
import {saveSettings} from '../../src/store/settings/settingsThunks';
import {shiftDate} from '../../src/utils/localDate';
import {
  buildCharityRecord,
  buildFastLog,
  buildGoal,
  buildJournalEntry,
} from '../support/recordBuilders';

/** 13 Ramadan 1448. */
export const TODAY = '2027-02-20';

/** Returns a thunk that applies `createThunk` to the first record of `collection`, if there is one. */
function applyToFirst(collection, createThunk) {
  return (dispatch, _getState, {repository}) => {
    const [record] = repository.readCollection(collection);
    return record && dispatch(createThunk(record));
  };
}

const THUNK_FACTORIES = {
  cyclePrayer: ({date, prayer}) => cyclePrayerStatus(date, prayer),
  deletePrayer: () =>
    applyToFirst('prayerLogs', log => deletePrayerLog(log.date, log.prayer)),
  markRemaining: ({date}) => markRemainingPrayers(date),
  excuseDays: ({date}) =>
    saveExcusedDays({
      start: shiftDate(date, -1),
      end: date,
      isExcused: true,
      includesFasts: true,
    }),
  clearExcusedDays: ({date}) =>
    saveExcusedDays({
      start: date,
      end: TODAY,
      isExcused: false,
      includesFasts: true,
    }),
  saveFast: ({date, fastStatus, text}) =>
    saveFastLog(
      buildFastLog({date, kind: 'ramadan', status: fastStatus, note: text}),
    ),
  deleteFast: () => applyToFirst('fastLogs', log => deleteFastLog(log.date)),
  logReading: ({date, para, quantity}) =>
    recordProgress([{date, para, pages: quantity}], []),
  markParaDone: ({para}) => recordProgress([], [para]),
  reopenPara: ({para}) => reopenPara(para),
  editReading: ({date, para, quantity}) =>
    applyToFirst('readingLogs', log =>
      updateReading(log, {date, para, pages: quantity}),
    ),
  deleteReading: () => applyToFirst('readingLogs', deleteReading),
  moveBookmark: ({para}) => moveBookmarkToPara(para),
  startCycle: () => startNewCycle(),
  saveQuranGoal: ({quantity}) =>
    saveQuranGoal({unit: 'pages', dailyTarget: quantity}),
  deleteQuranGoal: () => deleteQuranGoal(),
  saveEntry: ({date, text}) =>
    saveJournalEntry(buildJournalEntry({date, body: text})),
  deleteEntry: () => applyToFirst('journalEntries', deleteJournalEntry),
  saveDraft: ({text}) =>
    saveDraft({...createDraft(null, TODAY), body: text}, null),
  discardDraft: () => discardDraft(),
  createGoal: ({text, quantity}) =>
    saveGoal(buildGoal({title: text, target: quantity})),
  addProgress: ({quantity}) =>
    applyToFirst('goals', goal =>
      saveGoal(addGoalProgress(goal, quantity, `${TODAY}T12:00:00.000Z`)),
    ),
  archiveGoal: () => applyToFirst('goals', archiveGoal),
  restoreGoal: () => applyToFirst('goals', restoreGoal),
  deleteGoal: () => applyToFirst('goals', deleteGoal),
  saveCharity: ({date, quantity}) =>
    saveCharityRecord(
      buildCharityRecord({date, amount: quantity.toFixed(2)}),
      null,
    ),
  deleteCharity: () => applyToFirst('charityRecords', deleteCharityRecord),
  adjustHijriDate: ({hijriOffset}) => saveSettings({hijriOffset}),
  undo: () => undoLastChange(),
};

/** Few distinct dates and paras make actions collide. The dates straddle the store's 14-day and 31-day windows. */
export const userActionArbitrary = fc.record({
  type: fc.oneof(
    {weight: 4, arbitrary: fc.constantFrom(...Object.keys(THUNK_FACTORIES))},
    fc.constant('undo'),
  ),
  failsWrites: fc.constantFrom(false, false, false, false, true),
  date: fc
    .constantFrom(0, 1, 13, 14, 30, 31)
    .map(dayCount => shiftDate(TODAY, -dayCount)),
  prayer: fc.constantFrom(...PRAYERS),
  fastStatus: fc.constantFrom(...FAST_STATUSES),
  para: fc.integer({min: 1, max: 3}),
  quantity: fc.integer({min: 1, max: 3000}).map(hundredths => hundredths / 100),
  hijriOffset: fc.integer({min: -2, max: 2}),
  text: fc.constantFrom('Plain', `It's "100%" 🤲`, 'الحمد لله\nشکر'),
});

export function runUserAction({store, driver}, action) {
  driver.failsWrites = action.failsWrites;
  store.dispatch(THUNK_FACTORIES[action.type](action));
  driver.failsWrites = false;
}
