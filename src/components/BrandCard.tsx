import React from 'react';
import {StyleSheet} from 'react-native';
import GradientFill from './Artwork/GradientFill';
import Card from './Card';

interface BrandCardProps {
  children: React.ReactNode;
  onPress?(): void;
}

/** The deep green card that leads a screen. Its content uses the `onBrand` colours. */
const BrandCard: React.FC<BrandCardProps> = ({children, onPress}) => (
  <Card color="brandStart" onPress={onPress} style={styles.card}>
    <GradientFill startColor="brandStart" endColor="brandEnd" isDiagonal />
    {children}
  </Card>
);

const styles = StyleSheet.create({card: {overflow: 'hidden'}});

export default BrandCard;
