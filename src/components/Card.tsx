import React from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {
  type ColorRole,
  elevationStyles,
  radiusScale,
  spacingScale,
} from '../utils/designTokens';
import TouchTarget from './TouchTarget';

interface CardProps {
  children: React.ReactNode;
  color?: ColorRole;
  /** Drops the vertical spacing, which list rows bring themselves. */
  hasRows?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const Card: React.FC<CardProps> = ({
  children,
  color = 'surface',
  hasRows = false,
  onPress,
  style,
  testID,
}) => {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    hasRows && styles.rows,
    {backgroundColor: palette[color]},
    style,
  ];

  return onPress ? (
    <TouchTarget onPress={() => onPress()} style={cardStyle} testID={testID}>
      {children}
    </TouchTarget>
  ) : (
    <View style={cardStyle} testID={testID}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    ...elevationStyles.card,
    justifyContent: 'flex-start',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.lg,
    borderRadius: radiusScale.card,
  },
  rows: {gap: 0, paddingVertical: spacingScale.xs},
});

export default Card;
