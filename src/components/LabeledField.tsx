import React from 'react';
import {StyleSheet} from 'react-native';
import type {TranslationKey} from '../i18n/translationKey';
import AppText from './AppText';
import FieldError from './FieldError';
import RevealedView from './RevealedView';

export interface LabeledFieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: TranslationKey;
  /** Has the focus or an open picker, and so is kept in view. */
  isActive?: boolean;
}

const LabeledField: React.FC<React.PropsWithChildren<LabeledFieldProps>> = ({
  label,
  hint,
  error,
  isActive = false,
  children,
}) => (
  <RevealedView
    isRevealed={isActive || error !== undefined}
    style={styles.field}>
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
  </RevealedView>
);

const styles = StyleSheet.create({field: {gap: 6}});

export default LabeledField;
