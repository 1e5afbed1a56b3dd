import React, {useState} from 'react';
import {Keyboard} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {DateInterval, LocalDate} from '../../utils/localDate';
import LabeledField, {type LabeledFieldProps} from '../LabeledField';
import PickerButton from '../PickerButton';
import MonthGrid from './MonthGrid';

interface DateInputProps extends LabeledFieldProps {
  value: LocalDate | null;
  onChange(date: LocalDate): void;
  onClear?(): void;
  enabledRange: Partial<DateInterval>;
}

/** A date field whose month grid opens in line, so that it needs no second sheet. */
const DateInput: React.FC<DateInputProps> = ({
  value,
  onChange,
  onClear,
  enabledRange,
  ...fieldProps
}) => {
  const {today, formatRelativeDate, formatHijriDay, joinDetails} =
    useLocalization();
  const [visibleMonth, setVisibleMonth] = useState<LocalDate | null>(null);

  const toggleGrid = (): void => {
    Keyboard.dismiss();
    setVisibleMonth(visibleMonth ? null : (value ?? today));
  };

  const handleDatePress = (date: LocalDate): void => {
    setVisibleMonth(null);
    onChange(date);
  };

  return (
    <LabeledField {...fieldProps} isActive={visibleMonth !== null}>
      <PickerButton
        label={fieldProps.label}
        icon="calendar"
        valueText={
          value &&
          joinDetails([
            formatRelativeDate(value, 'long'),
            formatHijriDay(value),
          ])
        }
        isExpanded={visibleMonth !== null}
        hasError={Boolean(fieldProps.error)}
        onPress={toggleGrid}
        onClear={onClear}
      />
      {visibleMonth && (
        <MonthGrid
          month={visibleMonth}
          onMonthChange={setVisibleMonth}
          selectedDate={value}
          enabledRange={enabledRange}
          onDatePress={handleDatePress}
        />
      )}
    </LabeledField>
  );
};

export default DateInput;
