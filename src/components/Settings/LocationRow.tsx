import React, {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useLocationLabel} from '../../hooks/useLocationLabel';
import {
  disableLocation,
  type LocationProblem,
  refreshLocation,
} from '../../store/settings/locationThunks';
import ActionButton from '../ActionButton';
import SwitchRow from '../SwitchRow';
import RowNotice from './RowNotice';

const LocationRow: React.FC = () => {
  const {t} = useLocalization();
  const palette = usePalette();
  const {locationProvider} = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(state => state.settings.locationEnabled);
  const locationLabel = useLocationLabel();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<LocationProblem | null>(null);

  const requestLocation = async (): Promise<void> => {
    setIsBusy(true);
    setProblem(null);
    setProblem(await dispatch(refreshLocation()));
    setIsBusy(false);
  };

  const turnOffLocation = (): void => {
    setProblem(null);
    dispatch(disableLocation());
  };

  return (
    <>
      <SwitchRow
        icon="location"
        title={t('location.title')}
        subtitle={
          isBusy ? t('location.searching') : (locationLabel ?? undefined)
        }
        isOn={isEnabled || isBusy}
        isDisabled={isBusy}
        onChange={isEnabled ? turnOffLocation : requestLocation}
        testID="location-switch">
        {isBusy && <ActivityIndicator color={palette.primary} />}
        {isEnabled && !isBusy && (
          <ActionButton
            label={t('location.refresh')}
            variant="text"
            isCompact
            onPress={requestLocation}
          />
        )}
      </SwitchRow>
      {problem && (
        <RowNotice
          tone="accent"
          message={t(`location.problems.${problem}`)}
          action={
            problem === 'denied'
              ? {
                  label: t('location.openSettings'),
                  onPress: () => locationProvider.openSystemSettings(),
                }
              : undefined
          }
        />
      )}
    </>
  );
};

export default LocationRow;
