import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import type {ColorRole} from '../utils/designTokens';
import {ICON_GLYPHS, type IconId} from './iconGlyphs';

const RTL_ICON_IDS: Partial<Record<IconId, IconId>> = {
  next: 'previous',
  previous: 'next',
};

interface IconProps {
  id: IconId;
  color?: ColorRole;
  size?: number;
  strokeWidth?: number;
}

const Icon: React.FC<IconProps> = ({
  id,
  color = 'text',
  size = 20,
  strokeWidth = 2,
}) => {
  const palette = usePalette();
  const {direction} = useLocalization();
  const Glyph =
    ICON_GLYPHS[direction === 'rtl' ? (RTL_ICON_IDS[id] ?? id) : id];
  return (
    <Glyph
      aria-hidden
      color={palette[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={styles.glyph}
    />
  );
};

const styles = StyleSheet.create({glyph: {flexShrink: 0}});

export default React.memo(Icon);
