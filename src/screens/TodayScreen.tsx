import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ActionButton from '../components/ActionButton';
import FocusedStatusBar from '../components/FocusedStatusBar';
import ScreenLayout from '../components/Layout/ScreenLayout';
import {layoutStyles} from '../components/layoutStyles';
import FastingDayNotice from '../components/Today/FastingDayNotice';
import FastingTile from '../components/Today/FastingTile';
import PrayerChipsCard from '../components/Today/PrayerChipsCard';
import PrayerDayNotices from '../components/Today/PrayerDayNotices';
import QuranTile from '../components/Today/QuranTile';
import RamadanNotices from '../components/Today/RamadanNotices';
import StreakCard from '../components/Today/StreakCard';
import TodayBanner, {BANNER_OVERLAP} from '../components/Today/TodayBanner';
import TodayGoals from '../components/Today/TodayGoals';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import {spacingScale} from '../utils/designTokens';

const TodayScreen: React.FC = () => {
  const {t} = useLocalization();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <ScreenLayout>
      <FocusedStatusBar />
      {/* Keeps the light status bar legible while the cards scroll. */}
      <View style={{height: insets.top, backgroundColor: palette.skyStart}} />
      <ScrollView>
        <TodayBanner />
        <View style={[layoutStyles.content, styles.cards]}>
          <PrayerChipsCard />
          <PrayerDayNotices />
          <RamadanNotices />
          <StreakCard />
          <View style={layoutStyles.columns}>
            <FastingTile />
            <QuranTile />
          </View>
          <FastingDayNotice />
          <ActionButton
            label={t('today.newJournalEntry')}
            icon="edit"
            variant="tonal"
            onPress={() =>
              navigation.navigate('JournalEditor', {entryId: null})
            }
          />
          <TodayGoals />
        </View>
      </ScrollView>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  cards: {
    gap: spacingScale.md,
    marginTop: -BANNER_OVERLAP,
    paddingBottom: spacingScale.xl,
  },
});

export default TodayScreen;
