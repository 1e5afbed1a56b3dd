import React from 'react';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {parsePriorMakeupCountForm} from '../../model/settings/settings';
import {saveSettings} from '../../store/settings/settingsThunks';

const PriorMakeupFastsSheet: React.FC = () => {
  const {t, formatDigits} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const priorCount = useAppSelector(
    state => state.settings.priorMakeupFastCount,
  );
  const {values, errors, isDirty, setValues, submit} = useForm(
    {count: formatDigits(priorCount)},
    parsePriorMakeupCountForm,
  );

  return (
    <BottomSheet
      title={t('fasting.makeup.prior')}
      isDirty={isDirty}
      actions={
        <FormActions
          onSave={() => submit(fields => commitAndClose(saveSettings(fields)))}
        />
      }>
      <LabeledInput
        label={t('fasting.makeup.priorLabel')}
        hint={t('fasting.makeup.priorHint')}
        inputMode="numeric"
        autoFocus
        value={values.count}
        onChangeText={count => setValues({count})}
        error={errors.priorMakeupFastCount}
      />
    </BottomSheet>
  );
};

export default PriorMakeupFastsSheet;
