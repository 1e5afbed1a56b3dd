import {FASTING_SCENES} from './fastingScenes';
import {GOAL_AND_CHARITY_SCENES} from './goalAndCharityScenes';
import {JOURNAL_SCENES} from './journalScenes';
import {PRAYER_SCENES} from './prayerScenes';
import {QURAN_SCENES} from './quranScenes';
import type {Scene} from './scene';
import {SETTINGS_SCENES} from './settingsScenes';

export const SCENES: Scene[] = [
  ...PRAYER_SCENES,
  ...FASTING_SCENES,
  ...QURAN_SCENES,
  ...JOURNAL_SCENES,
  ...GOAL_AND_CHARITY_SCENES,
  ...SETTINGS_SCENES,
];
