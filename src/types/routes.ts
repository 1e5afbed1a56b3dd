import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CharityRecord} from '../model/charity/charityRecord';
import type {Goal, GoalTemplate} from '../model/goals/goal';
import type {ReadingLog} from '../model/quran/quranRecords';
import type {LocalDate} from '../utils/localDate';

export type MoreRouteParams = {
  MoreMenu: undefined;
  Fasting: undefined;
  Goals: undefined;
  Charity: undefined;
  Calendar: undefined;
  Settings: undefined;
};

export type TabRouteParams = {
  Today: undefined;
  Prayer: undefined;
  Quran: undefined;
  Journal: undefined;
  More: NavigatorScreenParams<MoreRouteParams> | undefined;
};

export type RootRouteParams = {
  FirstLaunch: {stepIndex: number} | undefined;
  MainTabs: NavigatorScreenParams<TabRouteParams> | undefined;
  MakeupPrayers: undefined;
  MakeupFasts: undefined;
  ReadingHistory: {cycleId?: string};
  KhatmHistory: undefined;
  JournalEditor: {entryId: string | null};
  About: undefined;

  PrayerDaySheet: {date: LocalDate};
  ExcusedDaysSheet: {date: LocalDate};
  FastSheet: {date: LocalDate};
  PriorMakeupFastsSheet: undefined;
  ParaSheet: {para: number};
  ReadingSheet: {para?: number; reading?: ReadingLog};
  BookmarkSheet: undefined;
  QuranGoalSheet: undefined;
  FinishBySheet: undefined;
  PriorReadingSheet: undefined;
  KhatmCelebration: undefined;
  GoalSheet: {goal?: Goal; template?: GoalTemplate};
  GoalProgressSheet: {goal: Goal};
  GoalCelebration: {goal: Goal};
  CharitySheet: {record?: CharityRecord};
  LanguageSheet: undefined;
  ThemeSheet: undefined;
  HijriAdjustmentSheet: undefined;
  EraseSheet: undefined;
};

export type RootScreenProps<Name extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
