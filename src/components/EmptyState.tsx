import React from 'react';
import {StyleSheet, View} from 'react-native';
import {spacingScale} from '../utils/designTokens';
import ActionButton, {type ActionButtonProps} from './ActionButton';
import AppText from './AppText';
import StarEmblem from './Artwork/StarEmblem';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';

interface EmptyStateProps {
  icon: IconId;
  title: string;
  message: string;
  action?: ActionButtonProps;
  /** Uses a small emblem, where other content shares the screen. */
  isCompact?: boolean;
  children?: React.ReactNode;
}

const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  action,
  isCompact = false,
  children,
}) => (
  <View style={[styles.container, !isCompact && styles.tall]}>
    <StarEmblem
      size={isCompact ? 104 : 168}
      fillColor="primaryContainer"
      outlineColor="divider">
      <Icon
        id={icon}
        color="primary"
        size={isCompact ? 30 : 46}
        strokeWidth={1.8}
      />
    </StarEmblem>
    <View style={styles.text}>
      <AppText
        role="heading"
        variant={isCompact ? 'subheading' : 'heading'}
        isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
    {action && <ActionButton {...action} />}
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: spacingScale.lg,
    padding: spacingScale.sm,
  },
  tall: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: spacingScale.xxl,
  },
  text: {gap: spacingScale.xs},
});

export default EmptyState;
