import React from 'react';
import {View} from 'react-native';
import AppText from './AppText';
import {layoutStyles} from './layoutStyles';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  /** Controls or a caption at the end of the line. */
  children?: React.ReactNode;
}

const SectionHeading: React.FC<SectionHeadingProps> = ({
  title,
  subtitle,
  children,
}) => (
  <View style={layoutStyles.row}>
    <View style={layoutStyles.fill}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

export default SectionHeading;
