import type React from 'react';

export interface TimePickerProps {
  /** The selected time as `HH:mm`. */
  value: string;
  accessibilityLabel: string;
  /** BCP 47 tag of the UI language. */
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(time: string): void;
  /** Called when a dialog picker closes, after any `onChange`. An inline picker never calls it. */
  onDismiss(): void;
}

/** The picker is open while the component is mounted. */
export type TimePicker = React.ComponentType<TimePickerProps>;
