import React, {useState} from 'react';
import {StyleSheet} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {spacingScale} from '../utils/designTokens';
import AppTextInput, {type AppTextInputProps} from './AppTextInput';
import {getInputFrameStyle} from './inputFrame';
import LabeledField, {type LabeledFieldProps} from './LabeledField';

type LabeledInputProps = LabeledFieldProps & AppTextInputProps;

const LabeledInput: React.FC<LabeledInputProps> = ({
  label,
  hint,
  error,
  ...inputProps
}) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <LabeledField label={label} hint={hint} error={error} isActive={isFocused}>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selectTextOnFocus={
          inputProps.inputMode === 'decimal' ||
          inputProps.inputMode === 'numeric'
        }
        style={[
          getInputFrameStyle(palette, isFocused, Boolean(error)),
          inputProps.multiline && styles.multiline,
        ]}
        {...inputProps}
      />
    </LabeledField>
  );
};

const styles = StyleSheet.create({
  multiline: {minHeight: 76, maxHeight: 160, paddingVertical: spacingScale.md},
});

export default LabeledInput;
