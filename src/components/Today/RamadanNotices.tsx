import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  isNearRamadanBoundary,
  isRamadanEve,
} from '../../model/fasting/ramadanDates';
import {saveSettings} from '../../store/settings/settingsThunks';
import Notice from '../Notice';

/** The offers around the first and last days of Ramadan. */
const RamadanNotices: React.FC = () => {
  const {t, today, hijriOffset} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isTaraweehEnabled = useAppSelector(
    state => state.settings.taraweehEnabled,
  );

  return (
    <>
      {isRamadanEve(today, hijriOffset) && !isTaraweehEnabled && (
        <Notice
          tone="accent"
          icon="taraweeh"
          message={t('today.ramadanEve')}
          action={{
            label: t('today.showTaraweeh'),
            onPress: () => dispatch(saveSettings({taraweehEnabled: true})),
          }}
        />
      )}
      {isNearRamadanBoundary(today, hijriOffset) && (
        <Notice
          icon="calendar"
          message={t('today.differentDate')}
          action={{
            label: t('today.adjust'),
            onPress: () => navigation.navigate('HijriAdjustmentSheet'),
          }}
        />
      )}
    </>
  );
};

export default RamadanNotices;
