import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {spacingScale} from '../../utils/designTokens';
import {layoutStyles} from '../layoutStyles';

const ScreenScrollView: React.FC<React.PropsWithChildren> = ({children}) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[layoutStyles.content, styles.content]}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacingScale.md, paddingBottom: spacingScale.xl},
});

export default ScreenScrollView;
