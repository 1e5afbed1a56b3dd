import React from 'react';
import ActionButton from '../../components/ActionButton';
import CelebrationLayout from '../../components/Layout/CelebrationLayout';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {countCycleDays} from '../../model/quran/quranRecords';
import {startNewCycle} from '../../store/quran/cycleThunks';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import type {RootScreenProps} from '../../types/routes';

const KhatmCelebration: React.FC<RootScreenProps<'KhatmCelebration'>> = ({
  navigation,
}) => {
  const {t, today} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const cycle = useAppSelector(selectCurrentCycle);

  return (
    <CelebrationLayout
      title={t('quran.khatm.complete')}
      message={t('quran.khatm.celebration', {
        count: countCycleDays(
          cycle?.startedAt ?? today,
          cycle?.completedAt ?? today,
        ),
      })}
      actions={
        <>
          <ActionButton
            label={t('quran.khatm.startNew')}
            variant="gold"
            onPress={() => commitAndClose(startNewCycle())}
          />
          <ActionButton
            label={t('common.notNow')}
            variant="brandText"
            onPress={navigation.goBack}
          />
        </>
      }
    />
  );
};

export default KhatmCelebration;
