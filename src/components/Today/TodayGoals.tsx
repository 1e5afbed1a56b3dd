import React from 'react';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectGoalsByStatus} from '../../store/goals/goalsSelectors';
import GoalCard from '../Goals/GoalCard';

const MAX_GOAL_COUNT = 3;

const TodayGoals: React.FC = () => {
  const activeGoals = useAppSelector(
    state => selectGoalsByStatus(state).active,
  );
  return activeGoals
    .slice(0, MAX_GOAL_COUNT)
    .map(goal => <GoalCard key={goal.id} goal={goal} />);
};

export default TodayGoals;
