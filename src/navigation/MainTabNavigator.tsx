import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import JournalScreen from '../screens/Journal/JournalScreen';
import PrayerScreen from '../screens/Prayer/PrayerScreen';
import QuranScreen from '../screens/Quran/QuranScreen';
import TodayScreen from '../screens/TodayScreen';
import type {TabRouteParams} from '../types/routes';
import MainTabBar from './MainTabBar';
import MoreNavigator from './MoreNavigator';

const Tab = createBottomTabNavigator<TabRouteParams>();

function renderTabBar(props: BottomTabBarProps): React.ReactNode {
  return <MainTabBar {...props} />;
}

const MainTabNavigator: React.FC = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    <Tab.Screen name="Today" component={TodayScreen} />
    {/* Frozen while hidden, so that a tap on Today does not also render its charts. */}
    <Tab.Screen
      name="Prayer"
      component={PrayerScreen}
      options={{freezeOnBlur: true}}
    />
    <Tab.Screen name="Quran" component={QuranScreen} />
    <Tab.Screen name="Journal" component={JournalScreen} />
    <Tab.Screen name="More" component={MoreNavigator} />
  </Tab.Navigator>
);

export default MainTabNavigator;
