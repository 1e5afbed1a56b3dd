import React, {useEffect} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import GradientFill from '../Artwork/GradientFill';
import SparkleBurst from '../Artwork/SparkleBurst';
import StarEmblem from '../Artwork/StarEmblem';
import FocusedStatusBar from '../FocusedStatusBar';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';
import WriteErrorNotice from './WriteErrorNotice';

const ALHAMDULILLAH = 'الحمد لله';

interface CelebrationLayoutProps {
  title: string;
  message: string;
  actions: React.ReactNode;
  /** Shown between the title and the message. */
  children?: React.ReactNode;
}

const CelebrationLayout: React.FC<CelebrationLayoutProps> = ({
  title,
  message,
  actions,
  children,
}) => {
  const progress = useSharedValue(0);
  useAnnouncement(title);

  useEffect(() => {
    progress.set(withSpring(1, {duration: 900, dampingRatio: 0.6}));
  }, [progress]);

  const emblemStyle = useAnimatedStyle(() => ({
    transform: [
      {scale: progress.get()},
      {rotate: `${45 * (progress.get() - 1)}deg`},
    ],
  }));

  return (
    <View aria-modal style={layoutStyles.fill} testID="celebration">
      <FocusedStatusBar />
      <GradientFill startColor="brandStart" endColor="brandEnd" />
      <SafeAreaView style={layoutStyles.fill}>
        <ScrollView contentContainerStyle={[layoutStyles.content, styles.body]}>
          <View style={styles.artwork}>
            <SparkleBurst size={380} />
            <Animated.View style={emblemStyle}>
              <StarEmblem
                size={280}
                fillColor="onBrandAccent"
                outlineColor="brandHighlight">
                <GridText
                  variant="display"
                  maxFontSizeMultiplier={1}
                  typeface="calligraphy"
                  language="ar"
                  color="sheetHeader">
                  {ALHAMDULILLAH}
                </GridText>
              </StarEmblem>
            </Animated.View>
          </View>
          <AppText role="heading" variant="title" color="onBrand" isCentered>
            {title}
          </AppText>
          {children}
          <AppText variant="paragraph" color="onBrandMuted" isCentered>
            {message}
          </AppText>
        </ScrollView>
        <View style={[layoutStyles.content, styles.actions]}>
          <WriteErrorNotice />
          {actions}
        </View>
      </SafeAreaView>
    </View>
  );
};

const styles = StyleSheet.create({
  body: {flexGrow: 1, justifyContent: 'center', gap: spacingScale.sm},
  artwork: {paddingVertical: 48},
  actions: {gap: spacingScale.sm, paddingVertical: spacingScale.lg},
});

export default CelebrationLayout;
