import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import React from 'react';
import AndroidTimePicker from '../../../src/services/device/AndroidTimePicker';
import type {TimePickerProps} from '../../../src/services/TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function buildPicker(overrides: Partial<TimePickerProps> = {}) {
  return (
    <AndroidTimePicker
      value="05:10"
      accessibilityLabel="Suhoor"
      locale="en"
      colorScheme="light"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

function confirmDialog(isoTimestamp: string) {
  const date = new Date(isoTimestamp);
  getDialogOptions().onValueChange?.(
    {nativeEvent: {timestamp: date.getTime(), utcOffset: 0}},
    date,
  );
}

beforeEach(() => jest.clearAllMocks());

it('opens the dialog at the given time in UTC', () => {
  render(buildPicker({value: '05:10'}));

  expect(getDialogOptions()).toMatchObject({
    mode: 'time',
    value: new Date('2000-01-01T05:10:00Z'),
    timeZoneName: 'UTC',
  });
});

it('reports the confirmed time, then the dismissal', () => {
  const events: string[] = [];
  render(
    buildPicker({
      onChange: time => events.push(time),
      onDismiss: () => events.push('dismissed'),
    }),
  );

  confirmDialog('2000-01-01T18:05:00Z');

  expect(events).toEqual(['18:05', 'dismissed']);
});

it('reports only the dismissal when the dialog is cancelled', () => {
  const events: string[] = [];
  render(
    buildPicker({
      onChange: time => events.push(time),
      onDismiss: () => events.push('dismissed'),
    }),
  );

  getDialogOptions().onDismiss?.();

  expect(events).toEqual(['dismissed']);
});

it('reports a dismissal when the dialog fails to open', () => {
  const onDismiss = jest.fn();
  render(buildPicker({onDismiss}));

  getDialogOptions().onError?.(new Error('E_NO_ACTIVITY'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('does not reopen the dialog when its parent renders again', () => {
  const {rerender} = render(buildPicker());

  rerender(buildPicker({value: '06:00'}));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('calls the latest onChange', () => {
  const onChange = jest.fn();
  const {rerender} = render(buildPicker());
  rerender(buildPicker({onChange}));

  confirmDialog('2000-01-01T00:00:00Z');

  expect(onChange).toHaveBeenCalledWith('00:00');
});

it('closes the dialog on unmount', () => {
  render(buildPicker()).unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
