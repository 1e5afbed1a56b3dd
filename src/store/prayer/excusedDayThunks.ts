import {planExcusedFasts} from '../../model/fasting/excusedFasts';
import type {RecordChange} from '../../model/recordChange';
import {type DateInterval, listDates} from '../../utils/localDate';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';
import {selectIsExcused} from './prayerSelectors';

export interface ExcusedDaysRequest extends DateInterval {
  /** False clears the range. */
  isExcused: boolean;
  /** Does the same to the range's Ramadan fasts. */
  includesFasts: boolean;
}

export function saveExcusedDays({
  isExcused,
  includesFasts,
  ...range
}: ExcusedDaysRequest): AppThunk<boolean> {
  return (dispatch, getState) => {
    const state = getState();
    const dayChanges = listDates(range)
      .filter(date => selectIsExcused(state, date) !== isExcused)
      .map((date): RecordChange => ({
        collection: 'excusedDays',
        previous: isExcused ? null : {date},
        next: isExcused ? {date} : null,
      }));
    const fastChanges = includesFasts
      ? planExcusedFasts(
          state.fastLogs,
          range,
          isExcused,
          state.settings.hijriOffset,
        ).changes
      : [];
    return dispatch(
      commitChanges(
        [...dayChanges, ...fastChanges],
        isExcused ? 'prayer.undo.excused' : 'prayer.undo.excuseCleared',
      ),
    );
  };
}
