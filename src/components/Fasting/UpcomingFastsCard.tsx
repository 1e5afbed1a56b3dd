import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {FastingOccasion} from '../../model/fasting/fastingOccasions';
import {
  selectShawwalFastCount,
  selectUpcomingFasts,
} from '../../store/fasting/fastingSelectors';
import {countDaysBetween} from '../../utils/localDate';
import AppText from '../AppText';
import PreferenceRow from '../PreferenceRow';
import RowGroup from '../RowGroup';

const UpcomingFastsCard: React.FC = () => {
  const {t, today, formatDateRange} = useLocalization();
  const occasions = useAppSelector(selectUpcomingFasts);
  const shawwalFastCount = useAppSelector(selectShawwalFastCount);

  const describeTiming = ({id, start}: FastingOccasion): string => {
    const dayCount = countDaysBetween(today, start);
    if (dayCount > 0) {
      return dayCount === 1
        ? t('dates.tomorrow')
        : t('dates.inDays', {count: dayCount});
    }
    return id === 'shawwal'
      ? t('fasting.shawwalProgress', {fastedCount: shawwalFastCount})
      : t('dates.today');
  };

  return (
    <RowGroup title={t('fasting.comingUp')}>
      {occasions.map(occasion => (
        <PreferenceRow
          key={occasion.id}
          title={t(`fasting.occasions.${occasion.id}`)}
          subtitle={formatDateRange(occasion)}>
          <AppText variant="captionStrong" color="primary">
            {describeTiming(occasion)}
          </AppText>
        </PreferenceRow>
      ))}
    </RowGroup>
  );
};

export default UpcomingFastsCard;
