import React from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import GoalProgressText from '../../components/Goals/GoalProgressText';
import CelebrationLayout from '../../components/Layout/CelebrationLayout';
import {layoutStyles} from '../../components/layoutStyles';
import UserText from '../../components/UserText';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {RootScreenProps} from '../../types/routes';

const GoalCelebration: React.FC<RootScreenProps<'GoalCelebration'>> = ({
  route,
  navigation,
}) => {
  const {t} = useLocalization();
  const {goal} = route.params;

  return (
    <CelebrationLayout
      title={t('goals.celebration.title')}
      message={t('goals.celebration.message')}
      actions={
        <ActionButton
          label={t('common.continue')}
          variant="gold"
          onPress={navigation.goBack}
        />
      }>
      <UserText variant="heading" color="onBrandAccent" isCentered>
        {goal.title}
      </UserText>
      <View style={layoutStyles.centered}>
        <GoalProgressText goal={goal} color="onBrand" />
      </View>
    </CelebrationLayout>
  );
};

export default GoalCelebration;
