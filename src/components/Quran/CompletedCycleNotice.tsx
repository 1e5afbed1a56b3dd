import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import Notice from '../Notice';
import {useCycleStarter} from './useCycleStarter';

/** Offers a new cycle before a reading is added to a completed one. */
const CompletedCycleNotice: React.FC = () => {
  const {t} = useLocalization();
  const startCycle = useCycleStarter();
  return (
    <Notice
      icon="quran"
      message={t('quran.reading.completedCycle')}
      action={{
        label: t('quran.khatm.startNew'),
        onPress: startCycle,
      }}
    />
  );
};

export default CompletedCycleNotice;
