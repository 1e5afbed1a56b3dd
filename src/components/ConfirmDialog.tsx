import React from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import {spacingScale} from '../utils/designTokens';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Card from './Card';
import IconBadge from './IconBadge';
import type {IconId} from './iconGlyphs';
import {layoutStyles} from './layoutStyles';

interface ConfirmDialogProps {
  icon: IconId;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: React.ReactNode;
}

/** Open while mounted. It has no animation, so iOS can present the next screen at once. */
const ConfirmDialog: React.FC<ConfirmDialogProps> = ({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const palette = usePalette();
  const {t, direction} = useLocalization();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}>
      <View
        style={[
          styles.backdrop,
          layoutStyles.centered,
          {direction, backgroundColor: palette.scrim},
        ]}>
        <Card style={styles.card}>
          <ScrollView
            contentContainerStyle={[layoutStyles.wideStack, styles.content]}>
            <IconBadge icon={icon} tone={isDestructive ? 'error' : 'primary'} />
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'filled'}
              onPress={onConfirm}
              testID="dialog-confirm"
            />
            <ActionButton
              label={cancelLabel ?? t('common.cancel')}
              variant="neutral"
              onPress={onCancel}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, padding: spacingScale.xl},
  card: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '92%',
    paddingHorizontal: 0,
    paddingVertical: 20,
  },
  content: {paddingHorizontal: 20},
  actions: {
    gap: spacingScale.sm,
    paddingTop: spacingScale.xs,
    paddingHorizontal: 20,
  },
});

export default ConfirmDialog;
