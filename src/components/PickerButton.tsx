import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, spacingScale} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import type {IconId} from './iconGlyphs';
import {getInputFrameStyle} from './inputFrame';
import {layoutStyles} from './layoutStyles';
import TouchTarget from './TouchTarget';

interface PickerButtonProps {
  label: string;
  icon: IconId;
  /** Null while the field has no value. */
  valueText: string | null;
  onPress(): void;
  /** Makes the value removable. */
  onClear?(): void;
  isExpanded?: boolean;
  hasError?: boolean;
}

/** An input-shaped button that shows a value and opens its picker. */
const PickerButton: React.FC<PickerButtonProps> = ({
  label,
  icon,
  valueText,
  onPress,
  onClear,
  isExpanded = false,
  hasError = false,
}) => {
  const palette = usePalette();
  const {t} = useLocalization();
  const text = valueText ?? t('common.notSet');
  const isClearable = onClear !== undefined && valueText !== null;

  return (
    <View>
      <TouchTarget
        aria-label={t('common.labeledValue', {label, value: text})}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={[
          layoutStyles.row,
          getInputFrameStyle(palette, isExpanded, hasError),
          isClearable && styles.clearable,
        ]}>
        <Icon id={icon} color="textMuted" size={18} />
        <AppText
          typeface="compact"
          color={valueText === null ? 'textMuted' : 'text'}
          style={styles.value}>
          {text}
        </AppText>
      </TouchTarget>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            accessibilityLabel={t('common.clearField', {name: label})}
            onPress={onClear}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  clearable: {paddingEnd: MIN_TOUCH_SIZE - spacingScale.sm},
  value: {flex: 1, paddingVertical: spacingScale.xs},
  clearButton: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
  },
});

export default PickerButton;
