import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {Form} from '../../hooks/useForm';
import type {ParaSummary} from '../../model/quran/cycleProgress';
import type {ReadingFormValues} from '../../model/quran/quranForms';
import type {ReadingFields} from '../../model/quran/quranRecords';
import DateInput from '../Dates/DateInput';
import PagesField from './PagesField';
import ParaStepper from './ParaStepper';

interface ReadingFormFieldsProps {
  form: Form<ReadingFormValues, ReadingFields>;
  paras: ParaSummary[];
  /** Shown between the pages and the date. */
  children?: React.ReactNode;
}

const ReadingFormFields: React.FC<ReadingFormFieldsProps> = ({
  form: {values, errors, setValues},
  paras,
  children,
}) => {
  const {t, today} = useLocalization();
  return (
    <>
      <ParaStepper para={values.para} onChange={para => setValues({para})} />
      <PagesField
        para={paras[values.para - 1]}
        text={values.pages}
        onChange={pages => setValues({pages})}
        error={errors.pages}
      />
      {children}
      <DateInput
        label={t('common.date')}
        value={values.date}
        enabledRange={{end: today}}
        onChange={date => setValues({date})}
        error={errors.date}
      />
    </>
  );
};

export default ReadingFormFields;
