import {useLocalization} from '../contexts/LocalizationContext';
import {getPlaceNames} from '../model/location/placeNames';
import {selectSettings} from '../store/settings/settingsSlice';
import {useAppSelector} from './useAppStore';

/** Returns the stored place in the UI language, "Location off", or null when no place was found. */
export function useLocationLabel(): string | null {
  const {t, language, formatList} = useLocalization();
  const settings = useAppSelector(selectSettings);
  if (!settings.locationEnabled) {
    return t('location.off');
  }
  const {city, country} = getPlaceNames(settings, language);
  return formatList([city, country].filter(name => name !== null)) || null;
}
