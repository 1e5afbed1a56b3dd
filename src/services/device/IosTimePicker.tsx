import DateTimePicker from '@react-native-community/datetimepicker';
import React from 'react';
import {StyleSheet} from 'react-native';
import type {TimePickerProps} from '../TimePicker';
import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

const IosTimePicker: React.FC<TimePickerProps> = ({
  value,
  accessibilityLabel,
  locale,
  colorScheme,
  onChange,
}) => (
  <DateTimePicker
    mode="time"
    display="spinner"
    value={parsePickerDate(value)}
    timeZoneName={PICKER_TIME_ZONE}
    accessibilityLabel={accessibilityLabel}
    locale={locale}
    themeVariant={colorScheme}
    onValueChange={(_event, date) => onChange(formatPickerDate(date))}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({
  spinner: {alignSelf: 'center'},
});

export default IosTimePicker;
