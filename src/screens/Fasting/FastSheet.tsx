import React from 'react';
import {buildOptions} from '../../components/choiceOption';
import FastTimeFields from '../../components/Fasting/FastTimeFields';
import LabeledInput from '../../components/LabeledInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import FormActions from '../../components/Layout/FormActions';
import Notice from '../../components/Notice';
import SegmentedField from '../../components/SegmentedField';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {getNonFastingDay} from '../../model/fasting/fastingOccasions';
import {
  createFastLog,
  FAST_KINDS,
  FAST_STATUSES,
  fastLogSchema,
  getDefaultFastKind,
} from '../../model/fasting/fastLog';
import {isCountedInRamadan} from '../../model/fasting/ramadanTally';
import {trimToNull} from '../../model/fieldSchemas';
import {validateRecord} from '../../model/recordValidation';
import {selectFastLog} from '../../store/fasting/fastingSelectors';
import {deleteFastLog, saveFastLog} from '../../store/fasting/fastingThunks';
import type {RootScreenProps} from '../../types/routes';

const FastSheet: React.FC<RootScreenProps<'FastSheet'>> = ({route}) => {
  const {t, hijriOffset, formatGregorianDate, formatHijriDate} =
    useLocalization();
  const commitAndClose = useCommitAndClose();
  const {date} = route.params;
  const storedLog = useAppSelector(state => selectFastLog(state, date));
  const {values, errors, isDirty, setValues, submit} = useForm(
    storedLog ??
      createFastLog(date, getDefaultFastKind(date, hijriOffset), 'fasted'),
    fields =>
      validateRecord(fastLogSchema, {
        ...fields,
        note: trimToNull(fields.note ?? ''),
      }),
  );
  const nonFastingDay = getNonFastingDay(date, hijriOffset);
  const isUncounted =
    values.kind === 'ramadan' && !isCountedInRamadan(date, hijriOffset);

  return (
    <BottomSheet
      title={formatGregorianDate(date, 'weekday')}
      subtitle={formatHijriDate(date)}
      isDirty={isDirty}
      actions={
        <FormActions
          onSave={() => submit(fastLog => commitAndClose(saveFastLog(fastLog)))}
          onDelete={
            storedLog ? () => commitAndClose(deleteFastLog(date)) : undefined
          }
        />
      }>
      {nonFastingDay && (
        <Notice
          tone="accent"
          message={t(`fasting.nonFastingDays.${nonFastingDay}`)}
        />
      )}
      <SegmentedField
        label={t('common.type')}
        hint={isUncounted ? t('fasting.notCounted') : undefined}
        options={buildOptions(FAST_KINDS, kind => t(`fasting.kinds.${kind}`))}
        value={values.kind}
        onChange={kind => setValues({kind})}
      />
      <SegmentedField
        label={t('fasting.status')}
        options={buildOptions(FAST_STATUSES, status =>
          t(`fasting.statuses.${status}`),
        )}
        value={values.status}
        onChange={status => setValues({status})}
      />
      <FastTimeFields
        times={values}
        onChange={setValues}
        error={errors.iftarTime ?? errors.suhoorTime}
      />
      <LabeledInput
        label={t('fasting.note')}
        placeholder={t('fasting.notePlaceholder')}
        multiline
        value={values.note ?? ''}
        onChangeText={note => setValues({note: note || null})}
        error={errors.note}
      />
    </BottomSheet>
  );
};

export default FastSheet;
