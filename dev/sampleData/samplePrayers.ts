import {
  isFardPrayer,
  type PrayerLog,
  type PrayerLogStatus,
  PRAYERS,
} from '../../src/model/prayer/prayerLog';
import {isRamadan} from '../../src/utils/hijriDate';
import {countDaysBetween, type LocalDate} from '../../src/utils/localDate';
import type {Random} from './createRandom';

const STREAK_DAY_COUNT = 18;
const EXCUSE_CYCLE_DAY_COUNT = 29;
const EXCUSED_DAY_COUNT = 5;

/** Five days in every 29 are excused, none of them in the last three weeks. */
export function isSampleDayExcused(date: LocalDate, today: LocalDate): boolean {
  return (
    countDaysBetween(date, today) % EXCUSE_CYCLE_DAY_COUNT >=
    EXCUSE_CYCLE_DAY_COUNT - EXCUSED_DAY_COUNT
  );
}

function pickStatus(
  random: Random,
  isInStreak: boolean,
): PrayerLogStatus | null {
  const roll = random.nextFraction();
  if (!isInStreak && roll < 0.05) {
    return roll < 0.02 ? 'missed' : null;
  }
  return roll < 0.13 ? 'qada' : 'on_time';
}

/** Today is logged up to Asr. `hasDailyTaraweeh` logs all eight prayers outside Ramadan too. */
export function buildSamplePrayerLogs(
  dates: LocalDate[],
  today: LocalDate,
  hasDailyTaraweeh: boolean,
  random: Random,
): PrayerLog[] {
  return dates
    .filter(date => !isSampleDayExcused(date, today))
    .flatMap(date => {
      const hasTaraweeh = hasDailyTaraweeh || isRamadan(date, 0);
      const prayers =
        date === today
          ? PRAYERS.slice(0, 3)
          : PRAYERS.filter(prayer => prayer !== 'taraweeh' || hasTaraweeh);
      return prayers.flatMap(prayer => {
        const isInStreak =
          isFardPrayer(prayer) &&
          countDaysBetween(date, today) <= STREAK_DAY_COUNT;
        const status = pickStatus(random, isInStreak);
        return status
          ? {
              id: `prayer-${date}-${prayer}`,
              date,
              prayer,
              status,
              updatedAt: `${date}T12:00:00.000Z`,
            }
          : [];
      });
    });
}
