import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectEarlierRamadanTallies} from '../../store/fasting/fastingSelectors';
import AppText from '../AppText';
import PreferenceRow from '../PreferenceRow';
import RowGroup from '../RowGroup';

const EarlierRamadansCard: React.FC = () => {
  const {t, formatDigits} = useLocalization();
  const tallies = useAppSelector(selectEarlierRamadanTallies);

  return (
    tallies.length > 0 && (
      <RowGroup title={t('fasting.earlierRamadans')}>
        {tallies.map(({hijriYear, fastedCount, dayCount}) => (
          <PreferenceRow
            key={hijriYear}
            title={t('fasting.ramadanYear', {year: formatDigits(hijriYear)})}>
            <AppText variant="captionStrong" color="accent">
              {t('fasting.tally', {fastedCount, count: dayCount})}
            </AppText>
          </PreferenceRow>
        ))}
      </RowGroup>
    )
  );
};

export default EarlierRamadansCard;
