import {useCallback} from 'react';
import {buildDayStatusMap, type DayStatusMap} from '../model/prayer/prayerLog';
import type {LocalDate} from '../utils/localDate';
import {useRepositoryQuery} from './useRepositoryQuery';

/** Returns the prayer statuses of a date of any age. */
export function useDayStatuses(date: LocalDate): DayStatusMap {
  return useRepositoryQuery(
    'prayer',
    useCallback(
      repository =>
        buildDayStatusMap(repository.readPrayerLogs({start: date, end: date})),
      [date],
    ),
  );
}
