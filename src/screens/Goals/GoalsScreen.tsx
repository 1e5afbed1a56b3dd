import {useNavigation} from '@react-navigation/native';
import React, {useState} from 'react';
import ChoiceChips from '../../components/ChoiceChips';
import {buildOptions} from '../../components/choiceOption';
import EmptyState from '../../components/EmptyState';
import GoalCard from '../../components/Goals/GoalCard';
import GoalSuggestions from '../../components/Goals/GoalSuggestions';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenList from '../../components/Layout/ScreenList';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {GOAL_STATUSES, type GoalStatus} from '../../model/goals/goal';
import {selectGoalsByStatus} from '../../store/goals/goalsSelectors';

const EMPTY_STATE_ICONS = {
  active: 'goal',
  completed: 'witr',
  archived: 'archive',
} as const;

const GoalsScreen: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const goalsByStatus = useAppSelector(selectGoalsByStatus);
  const [status, setStatus] = useState<GoalStatus>('active');
  const goals = goalsByStatus[status];

  // A new goal is active, so only that list shows it after the save.
  const openNewGoalSheet = (): void => {
    setStatus('active');
    navigation.navigate('GoalSheet', {});
  };
  const newGoalAction = {
    label: t('goals.new'),
    icon: 'add',
    onPress: openNewGoalSheet,
  } as const;

  const getChipLabel = (value: GoalStatus): string => {
    const label = t(`goals.statuses.${value}`);
    const goalCount = goalsByStatus[value].length;
    return goalCount > 0
      ? t('goals.statusWithCount', {label, goalCount})
      : label;
  };

  return (
    <ScreenLayout
      title={t('goals.title')}
      hasBackButton
      floatingAction={goals.length > 0 ? newGoalAction : undefined}>
      <ScreenList
        data={goals}
        initialNumToRender={5}
        renderItem={({item}) => <GoalCard goal={item} />}
        ListHeaderComponent={
          <ChoiceChips
            accessibilityLabel={t('goals.title')}
            options={buildOptions(GOAL_STATUSES, getChipLabel)}
            value={status}
            onChange={setStatus}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_STATE_ICONS[status]}
            isCompact={status === 'active'}
            title={t(`goals.empty.${status}.title`)}
            message={t(`goals.empty.${status}.message`)}
            action={newGoalAction}
          />
        }
        ListFooterComponent={
          status === 'active' && goals.length === 0 ? GoalSuggestions : null
        }
      />
    </ScreenLayout>
  );
};

export default GoalsScreen;
