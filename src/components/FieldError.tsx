import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import type {TranslationKey} from '../i18n/translationKey';
import AppText from './AppText';
import Icon from './Icon';
import {layoutStyles} from './layoutStyles';

interface FieldErrorProps {
  error: TranslationKey | undefined;
}

const FieldError: React.FC<FieldErrorProps> = ({error}) => {
  const {t} = useLocalization();
  const message = error && String(t(error));
  useAnnouncement(message);

  return (
    message && (
      <View style={layoutStyles.row}>
        <Icon id="alert" color="error" size={15} />
        <AppText
          role="alert"
          variant="caption"
          color="error"
          style={layoutStyles.fill}>
          {message}
        </AppText>
      </View>
    )
  );
};

export default FieldError;
