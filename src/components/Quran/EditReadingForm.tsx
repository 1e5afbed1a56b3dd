import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useForm} from '../../hooks/useForm';
import {UNREAD_PARAS} from '../../model/quran/cycleProgress';
import {parseReadingForm} from '../../model/quran/quranForms';
import type {ReadingLog} from '../../model/quran/quranRecords';
import {deleteReading, updateReading} from '../../store/quran/readingThunks';
import BottomSheet from '../Layout/BottomSheet';
import FormActions from '../Layout/FormActions';
import ReadingFormFields from './ReadingFormFields';

interface EditReadingFormProps {
  reading: ReadingLog;
}

/** The reading may belong to any cycle, so its quick picks refer to whole paras. */
const EditReadingForm: React.FC<EditReadingFormProps> = ({reading}) => {
  const {t, today, formatDigits} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const form = useForm(
    {
      date: reading.date,
      para: reading.para,
      pages: formatDigits(reading.pages),
    },
    values => parseReadingForm(values, today, reading.date),
  );

  return (
    <BottomSheet
      title={t('quran.reading.edit')}
      isDirty={form.isDirty}
      actions={
        <FormActions
          onSave={() =>
            form.submit(fields =>
              commitAndClose(updateReading(reading, fields)),
            )
          }
          onDelete={() => commitAndClose(deleteReading(reading))}
        />
      }>
      <ReadingFormFields form={form} paras={UNREAD_PARAS} />
    </BottomSheet>
  );
};

export default EditReadingForm;
