import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {Goal} from '../../model/goals/goal';
import {restoreGoal} from '../../store/goals/goalsThunks';
import {tones} from '../../utils/designTokens';
import {countDaysBetween, getDateOfInstant} from '../../utils/localDate';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import {layoutStyles} from '../layoutStyles';
import Pill from '../Pill';
import ProgressBar from '../ProgressBar';
import TouchTarget from '../TouchTarget';
import UserText from '../UserText';
import {CATEGORY_APPEARANCES} from './categoryAppearance';
import GoalProgressText from './GoalProgressText';

interface GoalCardProps {
  goal: Goal;
}

const GoalCard: React.FC<GoalCardProps> = ({goal}) => {
  const {t, today, formatGregorianDate, formatList, joinDetails} =
    useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {title, status, dueDate, completedAt} = goal;
  const {icon, tone} = CATEGORY_APPEARANCES[goal.category];
  const isOverdue = status === 'active' && dueDate !== null && dueDate < today;

  const describeSchedule = (): string => {
    if (status !== 'active') {
      return completedAt
        ? t('goals.completedOn', {
            date: formatGregorianDate(
              getDateOfInstant(new Date(completedAt)),
              'long',
            ),
          })
        : t(`goals.categories.${goal.category}`);
    }
    if (!dueDate) {
      return t('goals.noDueDate');
    }
    const date = formatGregorianDate(dueDate, 'long');
    return isOverdue
      ? t('goals.overdue', {date})
      : joinDetails([
          t('goals.due', {date}),
          t('goals.daysLeft', {count: countDaysBetween(today, dueDate)}),
        ]);
  };

  return (
    <Card>
      <TouchTarget
        accessibilityHint={t('goals.edit')}
        onPress={() => navigation.navigate('GoalSheet', {goal})}
        style={layoutStyles.wideRow}>
        <IconBadge icon={icon} tone={tone} />
        <View style={layoutStyles.fill}>
          <UserText variant="subheading" numberOfLines={3}>
            {title}
          </UserText>
          <AppText variant="caption" color={isOverdue ? 'error' : 'textMuted'}>
            {describeSchedule()}
          </AppText>
        </View>
        <Icon id="next" color="textMuted" size={18} />
      </TouchTarget>
      <ProgressBar
        fraction={goal.progress / goal.target}
        color={tones[tone].foreground}
      />
      <View style={[layoutStyles.wrappingRow, styles.footer]}>
        <GoalProgressText goal={goal} />
        {status === 'active' && (
          <ActionButton
            label={t('goals.addProgress')}
            accessibilityLabel={formatList([t('goals.addProgress'), title])}
            icon="add"
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate('GoalProgressSheet', {goal})}
          />
        )}
        {status === 'completed' && (
          <Pill label={t('goals.reached')} icon="witr" tone="accent" />
        )}
        {status === 'archived' && (
          <ActionButton
            label={t('goals.restore')}
            accessibilityLabel={formatList([t('goals.restore'), title])}
            icon="restart"
            variant="neutral"
            isCompact
            onPress={() => dispatch(restoreGoal(goal))}
          />
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({footer: {justifyContent: 'space-between'}});

export default React.memo(GoalCard);
