import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  getNonFastingDay,
  SHAWWAL_FAST_COUNT,
} from '../../model/fasting/fastingOccasions';
import {
  selectShawwalFastCount,
  selectUpcomingFasts,
} from '../../store/fasting/fastingSelectors';
import {selectIsExcused} from '../../store/prayer/prayerSelectors';
import Notice from '../Notice';

/** Says that today is Eid or Tashriq, or else names today's sunnah fast. */
const FastingDayNotice: React.FC = () => {
  const {t, today, hijriOffset} = useLocalization();
  const occasions = useAppSelector(selectUpcomingFasts);
  const shawwalFastCount = useAppSelector(selectShawwalFastCount);
  const isExcused = useAppSelector(state => selectIsExcused(state, today));

  const nonFastingDay = getNonFastingDay(today, hijriOffset);
  if (nonFastingDay) {
    return (
      <Notice
        tone="accent"
        icon="witr"
        message={t(`fasting.nonFastingDays.${nonFastingDay}`)}
      />
    );
  }
  const occasion = occasions.find(
    ({id, start}) =>
      start <= today &&
      (id !== 'shawwal' || shawwalFastCount < SHAWWAL_FAST_COUNT),
  );
  if (!occasion || isExcused) {
    return null;
  }
  const message =
    occasion.id === 'shawwal'
      ? t('fasting.shawwalNotice', {fastedCount: shawwalFastCount})
      : t('fasting.sunnahNotice', {
          name: t(`fasting.occasions.${occasion.id}`),
        });
  return <Notice tone="accent" icon="fasting" message={message} />;
};

export default FastingDayNotice;
