import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {saveSettings} from '../../store/settings/settingsThunks';
import {MAX_HIJRI_OFFSET} from '../../utils/hijriDate';
import PreferenceRow from '../PreferenceRow';
import Stepper from '../Stepper';

/** Indexed by `Math.sign(offset) + 1`. */
const SIGNS = ['−', '', '+'];

const HijriAdjustmentRow: React.FC = () => {
  const {t, today, hijriOffset, formatHijriDay, formatDigits} =
    useLocalization();
  const dispatch = useAppDispatch();

  return (
    <PreferenceRow
      icon="calendar"
      title={t('settings.hijri.title')}
      subtitle={t('settings.hijri.today', {date: formatHijriDay(today)})}>
      <Stepper
        accessibilityLabel={t('settings.hijri.title')}
        value={hijriOffset}
        valueText={
          SIGNS[Math.sign(hijriOffset) + 1] +
          formatDigits(Math.abs(hijriOffset))
        }
        min={-MAX_HIJRI_OFFSET}
        max={MAX_HIJRI_OFFSET}
        onChange={offset => dispatch(saveSettings({hijriOffset: offset}))}
      />
    </PreferenceRow>
  );
};

export default HijriAdjustmentRow;
