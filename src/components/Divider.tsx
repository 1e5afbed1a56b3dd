import React from 'react';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';

const Divider: React.FC = () => {
  const palette = usePalette();
  return <View style={[styles.line, {backgroundColor: palette.divider}]} />;
};

const styles = StyleSheet.create({line: {height: 1}});

export default Divider;
