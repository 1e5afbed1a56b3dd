import fc from 'fast-check';
import {FARD_PRAYERS} from '../../src/model/prayer/prayerLog';
import {selectFastingStreak} from '../../src/store/fasting/fastingSelectors';
import {
  selectPrayerRates,
  selectPrayerStreak,
} from '../../src/store/prayer/prayerSelectors';
import {shiftDate} from '../../src/utils/localDate';
import {createTestStore} from '../support/createTestServices';
import {
  buildFastLog,
  buildPrayerLog,
  DEFAULT_DATE,
} from '../support/recordBuilders';
import {PROPERTY_OPTIONS} from './propertyOptions';

/** A history is a list of days, oldest first, that ends with today and tomorrow. */
function createHistoryArbitrary(dayArbitrary) {
  return fc.array(dayArbitrary, {minLength: 2, maxLength: 45, size: 'max'});
}

function getDate(history, index) {
  return shiftDate(DEFAULT_DATE, index - (history.length - 2));
}

function createStatusesArbitrary(...statuses) {
  return fc.array(fc.constantFrom(...statuses), {minLength: 5, maxLength: 5});
}

const prayerHistoryArbitrary = createHistoryArbitrary(
  fc.record({
    fardStatuses: fc.oneof(
      {weight: 4, arbitrary: createStatusesArbitrary('on_time', 'qada')},
      createStatusesArbitrary('on_time', 'qada', 'missed', null),
      createStatusesArbitrary(null),
    ),
    witrStatus: fc.constantFrom(null, 'on_time', 'missed'),
    isExcused: fc.constantFrom(false, false, false, true),
  }),
);

const fastHistoryArbitrary = createHistoryArbitrary(
  fc.constantFrom('fasted', 'fasted', 'fasted', 'excused', 'not_fasted', null),
);

async function loadState(records) {
  return (await createTestStore({records})).store.getState();
}

function loadPrayerState(history) {
  const prayers = [...FARD_PRAYERS, 'witr'];
  return loadState({
    prayerLogs: history.flatMap((day, dayIndex) =>
      [...day.fardStatuses, day.witrStatus].flatMap((status, index) =>
        status
          ? [
              buildPrayerLog({
                date: getDate(history, dayIndex),
                prayer: prayers[index],
                status,
              }),
            ]
          : [],
      ),
    ),
    excusedDays: history.flatMap((day, index) =>
      day.isExcused ? [{date: getDate(history, index)}] : [],
    ),
  });
}

function countPrayed(day) {
  return day.fardStatuses.filter(
    status => status === 'on_time' || status === 'qada',
  ).length;
}

/** Each of `outcomes` is true (extends the streak) or false (ends it). */
function countStreak(outcomes) {
  let current = 0;
  let best = 0;
  for (const isSuccess of outcomes) {
    current = isSuccess ? current + 1 : 0;
    best = Math.max(best, current);
  }
  return {current, best};
}

function countRate(days, dayCount) {
  const firstLogIndex = days.findIndex(
    day => day.witrStatus || day.fardStatuses.some(Boolean),
  );
  const loggedDays = firstLogIndex === -1 ? [] : days.slice(firstLogIndex);
  const countedDays = loggedDays.slice(-dayCount).filter(day => !day.isExcused);
  const prayedCount = countedDays.reduce(
    (total, day) => total + countPrayed(day),
    0,
  );
  return countedDays.length === 0
    ? null
    : Math.round((100 * prayedCount) / (5 * countedDays.length));
}

it('gives the prayer streak of a day-by-day count', async () => {
  await fc.assert(
    fc.asyncProperty(prayerHistoryArbitrary, async history => {
      const isTodayComplete = countPrayed(history.at(-2)) === 5;
      const outcomes = history
        .slice(0, isTodayComplete ? -1 : -2)
        .filter(day => !day.isExcused)
        .map(day => countPrayed(day) === 5);

      expect(selectPrayerStreak(await loadPrayerState(history))).toEqual(
        countStreak(outcomes),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives the 7-day and 30-day rates of a day-by-day count', async () => {
  await fc.assert(
    fc.asyncProperty(prayerHistoryArbitrary, async history => {
      const days = history.slice(0, -1);

      expect(selectPrayerRates(await loadPrayerState(history))).toEqual({
        7: countRate(days, 7),
        30: countRate(days, 30),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives the fasting streak of a day-by-day count', async () => {
  await fc.assert(
    fc.asyncProperty(fastHistoryArbitrary, async history => {
      const fastLogs = history.flatMap((status, index) =>
        status ? [buildFastLog({date: getDate(history, index), status})] : [],
      );
      const hasRecordToday = history.at(-2) !== null;
      const outcomes = history
        .slice(0, hasRecordToday ? -1 : -2)
        .filter(status => status !== 'excused')
        .map(status => status === 'fasted');

      expect(selectFastingStreak(await loadState({fastLogs}))).toEqual(
        countStreak(outcomes),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
