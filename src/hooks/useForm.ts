import {useState} from 'react';
import {Keyboard} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {FieldErrorMap, ValidationResult} from '../model/recordValidation';

export interface Form<Values, Valid> {
  values: Values;
  /** Empty until the first submission, then updated with each edit. */
  errors: FieldErrorMap<Valid>;
  isDirty: boolean;
  setValues(fields: Partial<Values>): void;
  submit(onValid: (record: Valid) => void): void;
}

/** Holds a form's values, which `parse` turns into a record or field errors. */
export function useForm<Values, Valid>(
  defaultValues: Values,
  parse: (values: Values) => ValidationResult<Valid>,
): Form<Values, Valid> {
  const [initialValues] = useState(defaultValues);
  const [values, setAllValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  return {
    values,
    errors: (isSubmitted && parse(values).errors) || {},
    isDirty: !shallowEqual(values, initialValues),
    setValues: fields => setAllValues(current => ({...current, ...fields})),
    submit: onValid => {
      Keyboard.dismiss();
      setIsSubmitted(true);
      const {record} = parse(values);
      if (record !== undefined) {
        onValid(record);
      }
    },
  };
}
