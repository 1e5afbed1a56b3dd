import type {Clock} from '../../src/services/Clock';
import {getDateOfInstant} from '../../src/utils/localDate';

/** A clock that stands still until `timestamp` or `timeZone` is assigned. */
export interface FakeClock extends Clock {
  timestamp: string;
  timeZone: string;
}

export function createFakeClock(
  timestamp: string,
  timeZone = 'UTC',
): FakeClock {
  const clock: FakeClock = {
    timestamp,
    timeZone,
    getTimestamp: () => new Date(clock.timestamp).toISOString(),
    getToday: () => getDateOfInstant(new Date(clock.timestamp), clock.timeZone),
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}
