import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  countCompleteParas,
  type ParaSummary,
  sumRemainingPages,
} from '../../model/quran/cycleProgress';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import ConfirmDialog from '../ConfirmDialog';
import NavigationRow from '../NavigationRow';
import RowGroup from '../RowGroup';
import FinishByRow from './FinishByRow';
import {useCycleStarter} from './useCycleStarter';

interface CycleActionsCardProps {
  paras: ParaSummary[];
}

/** The actions of a cycle that is not complete. */
const CycleActionsCard: React.FC<CycleActionsCardProps> = ({paras}) => {
  const {t} = useLocalization();
  const startCycle = useCycleStarter();
  const navigation = useNavigation();
  const hasCycle = useAppSelector(state => selectCurrentCycle(state) !== null);
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingPages = sumRemainingPages(paras);

  const handleStartConfirm = (): void => {
    setIsConfirming(false);
    startCycle();
  };

  return (
    <>
      <RowGroup>
        {remainingPages > 0 && <FinishByRow remainingPages={remainingPages} />}
        <NavigationRow
          icon="checkAll"
          title={t('quran.prior.title')}
          onPress={() => navigation.navigate('PriorReadingSheet')}
        />
        <NavigationRow
          icon="restart"
          title={t('quran.khatm.startNew')}
          onPress={hasCycle ? () => setIsConfirming(true) : startCycle}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          icon="restart"
          title={t('quran.khatm.confirmTitle')}
          message={t('quran.khatm.confirmMessage', {
            completeCount: countCompleteParas(paras),
          })}
          confirmLabel={t('quran.khatm.startNew')}
          onConfirm={handleStartConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default CycleActionsCard;
