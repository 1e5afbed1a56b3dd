import React from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useLocalization} from '../contexts/LocalizationContext';
import {isRtlLanguage} from '../utils/language';
import {detectTextLanguage, hasArabicScript} from '../utils/textScript';
import AppText, {type AppTextProps} from './AppText';

interface UserTextProps extends AppTextProps {
  children: string;
  /** Starts at its own script's side, rather than at the UI's. */
  isAlignedByScript?: boolean;
}

/** Text that the user wrote, in the font and direction of its own script. */
const UserText: React.FC<UserTextProps> = ({
  isAlignedByScript = false,
  ...textProps
}) => {
  const {language: uiLanguage} = useLocalization();
  const language = detectTextLanguage(textProps.children, uiLanguage);
  const directionStyle: ViewStyle = {
    direction: isRtlLanguage(language) ? 'rtl' : 'ltr',
  };
  const isBilingual = language === 'en' && hasArabicScript(textProps.children);
  const isFullWidth = isAlignedByScript || textProps.isCentered;

  return (
    <View style={!isFullWidth && styles.fitContent}>
      <View style={directionStyle}>
        <AppText
          language={language}
          typeface={isBilingual ? 'bilingual' : 'prose'}
          {...textProps}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fitContent: {alignSelf: 'flex-start', maxWidth: '100%'},
});

export default UserText;
