import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectDailyProgress,
  selectQuranGoal,
} from '../../store/quran/quranSelectors';
import type {ColorRole} from '../../utils/designTokens';
import GridText from '../GridText';
import Icon from '../Icon';
import ProgressRing from '../ProgressRing';

interface DailyGoalRingProps {
  size: number;
  trackColor: ColorRole;
}

const DailyGoalRing: React.FC<DailyGoalRingProps> = ({size, trackColor}) => {
  const {formatPercent} = useLocalization();
  const goal = useAppSelector(selectQuranGoal);
  const progress = useAppSelector(selectDailyProgress);
  const fraction = goal ? progress / goal.dailyTarget : 0;

  return (
    <ProgressRing
      fraction={fraction}
      size={size}
      strokeWidth={size / 10}
      color="info"
      trackColor={trackColor}>
      {goal && fraction < 1 ? (
        <GridText variant="footnoteStrong" typeface="numeric" color="info">
          {formatPercent(Math.round(fraction * 100))}
        </GridText>
      ) : (
        <Icon id={goal ? 'check' : 'add'} color="info" strokeWidth={2.5} />
      )}
    </ProgressRing>
  );
};

export default DailyGoalRing;
