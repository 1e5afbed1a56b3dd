import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {TranslationKey} from '../i18n/translationKey';
import AppText from './AppText';
import FieldError from './FieldError';

export interface LabeledFieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: TranslationKey;
}

const LabeledField: React.FC<React.PropsWithChildren<LabeledFieldProps>> = ({
  label,
  hint,
  error,
  children,
}) => (
  <View style={styles.field}>
    <AppText variant="captionStrong" color="textMuted">
      {label}
    </AppText>
    {children}
    <FieldError error={error} />
    {hint !== undefined && !error && (
      <AppText variant="caption" color="textMuted">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({field: {gap: 6}});

export default LabeledField;
