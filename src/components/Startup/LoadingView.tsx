import React from 'react';
import {StyleSheet, View} from 'react-native';
import {palettes} from '../../utils/designTokens';

/** Continues the launch screen's colour while the database opens. */
const LoadingView: React.FC = () => <View aria-busy style={styles.view} />;

const styles = StyleSheet.create({
  view: {flex: 1, backgroundColor: palettes.light.sheetHeader},
});

export default LoadingView;
