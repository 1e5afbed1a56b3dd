import React from 'react';
import {StyleSheet} from 'react-native';
import {spacingScale} from '../../utils/designTokens';
import {layoutStyles} from '../layoutStyles';
import RevealingScrollView from '../RevealingScrollView';

const ScreenScrollView: React.FC<React.PropsWithChildren> = ({children}) => (
  <RevealingScrollView
    style={layoutStyles.fill}
    contentContainerStyle={[layoutStyles.content, styles.content]}>
    {children}
  </RevealingScrollView>
);

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacingScale.md, paddingBottom: spacingScale.xl},
});

export default ScreenScrollView;
