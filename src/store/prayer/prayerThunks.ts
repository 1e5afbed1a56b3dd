import {
  buildDayStatusMap,
  getNextStatus,
  listUnsetFardPrayers,
  type Prayer,
  type PrayerLog,
  type PrayerLogStatus,
} from '../../model/prayer/prayerLog';
import type {RecordChange} from '../../model/recordChange';
import {createRecordId} from '../../model/recordId';
import type {LocalDate} from '../../utils/localDate';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

function readDayLogs(date: LocalDate): AppThunk<PrayerLog[]> {
  return (_dispatch, getState, {repository}) => {
    const {recentStart, recentLogs} = getState().prayer;
    return date >= recentStart
      ? recentLogs.filter(log => log.date === date)
      : repository.readPrayerLogs({start: date, end: date});
  };
}

/** An undefined `status` unsets the prayer. */
function buildStatusChange(
  date: LocalDate,
  prayer: Prayer,
  status: PrayerLogStatus | undefined,
): AppThunk<RecordChange> {
  return (dispatch, _getState, {clock}) => {
    const previous =
      dispatch(readDayLogs(date)).find(log => log.prayer === prayer) ?? null;
    const id = previous?.id ?? createRecordId();
    const next = status
      ? {id, date, prayer, status, updatedAt: clock.getTimestamp()}
      : null;
    return {collection: 'prayerLogs', previous, next};
  };
}

export function savePrayerLog(
  date: LocalDate,
  prayer: Prayer,
  status: PrayerLogStatus,
): AppThunk<boolean> {
  return dispatch =>
    dispatch(
      commitChanges([dispatch(buildStatusChange(date, prayer, status))]),
    );
}

export function deletePrayerLog(
  date: LocalDate,
  prayer: Prayer,
): AppThunk<boolean> {
  return dispatch =>
    dispatch(
      commitChanges(
        [dispatch(buildStatusChange(date, prayer, undefined))],
        'prayer.undo.cleared',
      ),
    );
}

export function cyclePrayerStatus(
  date: LocalDate,
  prayer: Prayer,
): AppThunk<boolean> {
  return dispatch => {
    const status = getNextStatus(
      buildDayStatusMap(dispatch(readDayLogs(date)))[prayer],
    );
    return dispatch(
      status
        ? savePrayerLog(date, prayer, status)
        : deletePrayerLog(date, prayer),
    );
  };
}

export function markRemainingPrayers(date: LocalDate): AppThunk<boolean> {
  return dispatch => {
    const unsetPrayers = listUnsetFardPrayers(
      buildDayStatusMap(dispatch(readDayLogs(date))),
    );
    const changes = unsetPrayers.map(prayer =>
      dispatch(buildStatusChange(date, prayer, 'on_time')),
    );
    return dispatch(commitChanges(changes, 'prayer.undo.remainingMarked'));
  };
}

export function makeUpPrayer({date, prayer}: PrayerLog): AppThunk<boolean> {
  return dispatch =>
    dispatch(
      commitChanges(
        [dispatch(buildStatusChange(date, prayer, 'qada'))],
        'prayer.undo.madeUp',
      ),
    );
}
