import type {LocalDate} from '../utils/localDate';

export interface Clock {
  /** The current instant in ISO 8601, UTC. */
  getTimestamp(): string;
  /** The current date in the device's time zone. */
  getToday(): LocalDate;
  /** The device's IANA time zone. */
  getTimeZone(): string;
}
