import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import type React from 'react';
import {useEffect, useEffectEvent} from 'react';
import type {TimePickerProps} from '../TimePicker';
import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

/**
 * Opens the system dialog once per mount. The library's component would reset
 * the user's selection to `value` whenever a callback prop changes.
 */
const AndroidTimePicker: React.FC<TimePickerProps> = ({
  value,
  onChange,
  onDismiss,
}) => {
  const handleTimeConfirm = useEffectEvent((date: Date) => {
    onChange(formatPickerDate(date));
    onDismiss();
  });
  const handleDialogCancel = useEffectEvent(() => onDismiss());
  const getInitialDate = useEffectEvent(() => parsePickerDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: getInitialDate(),
      timeZoneName: PICKER_TIME_ZONE,
      onValueChange: (_event, date) => handleTimeConfirm(date),
      onDismiss: () => handleDialogCancel(),
      onError: () => handleDialogCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
};

export default AndroidTimePicker;
