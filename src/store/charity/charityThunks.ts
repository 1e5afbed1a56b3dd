import type {CharityRecord} from '../../model/charity/charityRecord';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

export function saveCharityRecord(
  next: CharityRecord,
  previous: CharityRecord | null,
): AppThunk<boolean> {
  return commitChanges([{collection: 'charityRecords', previous, next}]);
}

export function deleteCharityRecord(
  previous: CharityRecord,
): AppThunk<boolean> {
  return commitChanges(
    [{collection: 'charityRecords', previous, next: null}],
    'charity.deleted',
  );
}
