import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../../utils/designTokens';
import Notice, {type NoticeProps} from '../Notice';

/** The outcome of a row's action, shown under that row. */
const RowNotice: React.FC<NoticeProps> = props => (
  <View style={styles.container}>
    <Notice isAnnounced {...props} />
  </View>
);

const styles = StyleSheet.create({container: {paddingBottom: spacingScale.md}});

export default RowNotice;
