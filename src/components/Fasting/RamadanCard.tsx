import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {countDaysUntilRamadan} from '../../model/fasting/ramadanDates';
import {
  selectFastingStreak,
  selectRamadanTally,
} from '../../store/fasting/fastingSelectors';
import {spacingScale} from '../../utils/designTokens';
import {isRamadan} from '../../utils/hijriDate';
import AppText from '../AppText';
import BrandCard from '../BrandCard';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';
import Pill from '../Pill';
import ProgressRing from '../ProgressRing';

const RamadanCard: React.FC = () => {
  const {t, today, hijriOffset, formatCount, formatDigits} = useLocalization();
  const {hijriYear, fastedCount, dayCount} = useAppSelector(selectRamadanTally);
  const streak = useAppSelector(selectFastingStreak);

  return (
    <BrandCard>
      <View style={styles.summary}>
        <ProgressRing
          fraction={fastedCount / dayCount}
          size={84}
          strokeWidth={9}
          color="onBrandAccent"
          trackColor="brandHighlight">
          <GridText
            aria-hidden
            variant="title"
            typeface="numeric"
            color="onBrand">
            {formatCount(fastedCount)}
          </GridText>
        </ProgressRing>
        <View style={layoutStyles.fill}>
          <AppText variant="captionStrong" color="onBrandAccent">
            {t('fasting.ramadanYear', {year: formatDigits(hijriYear)})}
          </AppText>
          <AppText variant="heading" color="onBrand" testID="ramadan-tally">
            {t('fasting.tally', {fastedCount, count: dayCount})}
          </AppText>
          {!isRamadan(today, hijriOffset) && (
            <AppText variant="caption" color="onBrandMuted">
              {t('fasting.countdown', {
                count: countDaysUntilRamadan(today, hijriOffset),
              })}
            </AppText>
          )}
          <View style={[layoutStyles.wrappingRow, styles.streaks]}>
            <Pill
              label={t('fasting.streak', {count: streak.current})}
              icon="streak"
              tone="brand"
              testID="fasting-streak"
            />
            {streak.best > 0 && (
              <AppText variant="caption" color="onBrandMuted">
                {t('common.bestStreak', {count: streak.best})}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </BrandCard>
  );
};

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg},
  streaks: {paddingTop: 6},
});

export default React.memo(RamadanCard);
