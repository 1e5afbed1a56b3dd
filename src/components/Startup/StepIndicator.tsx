import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {radiusScale} from '../../utils/designTokens';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

const StepIndicator: React.FC<StepIndicatorProps> = ({
  stepIndex,
  stepCount,
}) => {
  const {t} = useLocalization();
  const palette = usePalette();
  return (
    <View
      accessible
      aria-label={t('firstLaunch.step', {step: stepIndex + 1, stepCount})}
      style={styles.dots}>
      {Array.from({length: stepCount}, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            {
              backgroundColor:
                index === stepIndex ? palette.primary : palette.outline,
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  dots: {flexDirection: 'row', justifyContent: 'center', gap: 6},
  dot: {width: 6, height: 6, borderRadius: radiusScale.full},
  currentDot: {width: 22},
});

export default StepIndicator;
