import React from 'react';
import {View} from 'react-native';
import ActionButton from '../../components/ActionButton';
import ChoiceChips from '../../components/ChoiceChips';
import {buildOptions} from '../../components/choiceOption';
import DateInput from '../../components/Dates/DateInput';
import LabeledField from '../../components/LabeledField';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import {layoutStyles} from '../../components/layoutStyles';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {useGoalSaver} from '../../hooks/useGoalSaver';
import {GOAL_CATEGORIES} from '../../model/goals/goal';
import {parseGoalForm} from '../../model/goals/goalForms';
import {archiveGoal, deleteGoal} from '../../store/goals/goalsThunks';
import type {RootScreenProps} from '../../types/routes';

const GoalSheet: React.FC<RootScreenProps<'GoalSheet'>> = ({route}) => {
  const {t, today, formatDigits} = useLocalization();
  const {clock} = useServices();
  const commitAndClose = useCommitAndClose();
  const {goal, template} = route.params;
  const saveAndClose = useGoalSaver(goal);
  const source = goal ?? template;
  const {values, errors, isDirty, setValues, submit} = useForm(
    {
      title: source?.title ?? '',
      category: source?.category ?? 'other',
      target: formatDigits(source?.target ?? ''),
      unit: source?.unit ?? '',
      progress: formatDigits(goal?.progress ?? ''),
      dueDate: goal?.dueDate ?? null,
    },
    fields => parseGoalForm(fields, goal, clock.getTimestamp()),
  );

  return (
    <BottomSheet
      title={t(goal ? 'goals.edit' : 'goals.new')}
      isDirty={isDirty}
      actions={
        <FormActions
          onSave={() => submit(saveAndClose)}
          onDelete={goal && (() => commitAndClose(deleteGoal(goal)))}
          deleteLabel={t('goals.delete')}
        />
      }>
      <LabeledInput
        label={t('common.title')}
        placeholder={t('goals.suggestions.mulk.title')}
        value={values.title}
        onChangeText={title => setValues({title})}
        error={errors.title}
      />
      <LabeledField label={t('common.category')}>
        <ChoiceChips
          accessibilityLabel={t('common.category')}
          options={buildOptions(GOAL_CATEGORIES, category =>
            t(`goals.categories.${category}`),
          )}
          value={values.category}
          onChange={category => setValues({category})}
        />
      </LabeledField>
      <View style={layoutStyles.columns}>
        <View style={layoutStyles.fill}>
          <LabeledInput
            label={t('goals.target')}
            inputMode="decimal"
            value={values.target}
            onChangeText={target => setValues({target})}
            error={errors.target}
          />
        </View>
        <View style={layoutStyles.fill}>
          <LabeledInput
            label={t('goals.unit')}
            placeholder={t('goals.suggestions.mulk.unit')}
            autoCapitalize="none"
            value={values.unit}
            onChangeText={unit => setValues({unit})}
            error={errors.unit}
          />
        </View>
      </View>
      {goal && (
        <LabeledInput
          label={t('goals.progressSoFar')}
          inputMode="decimal"
          value={values.progress}
          onChangeText={progress => setValues({progress})}
          error={errors.progress}
        />
      )}
      <DateInput
        label={t('goals.dueDate')}
        value={values.dueDate}
        enabledRange={{start: today}}
        onChange={dueDate => setValues({dueDate})}
        onClear={() => setValues({dueDate: null})}
      />
      {goal && goal.status !== 'archived' && (
        <ActionButton
          label={t('goals.archive')}
          icon="archive"
          variant="neutral"
          isCompact
          onPress={() => submit(record => commitAndClose(archiveGoal(record)))}
        />
      )}
    </BottomSheet>
  );
};

export default GoalSheet;
