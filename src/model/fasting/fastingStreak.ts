import {type LocalDate, toDayNumber} from '../../utils/localDate';
import {calculateStreak, type Streak} from '../streak';
import {type FastLog, type FastStatus, findFastLog} from './fastLog';

/** `fastLogs` is ordered by date. A today that is recorded as not fasted ends the streak. */
export function calculateFastingStreak(
  fastLogs: FastLog[],
  today: LocalDate,
): Streak {
  const listDayNumbers = (status: FastStatus): number[] =>
    fastLogs
      .filter(fastLog => fastLog.status === status)
      .map(fastLog => toDayNumber(fastLog.date));

  const streak = calculateStreak(
    listDayNumbers('fasted'),
    new Set(listDayNumbers('excused')),
    toDayNumber(today),
  );
  return findFastLog(fastLogs, today)?.status === 'not_fasted'
    ? {...streak, current: 0}
    : streak;
}
