import React from 'react';
import type {ChoiceProps} from './choiceOption';
import LabeledField from './LabeledField';
import SegmentedControl from './SegmentedControl';

interface SegmentedFieldProps<Value> extends Omit<
  ChoiceProps<Value>,
  'accessibilityLabel'
> {
  label: string;
  hint?: string;
}

const SegmentedField = <Value extends string>({
  label,
  hint,
  ...choiceProps
}: SegmentedFieldProps<Value>): React.ReactNode => (
  <LabeledField label={label} hint={hint}>
    <SegmentedControl accessibilityLabel={label} {...choiceProps} />
  </LabeledField>
);

export default SegmentedField;
