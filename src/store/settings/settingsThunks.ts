import type {Settings} from '../../model/settings/settings';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

export function saveSettings(fields: Partial<Settings>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const previous = getState().settings;
    return dispatch(
      commitChanges([
        {collection: 'settings', previous, next: {...previous, ...fields}},
      ]),
    );
  };
}
