import type {ViewStyle} from 'react-native';
import {type Palette, radiusScale, spacingScale} from '../utils/designTokens';

/** Returns the outline that text inputs and picker buttons share. */
export function getInputFrameStyle(
  palette: Palette,
  isActive: boolean,
  hasError: boolean,
): ViewStyle {
  const validColor = isActive ? palette.primary : palette.outline;
  const borderWidth = isActive || hasError ? 2 : 1;
  return {
    minHeight: 48,
    paddingHorizontal: spacingScale.lg - borderWidth,
    borderWidth,
    borderRadius: radiusScale.input,
    borderColor: hasError ? palette.error : validColor,
    backgroundColor: palette.surface,
  };
}
