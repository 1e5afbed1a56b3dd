import React from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {Prayer, PrayerLogStatus} from '../../model/prayer/prayerLog';
import {radiusScale} from '../../utils/designTokens';
import AppText from '../AppText';
import GridText from '../GridText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import {
  getStatusTextColor,
  STATUS_APPEARANCES,
} from '../Prayer/statusAppearance';
import StatusCircle from '../Prayer/StatusCircle';
import TouchTarget from '../TouchTarget';

interface PrayerChipProps {
  prayer: Prayer;
  status: PrayerLogStatus | undefined;
  onPress(prayer: Prayer): void;
}

const PrayerChip: React.FC<PrayerChipProps> = ({prayer, status, onPress}) => {
  const palette = usePalette();
  const {t} = useLocalization();
  const scale = useSharedValue(1);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const name = t(`prayer.names.${prayer}`);
  const statusText = t(`prayer.statuses.${status ?? 'unset'}`);

  const handleChipPress = (): void => {
    scale.set(
      withSequence(
        withTiming(0.85, {duration: 70}),
        withSpring(1, {duration: 350, dampingRatio: 0.45}),
      ),
    );
    onPress(prayer);
  };

  return (
    <TouchTarget
      aria-label={t('common.labeledValue', {label: name, value: statusText})}
      accessibilityHint={t('today.chipHint')}
      onPress={handleChipPress}
      style={styles.chip}
      testID={`prayer-chip-${prayer}`}>
      <GridText variant="captionStrong" color="info">
        {name}
      </GridText>
      <Animated.View style={[styles.circle, springStyle]}>
        <StatusCircle status={status} size={50} icon={prayer} />
        {status && (
          <View
            style={[
              styles.badge,
              layoutStyles.centered,
              {backgroundColor: palette.surface},
            ]}>
            <Icon
              id={STATUS_APPEARANCES[status].icon}
              color={getStatusTextColor(status)}
              size={13}
              strokeWidth={3}
            />
          </View>
        )}
      </Animated.View>
      <AppText
        variant="footnote"
        color={getStatusTextColor(status)}
        maxFontSizeMultiplier={1.3}
        isCentered>
        {statusText}
      </AppText>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  chip: {flex: 1, justifyContent: 'flex-start', gap: 6},
  circle: {alignSelf: 'center'},
  badge: {
    position: 'absolute',
    bottom: -3,
    end: -4,
    width: 21,
    height: 21,
    borderRadius: radiusScale.full,
  },
});

export default React.memo(PrayerChip);
