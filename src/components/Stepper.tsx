import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import GridText from './GridText';
import IconButton from './IconButton';

interface StepperProps {
  accessibilityLabel: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  valueText?: string;
}

const Stepper: React.FC<StepperProps> = ({
  accessibilityLabel,
  value,
  min,
  max,
  onChange,
  valueText,
}) => {
  const {t, formatDigits} = useLocalization();
  const text = valueText ?? formatDigits(value);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="subtract"
        valueText={text}
        accessibilityLabel={t('common.decrease', {name: accessibilityLabel})}
        color="primary"
        containerColor="primaryContainer"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <GridText variant="subheading" typeface="numeric" style={styles.value}>
        {text}
      </GridText>
      <IconButton
        icon="add"
        valueText={text}
        accessibilityLabel={t('common.increase', {name: accessibilityLabel})}
        color="primary"
        containerColor="primaryContainer"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 34},
});

export default Stepper;
