import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useLocationLabel} from '../../hooks/useLocationLabel';
import {MAX_CONTENT_WIDTH, spacingScale} from '../../utils/designTokens';
import {convertToHijri, HIJRI_MONTH} from '../../utils/hijriDate';
import AppText from '../AppText';
import GradientFill from '../Artwork/GradientFill';
import Hill from '../Artwork/Hill';
import MosqueScene from '../Artwork/MosqueScene';
import {layoutStyles} from '../layoutStyles';
import Pill from '../Pill';
import TouchTarget from '../TouchTarget';

/** How far the first card covers the banner. */
export const BANNER_OVERLAP = 48;

const MOSQUE_WIDTH = 150;

/** The text may run over the empty sky at the start of the illustration. */
const MOSQUE_CLEARANCE = 112;

const TodayBanner: React.FC = () => {
  const navigation = useNavigation();
  const {
    t,
    today,
    hijriOffset,
    direction,
    formatHijriDate,
    formatGregorianDate,
  } = useLocalization();
  const locationLabel = useLocationLabel();
  const {month, day} = convertToHijri(today, hijriOffset);

  return (
    <View>
      <GradientFill startColor="skyStart" endColor="skyEnd" />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Hill shape="far" color="farHill" height={100} />
        <View style={styles.mosque}>
          <View style={direction === 'rtl' && layoutStyles.mirrored}>
            <MosqueScene width={MOSQUE_WIDTH} />
          </View>
        </View>
        <Hill shape="near" color="nearHill" height={96} />
      </View>
      <View style={[layoutStyles.content, styles.content]}>
        <View style={styles.text}>
          {locationLabel !== null && (
            <TouchTarget
              onPress={() =>
                navigation.navigate('MainTabs', {
                  screen: 'More',
                  params: {screen: 'Settings', initial: false},
                })
              }>
              <Pill
                label={locationLabel}
                icon="location"
                tone="brand"
                testID="location-label"
              />
            </TouchTarget>
          )}
          <TouchTarget
            accessibilityHint={t('settings.hijri.title')}
            onPress={() => navigation.navigate('HijriAdjustmentSheet')}>
            <AppText variant="banner" color="onBrand" testID="hijri-date">
              {formatHijriDate(today)}
            </AppText>
            <AppText variant="caption" color="onBrand">
              {formatGregorianDate(today, 'full')}
            </AppText>
          </TouchTarget>
          {month === HIJRI_MONTH.ramadan && (
            <Pill
              label={t('today.ramadanDay', {day})}
              icon="taraweeh"
              tone="gold"
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  content: {
    minHeight: 210,
    justifyContent: 'center',
    paddingTop: spacingScale.xs,
    paddingBottom: BANNER_OVERLAP + spacingScale.lg,
  },
  text: {
    alignItems: 'flex-start',
    gap: spacingScale.xs,
    paddingStart: spacingScale.xs,
    paddingEnd: MOSQUE_CLEARANCE,
  },
  mosque: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: BANNER_OVERLAP + spacingScale.lg + spacingScale.xxs,
  },
});

export default React.memo(TodayBanner);
