import React from 'react';
import {Platform, Text, type TextProps, type TextStyle} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import type {ColorRole, TextVariant} from '../utils/designTokens';
import {isRtlLanguage, type Language} from '../utils/language';
import {hasArabicScript} from '../utils/textScript';
import {getFontMetrics, type TypefaceRole} from '../utils/typefaces';

/** iOS mirrors only an explicit alignment, in which `left` means the start. */
const START_ALIGNMENT = Platform.OS === 'ios' ? 'left' : undefined;

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  typeface?: TypefaceRole;
  /** The language of the text, by default that of the UI. */
  language?: Language;
  isCentered?: boolean;
}

/** Enlarges the text's bounds, outside which Android clips glyphs, without moving the layout. */
function getOverhangStyle(overhang: number, isTruncated: boolean): TextStyle {
  // Truncated text is limited to its parent's width, which side padding would use up.
  const sideOverhang = isTruncated ? 0 : overhang;
  return {
    paddingTop: overhang,
    marginTop: -overhang,
    paddingHorizontal: sideOverhang,
    marginHorizontal: -sideOverhang,
  };
}

const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  color = 'text',
  typeface = 'prose',
  language,
  isCentered = false,
  style,
  ...textProps
}) => {
  const palette = usePalette();
  const {language: uiLanguage} = useLocalization();
  const textLanguage = language ?? uiLanguage;
  // Nastaliq's own digits and Latin letters are too small to stand alone.
  const isNumeric =
    typeface === 'prose' &&
    typeof textProps.children === 'string' &&
    !hasArabicScript(textProps.children);
  const {overhang, ...font} = getFontMetrics(
    variant,
    isNumeric ? 'numeric' : typeface,
    textLanguage,
  );
  const textStyle: TextStyle = {
    ...font,
    color: palette[color],
    textAlign: isCentered ? 'center' : START_ALIGNMENT,
    writingDirection: isRtlLanguage(textLanguage) ? 'rtl' : 'ltr',
  };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyle,
        overhang > 0 &&
          getOverhangStyle(overhang, textProps.numberOfLines !== undefined),
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
