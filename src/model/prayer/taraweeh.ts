import {isRamadan} from '../../utils/hijriDate';
import type {LocalDate} from '../../utils/localDate';
import type {Settings} from '../settings/settings';
import type {DayStatusMap} from './prayerLog';

type TaraweehSettings = Pick<Settings, 'hijriOffset' | 'taraweehEnabled'>;

/** An existing log stays visible, so that it can be corrected after the setting is turned off. */
export function isTaraweehOffered(
  date: LocalDate,
  statuses: DayStatusMap,
  settings: TaraweehSettings,
): boolean {
  return (
    settings.taraweehEnabled ||
    statuses.taraweeh !== undefined ||
    isRamadan(date, settings.hijriOffset)
  );
}
