import type {FastLog} from '../model/fasting/fastLog';
import type {Goal} from '../model/goals/goal';
import {createDefaultSettings, type Settings} from '../model/settings/settings';
import {matchLanguage} from '../utils/language';
import type {LocalDate} from '../utils/localDate';
import {type PrayerState, readPrayerState} from './prayer/prayerSlice';
import {type QuranState, readQuranState} from './quran/quranSlice';
import {snapshotLoaded} from './recordActions';
import type {AppThunk} from './storeTypes';

/** Everything that the store holds from the database. */
export interface Snapshot {
  today: LocalDate;
  settings: Settings;
  prayer: PrayerState;
  fastLogs: FastLog[];
  quran: QuranState;
  goals: Goal[];
}

/** Replaces the store's records with those in the database. Throws if a read fails. */
export function loadSnapshot(): AppThunk {
  return (dispatch, _getState, {repository, clock, deviceLocale}) => {
    const today = clock.getToday();
    dispatch(
      snapshotLoaded({
        today,
        settings:
          repository.readCollection('settings').at(0) ??
          createDefaultSettings(
            matchLanguage(deviceLocale),
            clock.getTimeZone(),
          ),
        prayer: readPrayerState(repository, today),
        fastLogs: repository.readCollection('fastLogs'),
        quran: readQuranState(repository, today),
        goals: repository.readCollection('goals'),
      }),
    );
  };
}
