import type {FastLog} from '../../model/fasting/fastLog';
import type {LocalDate} from '../../utils/localDate';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';
import {selectFastLog} from './fastingSelectors';

export function saveFastLog(next: FastLog): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges([
        {
          collection: 'fastLogs',
          previous: selectFastLog(getState(), next.date),
          next,
        },
      ]),
    );
}

export function deleteFastLog(date: LocalDate): AppThunk<boolean> {
  return (dispatch, getState) =>
    dispatch(
      commitChanges(
        [
          {
            collection: 'fastLogs',
            previous: selectFastLog(getState(), date),
            next: null,
          },
        ],
        'fasting.deleted',
      ),
    );
}
