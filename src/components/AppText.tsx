import React from 'react';
import {
  PixelRatio,
  Platform,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import type {ColorRole, TextVariant} from '../utils/designTokens';
import {isRtlLanguage, type Language} from '../utils/language';
import {hasArabicScript} from '../utils/textScript';
import {getFontMetrics, type TypefaceRole} from '../utils/typefaces';

/** iOS mirrors only an explicit alignment, in which `left` means the start. */
const START_ALIGNMENT = Platform.OS === 'ios' ? 'left' : undefined;

const MAX_FONT_SCALE = 2;

const DESCENDER_OVERHANG_RATIO = 0.65;

/** iOS does not centre a font that is taller than its line height, so the text is moved down. */
const BASELINE_SHIFT_RATIO = Platform.OS === 'ios' ? 0.45 : 0;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  typeface?: TypefaceRole;
  /** The language of the text, by default that of the UI. */
  language?: Language;
  isCentered?: boolean;
}

/** Enlarges the text's bounds, outside which Android clips glyphs, without moving the layout. */
function getOverhangStyle(
  unscaledOverhang: number,
  isTruncated: boolean,
): TextStyle {
  const overhang =
    unscaledOverhang * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  const descenderOverhang = overhang * DESCENDER_OVERHANG_RATIO;
  const baselineShift = overhang * BASELINE_SHIFT_RATIO;
  // Truncated text is limited to its parent's width, which side padding would use up.
  const sideOverhang = isTruncated ? 0 : overhang;
  return {
    paddingTop: overhang + baselineShift,
    marginTop: -overhang,
    paddingBottom: descenderOverhang,
    marginBottom: -descenderOverhang - baselineShift,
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
