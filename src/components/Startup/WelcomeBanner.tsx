import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {radiusScale, spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import GradientFill from '../Artwork/GradientFill';
import Hill from '../Artwork/Hill';
import MosqueScene from '../Artwork/MosqueScene';
import {layoutStyles} from '../layoutStyles';

/** On a shorter screen the mosque would push the choices out of view. */
const MIN_HEIGHT_WITH_MOSQUE = 720;

const WelcomeBanner: React.FC = () => {
  const {t} = useLocalization();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasMosque = useWindowDimensions().height >= MIN_HEIGHT_WITH_MOSQUE;

  return (
    <View style={[styles.banner, {paddingTop: insets.top + spacingScale.md}]}>
      <GradientFill startColor="skyStart" endColor="skyEnd" />
      {hasMosque && (
        <View aria-hidden style={layoutStyles.centered}>
          <View
            style={[styles.halo, {backgroundColor: palette.brandHighlight}]}
          />
          <View>
            <MosqueScene width={210} />
          </View>
        </View>
      )}
      <View style={styles.name}>
        {/* Yoga resolves a percentage against the parent without its padding. */}
        <View style={StyleSheet.absoluteFill}>
          <Hill shape="centered" color="nearHill" height="100%" />
        </View>
        <AppText variant="title" color="onBrand" isCentered>
          {t('common.appName')}
        </AppText>
        <AppText color="onBrand" isCentered>
          {t('common.tagline')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {flexGrow: 1, justifyContent: 'flex-end'},
  halo: {
    position: 'absolute',
    top: 14,
    width: 200,
    height: 200,
    borderRadius: radiusScale.full,
    opacity: 0.6,
  },
  name: {
    marginTop: -spacingScale.md,
    paddingTop: spacingScale.xl,
    paddingBottom: spacingScale.xl + radiusScale.sheet,
  },
});

export default WelcomeBanner;
