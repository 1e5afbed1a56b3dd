import React from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {
  MIN_TOUCH_SIZE,
  radiusScale,
  spacingScale,
  type Tone,
  tones,
} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';
import RevealedView from './RevealedView';
import TouchTarget from './TouchTarget';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconId;
  action?: {label: string; onPress(): void};
  /** Announces and scrolls to the message, as the result of something that the user did. Errors always are. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One line of context on a tinted strip, with an optional action. */
const Notice: React.FC<NoticeProps> = ({
  message,
  tone = 'info',
  icon = tone === 'error' ? 'alert' : 'info',
  action,
  isAnnounced = tone === 'error',
  style,
}) => {
  const palette = usePalette();
  const {foreground, container} = tones[tone];
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <RevealedView
      isRevealed={isAnnounced}
      style={[
        layoutStyles.row,
        styles.notice,
        {backgroundColor: palette[container]},
        style,
      ]}>
      <Icon id={icon} color={foreground} size={16} />
      <View style={styles.message}>
        <AppText
          role={isAnnounced ? 'alert' : undefined}
          variant="caption"
          color={tone === 'error' ? 'error' : 'text'}>
          {message}
        </AppText>
      </View>
      {action && (
        <TouchTarget onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="captionStrong" color={foreground} isCentered>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </RevealedView>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacingScale.md,
    borderRadius: radiusScale.button,
  },
  message: {flex: 1, paddingVertical: spacingScale.sm},
  action: {minWidth: MIN_TOUCH_SIZE, maxWidth: '45%'},
});

export default Notice;
