import {
  CHARITY_TYPES,
  type CharityRecord,
  getObligation,
  type Obligation,
} from '../../model/charity/charityRecord';
import type {CharitySubtotal} from '../../model/charity/charityTotals';
import type {DateInterval, LocalDate} from '../../utils/localDate';
import {queryRecords} from './recordStatements';
import type {SqlDriver} from './SqlDriver';

export interface CharityQueries {
  /** The records of `obligation`, or all when it is null, newest first. */
  readCharityRecords(
    obligation: Obligation | null,
    limit: number,
  ): CharityRecord[];
  readCharitySubtotals(range: DateInterval): CharitySubtotal[];
  readFirstCharityDate(): LocalDate | null;
  /** The most recently used first. */
  readUsedCurrencies(): string[];
}

export function createCharityQueries(driver: SqlDriver): CharityQueries {
  return {
    readCharityRecords: (obligation, limit) => {
      const types = CHARITY_TYPES.filter(
        type => !obligation || getObligation(type) === obligation,
      );
      return queryRecords(
        driver,
        'charityRecords',
        `WHERE type IN (${types.map(() => '?').join()}) ORDER BY date DESC, id DESC LIMIT ?`,
        [...types, limit],
      );
    },

    readCharitySubtotals: ({start, end}) =>
      driver.execute<CharitySubtotal>(
        `SELECT currency, type, sum(amountHundredths) AS amountHundredths, count(*) AS recordCount
         FROM charityRecords WHERE date BETWEEN ? AND ? GROUP BY currency, type`,
        [start, end],
      ),

    readFirstCharityDate: () =>
      driver.execute<{date: LocalDate | null}>(
        'SELECT min(date) AS date FROM charityRecords',
      )[0].date,

    readUsedCurrencies: () =>
      driver
        .execute<{currency: string}>(
          'SELECT currency FROM charityRecords GROUP BY currency ORDER BY max(date) DESC',
        )
        .map(row => row.currency),
  };
}
