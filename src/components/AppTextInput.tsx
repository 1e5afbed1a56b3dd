import React from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {useAppColorScheme, usePalette} from '../contexts/ThemeContext';
import type {TextVariant} from '../utils/designTokens';
import {isRtlLanguage} from '../utils/language';
import {detectTextLanguage, hasArabicScript} from '../utils/textScript';
import {getFontMetrics} from '../utils/typefaces';

export interface AppTextInputProps extends TextInputProps {
  value: string;
  variant?: TextVariant;
}

/** An unframed input in the font and direction of its own text. */
const AppTextInput: React.FC<AppTextInputProps> = ({
  variant = 'paragraph',
  style,
  ...inputProps
}) => {
  const palette = usePalette();
  const colorScheme = useAppColorScheme();
  const {language: uiLanguage} = useLocalization();
  const language = detectTextLanguage(inputProps.value, uiLanguage);
  const {fontFamily, fontSize, lineHeight} = getFontMetrics(
    variant,
    hasArabicScript(inputProps.value) ? 'bilingual' : 'compact',
    language,
  );
  const isRtl = isRtlLanguage(language);
  const textStyle: TextStyle = {
    fontFamily,
    fontSize,
    color: palette.text,
    // The alignment of an input is physical, unlike that of a Text.
    textAlign: isRtl ? 'right' : 'left',
    writingDirection: isRtl ? 'rtl' : 'ltr',
  };

  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette.textMuted}
      cursorColor={palette.primary}
      style={[
        styles.input,
        textStyle,
        inputProps.multiline && [
          styles.multiline,
          {lineHeight: lineHeight + 3},
        ],
        style,
      ]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {outlineStyle: 'solid', outlineWidth: 0},
  multiline: {textAlignVertical: 'top'},
});

export default AppTextInput;
