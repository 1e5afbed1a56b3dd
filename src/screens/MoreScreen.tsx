import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import sumBy from 'lodash-es/sumBy';
import React from 'react';
import {View} from 'react-native';
import Card from '../components/Card';
import ScreenLayout from '../components/Layout/ScreenLayout';
import ScreenScrollView from '../components/Layout/ScreenScrollView';
import {layoutStyles} from '../components/layoutStyles';
import MenuTile from '../components/More/MenuTile';
import NavigationRow from '../components/NavigationRow';
import PrivacyNote from '../components/PrivacyNote';
import {useLocalization} from '../contexts/LocalizationContext';
import {useAppSelector} from '../hooks/useAppStore';
import {useCharitySubtotals} from '../hooks/useCharitySubtotals';
import {useFastingSummary} from '../hooks/useFastingSummary';
import {selectGoalsByStatus} from '../store/goals/goalsSelectors';
import type {MoreRouteParams} from '../types/routes';
import {convertToHijri} from '../utils/hijriDate';

const MoreScreen: React.FC<
  NativeStackScreenProps<MoreRouteParams, 'MoreMenu'>
> = ({navigation}) => {
  const {t, today, hijriOffset, formatHijriDate} = useLocalization();
  const fastingSummary = useFastingSummary();
  const activeGoalCount = useAppSelector(
    state => selectGoalsByStatus(state).active.length,
  );
  const {year} = convertToHijri(today, hijriOffset);
  const charityCount = sumBy(useCharitySubtotals(year), 'recordCount');

  return (
    <ScreenLayout title={t('tabs.more')}>
      <ScreenScrollView>
        <View style={layoutStyles.columns}>
          <MenuTile
            title={t('fasting.title')}
            summary={fastingSummary}
            icon="fasting"
            tone="accent"
            onPress={() => navigation.navigate('Fasting')}
            testID="more-fasting"
          />
          <MenuTile
            title={t('goals.title')}
            summary={t('goals.activeCount', {count: activeGoalCount})}
            icon="goal"
            tone="info"
            onPress={() => navigation.navigate('Goals')}
            testID="more-goals"
          />
        </View>
        <View style={layoutStyles.columns}>
          <MenuTile
            title={t('charity.title')}
            summary={t('charity.yearRecordCount', {count: charityCount})}
            icon="charity"
            tone="error"
            onPress={() => navigation.navigate('Charity')}
            testID="more-charity"
          />
          <MenuTile
            title={t('calendar.title')}
            summary={formatHijriDate(today)}
            icon="calendar"
            tone="primary"
            onPress={() => navigation.navigate('Calendar')}
            testID="more-calendar"
          />
        </View>
        <Card hasRows>
          <NavigationRow
            title={t('settings.title')}
            subtitle={t('settings.summary')}
            icon="settings"
            badgeTone="neutral"
            onPress={() => navigation.navigate('Settings')}
            testID="more-settings"
          />
        </Card>
        <PrivacyNote />
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default MoreScreen;
