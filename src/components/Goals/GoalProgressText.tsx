import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {Goal} from '../../model/goals/goal';
import type {ColorRole} from '../../utils/designTokens';
import AppText from '../AppText';
import UserText from '../UserText';

interface GoalProgressTextProps {
  goal: Goal;
  color?: ColorRole;
}

/** The unit is separate text, because its script can differ from the UI's. */
const GoalProgressText: React.FC<GoalProgressTextProps> = ({
  goal: {progress, target, unit},
  color,
}) => {
  const {t} = useLocalization();
  return (
    <View accessible style={styles.line}>
      <AppText variant="label" color={color}>
        {t('goals.progress', {progress, target})}
      </AppText>
      <View style={styles.unit}>
        <UserText color={color ?? 'textMuted'}>{unit}</UserText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  unit: {maxWidth: '100%'},
});

export default GoalProgressText;
