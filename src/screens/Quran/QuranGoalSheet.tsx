import React from 'react';
import ChoiceChips from '../../components/ChoiceChips';
import {buildOptions} from '../../components/choiceOption';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import SegmentedField from '../../components/SegmentedField';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {parseQuranGoalForm} from '../../model/quran/quranForms';
import {QURAN_GOAL_UNITS} from '../../model/quran/quranRecords';
import {MUSHAF_PAGE_COUNT, PARA_COUNT} from '../../model/quran/quranTables';
import {deleteQuranGoal, saveQuranGoal} from '../../store/quran/cycleThunks';
import {selectQuranGoal} from '../../store/quran/quranSelectors';

const SUGGESTED_TARGETS = {pages: [2, 4, 10, 20], paras: [0.25, 0.5, 1, 2]};

const KHATM_LENGTHS = {pages: MUSHAF_PAGE_COUNT, paras: PARA_COUNT};

const QuranGoalSheet: React.FC = () => {
  const {t, formatDigits} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const goal = useAppSelector(selectQuranGoal);
  const {values, errors, isDirty, setValues, submit} = useForm(
    {
      unit: goal?.unit ?? 'pages',
      dailyTarget: formatDigits(goal?.dailyTarget ?? ''),
    },
    parseQuranGoalForm,
  );
  const target = parseQuranGoalForm(values).record?.dailyTarget;

  return (
    <BottomSheet
      title={t('quran.goal.title')}
      isDirty={isDirty}
      actions={
        <FormActions
          onSave={() => submit(record => commitAndClose(saveQuranGoal(record)))}
          onDelete={goal ? () => commitAndClose(deleteQuranGoal()) : undefined}
          deleteLabel={t('quran.goal.remove')}
        />
      }>
      <SegmentedField
        label={t('quran.goal.unit')}
        options={buildOptions(QURAN_GOAL_UNITS, unit =>
          t(`quran.goal.units.${unit}`),
        )}
        value={values.unit}
        onChange={unit => setValues({unit})}
      />
      <LabeledInput
        label={t(`quran.goal.targets.${values.unit}`)}
        hint={
          target
            ? t('quran.goal.duration', {
                count: Math.ceil(KHATM_LENGTHS[values.unit] / target),
              })
            : t('quran.goal.hint')
        }
        inputMode="decimal"
        value={values.dailyTarget}
        onChangeText={dailyTarget => setValues({dailyTarget})}
        error={errors.dailyTarget}
      />
      <ChoiceChips
        accessibilityLabel={t('common.quickPicks')}
        options={buildOptions(SUGGESTED_TARGETS[values.unit], formatDigits)}
        value={target}
        onChange={value => setValues({dailyTarget: formatDigits(value)})}
      />
    </BottomSheet>
  );
};

export default QuranGoalSheet;
