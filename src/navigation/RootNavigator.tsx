import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import React from 'react';
import {useAppSelector} from '../hooks/useAppStore';
import CharitySheet from '../screens/Charity/CharitySheet';
import FastSheet from '../screens/Fasting/FastSheet';
import MakeupFastsScreen from '../screens/Fasting/MakeupFastsScreen';
import PriorMakeupFastsSheet from '../screens/Fasting/PriorMakeupFastsSheet';
import FirstLaunchScreen from '../screens/FirstLaunchScreen';
import GoalCelebration from '../screens/Goals/GoalCelebration';
import GoalProgressSheet from '../screens/Goals/GoalProgressSheet';
import GoalSheet from '../screens/Goals/GoalSheet';
import JournalEditorScreen from '../screens/Journal/JournalEditorScreen';
import ExcusedDaysSheet from '../screens/Prayer/ExcusedDaysSheet';
import MakeupPrayersScreen from '../screens/Prayer/MakeupPrayersScreen';
import PrayerDaySheet from '../screens/Prayer/PrayerDaySheet';
import BookmarkSheet from '../screens/Quran/BookmarkSheet';
import FinishBySheet from '../screens/Quran/FinishBySheet';
import KhatmCelebration from '../screens/Quran/KhatmCelebration';
import KhatmHistoryScreen from '../screens/Quran/KhatmHistoryScreen';
import ParaSheet from '../screens/Quran/ParaSheet';
import PriorReadingSheet from '../screens/Quran/PriorReadingSheet';
import QuranGoalSheet from '../screens/Quran/QuranGoalSheet';
import ReadingHistoryScreen from '../screens/Quran/ReadingHistoryScreen';
import ReadingSheet from '../screens/Quran/ReadingSheet';
import AboutScreen from '../screens/Settings/AboutScreen';
import EraseSheet from '../screens/Settings/EraseSheet';
import HijriAdjustmentSheet from '../screens/Settings/HijriAdjustmentSheet';
import LanguageSheet from '../screens/Settings/LanguageSheet';
import ThemeSheet from '../screens/Settings/ThemeSheet';
import type {RootRouteParams} from '../types/routes';
import MainTabNavigator from './MainTabNavigator';
import RouteLayout from './RouteLayout';

const Stack = createNativeStackNavigator<RootRouteParams>();

/** Sheets are routes rather than Modals, so one can open another and the back button closes the top one. */
const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 200,
  gestureEnabled: false,
};

function renderRouteLayout({
  children,
}: React.PropsWithChildren): React.ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}

const RootNavigator: React.FC = () => {
  const isOnboarded = useAppSelector(state => state.settings.onboarded);

  return (
    <Stack.Navigator
      screenLayout={renderRouteLayout}
      screenOptions={{headerShown: false}}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="MainTabs" component={MainTabNavigator} />
          <Stack.Screen name="MakeupPrayers" component={MakeupPrayersScreen} />
          <Stack.Screen name="MakeupFasts" component={MakeupFastsScreen} />
          <Stack.Screen
            name="ReadingHistory"
            component={ReadingHistoryScreen}
          />
          <Stack.Screen name="KhatmHistory" component={KhatmHistoryScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          {/* A swipe back cannot be cancelled when the draft fails to save. */}
          <Stack.Screen
            name="JournalEditor"
            component={JournalEditorScreen}
            options={{gestureEnabled: false}}
          />
          <Stack.Group screenOptions={OVERLAY_OPTIONS}>
            <Stack.Screen name="PrayerDaySheet" component={PrayerDaySheet} />
            <Stack.Screen
              name="ExcusedDaysSheet"
              component={ExcusedDaysSheet}
            />
            <Stack.Screen name="FastSheet" component={FastSheet} />
            <Stack.Screen
              name="PriorMakeupFastsSheet"
              component={PriorMakeupFastsSheet}
            />
            <Stack.Screen name="ParaSheet" component={ParaSheet} />
            <Stack.Screen name="ReadingSheet" component={ReadingSheet} />
            <Stack.Screen name="BookmarkSheet" component={BookmarkSheet} />
            <Stack.Screen name="QuranGoalSheet" component={QuranGoalSheet} />
            <Stack.Screen name="FinishBySheet" component={FinishBySheet} />
            <Stack.Screen
              name="PriorReadingSheet"
              component={PriorReadingSheet}
            />
            <Stack.Screen
              name="KhatmCelebration"
              component={KhatmCelebration}
            />
            <Stack.Screen name="GoalSheet" component={GoalSheet} />
            <Stack.Screen
              name="GoalProgressSheet"
              component={GoalProgressSheet}
            />
            <Stack.Screen name="GoalCelebration" component={GoalCelebration} />
            <Stack.Screen name="CharitySheet" component={CharitySheet} />
            <Stack.Screen name="LanguageSheet" component={LanguageSheet} />
            <Stack.Screen name="ThemeSheet" component={ThemeSheet} />
            <Stack.Screen
              name="HijriAdjustmentSheet"
              component={HijriAdjustmentSheet}
            />
            <Stack.Screen name="EraseSheet" component={EraseSheet} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen
          name="FirstLaunch"
          component={FirstLaunchScreen}
          options={{animation: 'fade'}}
        />
      )}
    </Stack.Navigator>
  );
};

export default RootNavigator;
