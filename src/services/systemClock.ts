import {getDateOfInstant} from '../utils/localDate';
import type {Clock} from './Clock';

export const systemClock: Clock = {
  getTimestamp: () => new Date().toISOString(),
  getToday: () => getDateOfInstant(new Date()),
  getTimeZone: () =>
    new Intl.DateTimeFormat('en-US').resolvedOptions().timeZone,
};
