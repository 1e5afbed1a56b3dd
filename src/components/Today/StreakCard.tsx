import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  selectPrayerRates,
  selectPrayerStreak,
} from '../../store/prayer/prayerSelectors';
import {spacingScale} from '../../utils/designTokens';
import {
  DAYS_PER_WEEK,
  getTrailingRange,
  listDates,
} from '../../utils/localDate';
import AppText from '../AppText';
import Card from '../Card';
import IconBadge from '../IconBadge';
import {layoutStyles} from '../layoutStyles';
import StreakDay from './StreakDay';

const StreakCard: React.FC = () => {
  const {t, today, formatCount, formatPercent} = useLocalization();
  const navigation = useNavigation();
  const streak = useAppSelector(selectPrayerStreak);
  const weekRate = useAppSelector(state => selectPrayerRates(state)[7]);

  return (
    <Card
      onPress={() => navigation.navigate('MainTabs', {screen: 'Prayer'})}
      style={styles.card}
      testID="streak-card">
      <View style={layoutStyles.wideRow}>
        <AppText
          variant="display"
          typeface="numeric"
          color="primary"
          maxFontSizeMultiplier={1.2}
          testID="today-streak">
          {formatCount(streak.current)}
        </AppText>
        <View style={layoutStyles.fill}>
          <AppText variant="label">
            {t('today.streakUnit', {count: streak.current})}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {streak.best > 0
              ? t('common.bestStreak', {count: streak.best})
              : t('today.startStreak')}
          </AppText>
        </View>
        {weekRate === null ? (
          <IconBadge icon="streak" tone="accent" />
        ) : (
          <View>
            <AppText
              variant="subheading"
              typeface="numeric"
              color="accent"
              isCentered
              testID="today-rate">
              {formatPercent(weekRate)}
            </AppText>
            <AppText variant="caption" color="textMuted" isCentered>
              {t('dates.dayCount', {count: DAYS_PER_WEEK})}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.week}>
        {listDates(getTrailingRange(today, DAYS_PER_WEEK)).map(date => (
          <StreakDay key={date} date={date} />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacingScale.sm, paddingVertical: spacingScale.md},
  week: {flexDirection: 'row', marginHorizontal: -spacingScale.sm},
});

export default StreakCard;
