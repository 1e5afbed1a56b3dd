/** The native pickers exchange a `Date`. In UTC, no daylight saving shift alters its time. */
export const PICKER_TIME_ZONE = 'UTC';

/** Converts `HH:mm` to that time, in UTC, on an arbitrary date. */
export function parsePickerDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

/** Returns the UTC time of `date` as `HH:mm`. */
export function formatPickerDate(date: Date): string {
  return date.toISOString().slice(11, 16);
}
