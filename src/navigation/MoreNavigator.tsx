import {createNativeStackNavigator} from '@react-navigation/native-stack';
import React from 'react';
import CalendarScreen from '../screens/CalendarScreen';
import CharityScreen from '../screens/Charity/CharityScreen';
import FastingScreen from '../screens/Fasting/FastingScreen';
import GoalsScreen from '../screens/Goals/GoalsScreen';
import MoreScreen from '../screens/MoreScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import type {MoreRouteParams} from '../types/routes';

const Stack = createNativeStackNavigator<MoreRouteParams>();

const MoreNavigator: React.FC = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="MoreMenu" component={MoreScreen} />
    <Stack.Screen name="Fasting" component={FastingScreen} />
    <Stack.Screen name="Goals" component={GoalsScreen} />
    <Stack.Screen name="Charity" component={CharityScreen} />
    <Stack.Screen name="Calendar" component={CalendarScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
  </Stack.Navigator>
);

export default MoreNavigator;
