import {fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import IosTimePicker from '../../../src/services/device/IosTimePicker';
import type {TimePickerProps} from '../../../src/services/TimePicker';

function renderNativePicker(overrides: Partial<TimePickerProps>) {
  render(
    <IosTimePicker
      value="05:10"
      accessibilityLabel="Suhoor"
      locale="en"
      colorScheme="light"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />,
  );
  return screen.getByLabelText('Suhoor');
}

it('shows a spinner at the given time in UTC', () => {
  expect(renderNativePicker({value: '05:10'}).props).toMatchObject({
    mode: 'time',
    displayIOS: 'spinner',
    date: Date.parse('2000-01-01T05:10:00Z'),
    timeZoneName: 'UTC',
  });
});

it("uses the app's language and theme", () => {
  expect(
    renderNativePicker({locale: 'ur', colorScheme: 'dark'}).props,
  ).toMatchObject({
    locale: 'ur',
    themeVariant: 'dark',
  });
});

it('reports a new time without a dismissal', () => {
  const events: string[] = [];
  const nativePicker = renderNativePicker({
    onChange: time => events.push(time),
    onDismiss: () => events.push('dismissed'),
  });

  fireEvent(nativePicker, 'change', {
    nativeEvent: {timestamp: Date.parse('2000-01-01T23:59:00Z')},
  });

  expect(events).toEqual(['23:59']);
});
