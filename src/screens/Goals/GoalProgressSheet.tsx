import React from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import ChoiceChips from '../../components/ChoiceChips';
import {buildOptions} from '../../components/choiceOption';
import GoalProgressText from '../../components/Goals/GoalProgressText';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import {layoutStyles} from '../../components/layoutStyles';
import ProgressBar from '../../components/ProgressBar';
import UserText from '../../components/UserText';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useForm} from '../../hooks/useForm';
import {useGoalSaver} from '../../hooks/useGoalSaver';
import {parseProgressForm} from '../../model/goals/goalForms';
import {
  addGoalProgress,
  getRemainingProgress,
} from '../../model/goals/goalProgress';
import type {RootScreenProps} from '../../types/routes';

const SUGGESTED_AMOUNTS = [1, 2, 5, 10];

const GoalProgressSheet: React.FC<RootScreenProps<'GoalProgressSheet'>> = ({
  route,
}) => {
  const {t, formatDigits} = useLocalization();
  const {clock} = useServices();
  const {goal} = route.params;
  const saveAndClose = useGoalSaver(goal);
  const {values, errors, isDirty, setValues, submit} = useForm(
    {amount: formatDigits(1)},
    parseProgressForm,
  );
  const remainder = getRemainingProgress(goal);

  return (
    <BottomSheet
      title={t('goals.addProgress')}
      isDirty={isDirty}
      actions={
        <ActionButton
          label={t('goals.add')}
          icon="add"
          onPress={() =>
            submit(({amount}) =>
              saveAndClose(addGoalProgress(goal, amount, clock.getTimestamp())),
            )
          }
        />
      }>
      <View style={layoutStyles.stack}>
        <UserText variant="subheading">{goal.title}</UserText>
        <ProgressBar fraction={goal.progress / goal.target} />
        <GoalProgressText goal={goal} />
      </View>
      <LabeledInput
        label={t('goals.amountToAdd')}
        inputMode="decimal"
        value={values.amount}
        onChangeText={amount => setValues({amount})}
        error={errors.amount}
      />
      <ChoiceChips
        accessibilityLabel={t('common.quickPicks')}
        options={[
          ...buildOptions(
            SUGGESTED_AMOUNTS.filter(amount => amount < remainder),
            formatDigits,
          ),
          {value: remainder, label: t('goals.remainder')},
        ]}
        value={parseProgressForm(values).record?.amount}
        onChange={amount => setValues({amount: formatDigits(amount)})}
      />
    </BottomSheet>
  );
};

export default GoalProgressSheet;
