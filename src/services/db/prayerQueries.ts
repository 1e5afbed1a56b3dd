import type {PrayerDayTally} from '../../model/prayer/prayerDayTally';
import {
  FARD_PRAYERS,
  NIGHT_PRAYERS,
  type PrayerLog,
} from '../../model/prayer/prayerLog';
import type {DateInterval, LocalDate} from '../../utils/localDate';
import {queryRecords} from './recordStatements';
import type {SqlDriver} from './SqlDriver';

export interface PrayerQueries {
  /** One tally for each date that has a log, oldest first. */
  readPrayerDayTallies(): PrayerDayTally[];
  /** Ordered by date, then alphabetically by prayer. */
  readPrayerLogs(range: DateInterval): PrayerLog[];
  /** Missed fard prayers of days up to `today` that are not excused, oldest first. */
  readMissedPrayerLogs(today: LocalDate, limit: number): PrayerLog[];
}

interface DayCountRow extends Omit<PrayerDayTally, 'prayedCount'> {
  fardCount: number;
}

const IS_FARD = NIGHT_PRAYERS.map(prayer => `prayer <> '${prayer}'`).join(
  ' AND ',
);

const PRAYER_ORDER = `instr('${FARD_PRAYERS.join()}', prayer)`;

export function createPrayerQueries(driver: SqlDriver): PrayerQueries {
  return {
    // Subtracting here spares SQLite a second status comparison for each log.
    readPrayerDayTallies: () =>
      driver
        .execute<DayCountRow>(
          `SELECT unixepoch(date) / 86400 AS dayNumber,
           count(*) AS logCount,
           count(*) FILTER (WHERE ${IS_FARD}) AS fardCount,
           count(*) FILTER (WHERE status = 'missed' AND ${IS_FARD}) AS missedCount
         FROM prayerLogs GROUP BY date ORDER BY date`,
        )
        .map(({dayNumber, logCount, fardCount, missedCount}) => ({
          dayNumber,
          logCount,
          prayedCount: fardCount - missedCount,
          missedCount,
        })),

    readPrayerLogs: ({start, end}) =>
      queryRecords(
        driver,
        'prayerLogs',
        'WHERE date BETWEEN ? AND ? ORDER BY date, prayer',
        [start, end],
      ),

    readMissedPrayerLogs: (today, limit) =>
      queryRecords(
        driver,
        'prayerLogs',
        `WHERE status = 'missed' AND ${IS_FARD} AND date <= ?
           AND date NOT IN (SELECT date FROM excusedDays)
         ORDER BY date, ${PRAYER_ORDER} LIMIT ?`,
        [today, limit],
      ),
  };
}
