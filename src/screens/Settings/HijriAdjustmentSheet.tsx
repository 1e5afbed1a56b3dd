import React from 'react';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/Layout/BottomSheet';
import HijriAdjustmentRow from '../../components/Settings/HijriAdjustmentRow';
import {useLocalization} from '../../contexts/LocalizationContext';

const HijriAdjustmentSheet: React.FC = () => {
  const {t, today, formatHijriDate, formatGregorianDate} = useLocalization();
  return (
    <BottomSheet
      title={formatHijriDate(today)}
      subtitle={formatGregorianDate(today, 'full')}>
      <AppText color="textMuted">{t('settings.hijri.explanation')}</AppText>
      <HijriAdjustmentRow />
    </BottomSheet>
  );
};

export default HijriAdjustmentSheet;
