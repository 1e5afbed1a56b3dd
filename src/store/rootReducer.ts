import {combineSlices} from '@reduxjs/toolkit';
import {fastingSlice} from './fasting/fastingSlice';
import {feedbackSlice} from './feedbackSlice';
import {goalsSlice} from './goals/goalsSlice';
import {journalLockSlice} from './journal/journalLockSlice';
import {prayerSlice} from './prayer/prayerSlice';
import {quranSlice} from './quran/quranSlice';
import {revisionsSlice} from './revisionsSlice';
import {settingsSlice} from './settings/settingsSlice';
import {todaySlice} from './todaySlice';

export const rootReducer = combineSlices(
  todaySlice,
  settingsSlice,
  prayerSlice,
  fastingSlice,
  quranSlice,
  goalsSlice,
  journalLockSlice,
  revisionsSlice,
  feedbackSlice,
);
