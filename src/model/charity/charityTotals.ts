import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import sumBy from 'lodash-es/sumBy';
import {getHijriYearRange} from '../../utils/hijriDate';
import {fromHundredths} from '../../utils/hundredths';
import type {DateInterval, LocalDate} from '../../utils/localDate';
import {
  type CharityType,
  getObligation,
  type Obligation,
} from './charityRecord';

export interface CharitySubtotal {
  currency: string;
  type: CharityType;
  amountHundredths: number;
  recordCount: number;
}

export interface CurrencyTotal extends Record<Obligation, number> {
  currency: string;
  total: number;
}

/** Returns the dates of a Hijri year that have arrived. */
export function getCountedYearRange(
  hijriYear: number,
  today: LocalDate,
  hijriOffset: number,
): DateInterval {
  const {start, end} = getHijriYearRange(hijriYear, hijriOffset);
  return {start, end: end < today ? end : today};
}

function sumAmounts(
  subtotals: CharitySubtotal[],
  obligation?: Obligation,
): number {
  const included = subtotals.filter(
    ({type}) => !obligation || getObligation(type) === obligation,
  );
  return fromHundredths(sumBy(included, 'amountHundredths'));
}

/** Returns one total for each currency, the most used first. */
export function calculateCurrencyTotals(
  subtotals: CharitySubtotal[],
): CurrencyTotal[] {
  const groups = Object.values(groupBy(subtotals, 'currency'));
  return orderBy(groups, group => sumBy(group, 'recordCount'), 'desc').map(
    group => ({
      currency: group[0].currency,
      obligatory: sumAmounts(group, 'obligatory'),
      voluntary: sumAmounts(group, 'voluntary'),
      total: sumAmounts(group),
    }),
  );
}
