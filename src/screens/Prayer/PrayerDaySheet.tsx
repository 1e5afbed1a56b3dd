import React from 'react';
import BottomSheet from '../../components/Layout/BottomSheet';
import PrayerDayEditor from '../../components/Prayer/PrayerDayEditor';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {RootScreenProps} from '../../types/routes';

const PrayerDaySheet: React.FC<RootScreenProps<'PrayerDaySheet'>> = ({
  route,
}) => {
  const {formatGregorianDate, formatHijriDate} = useLocalization();
  const {date} = route.params;
  return (
    <BottomSheet
      title={formatGregorianDate(date, 'weekday')}
      subtitle={formatHijriDate(date)}
      hasUndo>
      <PrayerDayEditor date={date} />
    </BottomSheet>
  );
};

export default PrayerDaySheet;
