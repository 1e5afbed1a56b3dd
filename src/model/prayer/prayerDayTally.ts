import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {type LocalDate, toDayNumber} from '../../utils/localDate';
import {isFardPrayer, isPrayed, type PrayerLog} from './prayerLog';

/** The counts of one date that has at least one log. */
export interface PrayerDayTally {
  dayNumber: number;
  /** Logs of any prayer and status. */
  logCount: number;
  /** Fard prayers that are on time or qada. */
  prayedCount: number;
  /** Fard prayers that are missed. */
  missedCount: number;
}

/** Returns `tally` with `log` added (`sign` 1) or removed (`sign` -1). */
export function adjustTally(
  tally: PrayerDayTally,
  log: PrayerLog,
  sign: 1 | -1,
): PrayerDayTally {
  const fardDelta = isFardPrayer(log.prayer) ? sign : 0;
  return {
    dayNumber: tally.dayNumber,
    logCount: tally.logCount + sign,
    prayedCount: tally.prayedCount + (isPrayed(log.status) ? fardDelta : 0),
    missedCount: tally.missedCount + (log.status === 'missed' ? fardDelta : 0),
  };
}

/** Returns the tally of `date` in ascending `tallies`, with zero counts when it has no log. */
export function findTally(
  tallies: PrayerDayTally[],
  date: LocalDate,
): PrayerDayTally {
  const emptyTally = {
    dayNumber: toDayNumber(date),
    logCount: 0,
    prayedCount: 0,
    missedCount: 0,
  };
  const tally = tallies.at(sortedIndexBy(tallies, emptyTally, 'dayNumber'));
  return tally?.dayNumber === emptyTally.dayNumber ? tally : emptyTally;
}
