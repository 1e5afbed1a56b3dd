import type {TFunction} from 'i18next';

/** Returns what a screen reader says in place of a day's mark. */
export function describePrayerDay(
  t: TFunction,
  prayedCount: number,
  isExcused: boolean,
): string {
  return isExcused
    ? t('prayer.excusedDay')
    : t('prayer.prayedOfFive', {prayedCount});
}
