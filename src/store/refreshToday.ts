import {saveSettings} from './settings/settingsThunks';
import {loadSnapshot} from './snapshot';
import type {AppThunk} from './storeTypes';

/** Follows the clock's date and time zone. A new date reloads the store, whose windows end today. */
export function refreshToday(): AppThunk {
  return (dispatch, getState, {clock}) => {
    if (clock.getToday() !== getState().today) {
      dispatch(loadSnapshot());
    }
    const timeZone = clock.getTimeZone();
    if (timeZone !== getState().settings.timeZone) {
      dispatch(saveSettings({timeZone}));
    }
  };
}
