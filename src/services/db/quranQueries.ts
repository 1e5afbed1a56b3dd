import type {ParaPageTotal} from '../../model/quran/cycleProgress';
import type {ParaProgress, ReadingLog} from '../../model/quran/quranRecords';
import type {DateInterval} from '../../utils/localDate';
import {queryRecords} from './recordStatements';
import type {SqlDriver} from './SqlDriver';

export interface QuranQueries {
  /** Ordered by para. */
  readParaProgress(cycleId: string): ParaProgress[];
  /** The readings of all cycles, oldest first. */
  readReadingLogs(range: DateInterval): ReadingLog[];
  /** The readings of `cycleId`, or of all cycles when it is undefined, newest first. */
  readLatestReadingLogs(limit: number, cycleId?: string): ReadingLog[];
  /** The pages read of each para that has a reading. */
  readParaPageTotals(cycleId: string): ParaPageTotal[];
}

const NEWEST_FIRST = 'ORDER BY date DESC, id DESC LIMIT ?';

export function createQuranQueries(driver: SqlDriver): QuranQueries {
  return {
    readParaProgress: cycleId =>
      queryRecords(driver, 'paraProgress', 'WHERE cycleId = ? ORDER BY para', [
        cycleId,
      ]),

    readReadingLogs: ({start, end}) =>
      queryRecords(
        driver,
        'readingLogs',
        'WHERE date BETWEEN ? AND ? ORDER BY date, id',
        [start, end],
      ),

    readLatestReadingLogs: (limit, cycleId) =>
      cycleId === undefined
        ? queryRecords(driver, 'readingLogs', NEWEST_FIRST, [limit])
        : queryRecords(
            driver,
            'readingLogs',
            `WHERE cycleId = ? ${NEWEST_FIRST}`,
            [cycleId, limit],
          ),

    readParaPageTotals: cycleId =>
      driver.execute<ParaPageTotal>(
        `SELECT para, sum(round(pages * 100)) / 100.0 AS pages
         FROM readingLogs WHERE cycleId = ? GROUP BY para`,
        [cycleId],
      ),
  };
}
