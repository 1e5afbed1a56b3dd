import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../utils/designTokens';
import AppText from './AppText';

interface GroupLabelProps {
  text: string;
}

/** The small heading above a group of cards or rows. */
const GroupLabel: React.FC<GroupLabelProps> = ({text}) => (
  <View style={styles.label}>
    <AppText role="heading" variant="captionStrong" color="textMuted">
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  label: {paddingHorizontal: spacingScale.xs, paddingTop: spacingScale.xs},
});

export default GroupLabel;
