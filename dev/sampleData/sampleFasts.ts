import {getNonFastingDay} from '../../src/model/fasting/fastingOccasions';
import type {FastLog} from '../../src/model/fasting/fastLog';
import {convertToHijri, HIJRI_MONTH} from '../../src/utils/hijriDate';
import {getWeekday, type LocalDate} from '../../src/utils/localDate';
import {isSampleDayExcused} from './samplePrayers';

const MONDAY_AND_THURSDAY = [1, 4];
const TRAVEL_DAY_OF_RAMADAN = 7;

/** All of Ramadan, and Mondays and Thursdays, which count as make-up fasts in Shawwal. Today is left open. */
export function buildSampleFastLogs(
  dates: LocalDate[],
  today: LocalDate,
): FastLog[] {
  return dates.flatMap((date): FastLog[] => {
    const {month, day} = convertToHijri(date, 0);
    const isExcused = isSampleDayExcused(date, today);
    const fields = {
      id: `fast-${date}`,
      date,
      suhoorTime: null,
      iftarTime: null,
      note: null,
    };
    if (date === today || getNonFastingDay(date, 0)) {
      return [];
    }
    if (month === HIJRI_MONTH.ramadan) {
      return isExcused || day === TRAVEL_DAY_OF_RAMADAN
        ? [{...fields, kind: 'ramadan', status: 'excused'}]
        : [
            {
              ...fields,
              kind: 'ramadan',
              status: 'fasted',
              suhoorTime: '05:18',
              iftarTime: '17:54',
            },
          ];
    }
    const kind = month === HIJRI_MONTH.shawwal ? 'makeup' : 'voluntary';
    return !isExcused && MONDAY_AND_THURSDAY.includes(getWeekday(date))
      ? [{...fields, kind, status: 'fasted'}]
      : [];
  });
}
