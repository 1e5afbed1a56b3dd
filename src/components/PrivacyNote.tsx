import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {spacingScale} from '../utils/designTokens';
import AppText from './AppText';
import Icon from './Icon';

const PrivacyNote: React.FC = () => {
  const {t} = useLocalization();
  return (
    <View style={styles.note}>
      <Icon id="privacy" color="primary" size={24} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('common.privacyNote')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    alignItems: 'center',
    gap: spacingScale.xs,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
});

export default PrivacyNote;
