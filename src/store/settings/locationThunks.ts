import {findPlace} from '../../model/location/findPlace';
import type {AppThunk} from '../storeTypes';
import {saveSettings} from './settingsThunks';

export type LocationProblem = 'denied' | 'timeout' | 'unavailable' | 'noCity';

export function disableLocation(): AppThunk<boolean> {
  return saveSettings({
    locationEnabled: false,
    city: null,
    country: null,
    countryCode: null,
  });
}

/** Asks for the position and stores the name of its place, never its coordinates. */
export function refreshLocation(): AppThunk<Promise<LocationProblem | null>> {
  return async (dispatch, getState, {locationProvider}) => {
    const position = await locationProvider.requestPosition();
    if (position.status !== 'located') {
      if (position.status === 'denied') {
        dispatch(disableLocation());
      }
      return position.status;
    }
    const place = findPlace(position.coordinates);
    // Without a city nearby the stored one stays, unless the position is in another country.
    const isNewPlace =
      place &&
      (place.city !== null ||
        place.countryCode !== getState().settings.countryCode);
    dispatch(saveSettings({locationEnabled: true, ...(isNewPlace && place)}));
    return place?.city ? null : 'noCity';
  };
}
