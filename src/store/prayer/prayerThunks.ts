import {
  buildDayStatusMap,
  type DayStatusMap,
  getNextStatus,
  listUnsetFardPrayers,
  type Prayer,
  type PrayerLog,
  type PrayerLogStatus,
} from '../../model/prayer/prayerLog';
import {createRecordId} from '../../model/recordId';
import type {LocalDate} from '../../utils/localDate';
import {type ChangeBuilder, commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';
import {selectRecentDayStatuses} from './prayerSelectors';

/** Gives `status` to the prayers that `listPrayers` picks from the day. Undefined unsets them. */
function buildStatusChanges(
  date: LocalDate,
  status: PrayerLogStatus | undefined,
  listPrayers: (statuses: DayStatusMap) => Prayer[],
): ChangeBuilder {
  return ({repository, clock}, {prayer: {recentStart, recentLogs}}) => {
    const dayLogs =
      date >= recentStart
        ? recentLogs.filter(log => log.date === date)
        : repository.readPrayerLogs({start: date, end: date});
    return listPrayers(buildDayStatusMap(dayLogs)).map(prayer => {
      const previous = dayLogs.find(log => log.prayer === prayer) ?? null;
      const id = previous?.id ?? createRecordId();
      const next = status
        ? {id, date, prayer, status, updatedAt: clock.getTimestamp()}
        : null;
      return {collection: 'prayerLogs', previous, next};
    });
  };
}

export function savePrayerLog(
  date: LocalDate,
  prayer: Prayer,
  status: PrayerLogStatus,
): AppThunk<boolean> {
  return commitChanges(buildStatusChanges(date, status, () => [prayer]));
}

export function deletePrayerLog(
  date: LocalDate,
  prayer: Prayer,
): AppThunk<boolean> {
  return commitChanges(
    buildStatusChanges(date, undefined, () => [prayer]),
    'prayer.undo.cleared',
  );
}

/** `date` is today or one of the 30 days before it. */
export function cyclePrayerStatus(
  date: LocalDate,
  prayer: Prayer,
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const status = getNextStatus(
      selectRecentDayStatuses(getState(), date)[prayer],
    );
    return dispatch(
      status
        ? savePrayerLog(date, prayer, status)
        : deletePrayerLog(date, prayer),
    );
  };
}

export function markRemainingPrayers(date: LocalDate): AppThunk<boolean> {
  return commitChanges(
    buildStatusChanges(date, 'on_time', listUnsetFardPrayers),
    'prayer.undo.remainingMarked',
  );
}

export function makeUpPrayer({date, prayer}: PrayerLog): AppThunk<boolean> {
  return commitChanges(
    buildStatusChanges(date, 'qada', () => [prayer]),
    'prayer.undo.madeUp',
  );
}
