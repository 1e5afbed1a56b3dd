import React from 'react';
import PreferenceRow, {type PreferenceRowProps} from './PreferenceRow';
import SwitchControl, {type SwitchControlProps} from './SwitchControl';

type SwitchRowProps = PreferenceRowProps &
  Omit<SwitchControlProps, 'accessibilityLabel'>;

const SwitchRow: React.FC<SwitchRowProps> = ({
  isOn,
  onChange,
  isDisabled,
  testID,
  children,
  ...rowProps
}) => (
  <PreferenceRow {...rowProps}>
    {children}
    <SwitchControl
      accessibilityLabel={rowProps.title}
      isOn={isOn}
      onChange={onChange}
      isDisabled={isDisabled}
      testID={testID}
    />
  </PreferenceRow>
);

export default SwitchRow;
