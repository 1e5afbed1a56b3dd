import {isRamadan} from '../../utils/hijriDate';
import {
  type DateInterval,
  listDates,
  type LocalDate,
} from '../../utils/localDate';
import type {RecordChange} from '../recordChange';
import {
  createFastLog,
  type FastLog,
  findFastLog,
  hasFastDetails,
} from './fastLog';

/** What excusing or clearing a range of prayer days offers to do to its Ramadan fasts. */
export interface ExcusedFastPlan {
  changes: RecordChange<'fastLogs'>[];
  /** Recorded as fasted. Excusing overwrites their status, and clearing leaves them. */
  fastedDates: LocalDate[];
  /** Excused with times or a note, which clearing leaves. */
  detailedDates: LocalDate[];
}

function planDateChange(
  date: LocalDate,
  previous: FastLog | null,
  isExcused: boolean,
): RecordChange<'fastLogs'>[] {
  const wasExcused = previous?.status === 'excused';
  if (isExcused && !wasExcused) {
    const next: FastLog = previous
      ? {...previous, kind: 'ramadan', status: 'excused'}
      : createFastLog(date, 'ramadan', 'excused');
    return [{collection: 'fastLogs', previous, next}];
  }
  return !isExcused && wasExcused && !hasFastDetails(previous)
    ? [{collection: 'fastLogs', previous, next: null}]
    : [];
}

export function planExcusedFasts(
  fastLogs: FastLog[],
  range: DateInterval,
  isExcused: boolean,
  hijriOffset: number,
): ExcusedFastPlan {
  const dates = listDates(range).filter(date => isRamadan(date, hijriOffset));
  const storedLogs = dates.flatMap(date => findFastLog(fastLogs, date) ?? []);
  return {
    changes: dates.flatMap(date =>
      planDateChange(date, findFastLog(fastLogs, date), isExcused),
    ),
    fastedDates: storedLogs
      .filter(log => log.status === 'fasted')
      .map(log => log.date),
    detailedDates: storedLogs
      .filter(log => log.status === 'excused' && hasFastDetails(log))
      .map(log => log.date),
  };
}
