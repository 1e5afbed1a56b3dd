import React from 'react';
import type {TimePickerProps} from '../../src/services/TimePicker';

const BrowserTimePicker: React.FC<TimePickerProps> = ({
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}) => (
  <input
    type="time"
    className="time-picker"
    aria-label={accessibilityLabel}
    defaultValue={value}
    style={{colorScheme}}
    onChange={event => event.target.value && onChange(event.target.value)}
  />
);

export default BrowserTimePicker;
