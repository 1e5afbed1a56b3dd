import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {saveSettings} from '../../store/settings/settingsThunks';
import {LANGUAGE_ENDONYMS, LANGUAGES} from '../../utils/language';
import AppText from '../AppText';
import {layoutStyles} from '../layoutStyles';
import OptionCard from '../OptionCard';

const LanguageOptions: React.FC = () => {
  const {t, language: selectedLanguage} = useLocalization();
  const dispatch = useAppDispatch();

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      style={layoutStyles.stack}>
      {LANGUAGES.map(language => (
        <OptionCard
          key={language}
          accessibilityLabel={LANGUAGE_ENDONYMS[language]}
          isSelected={language === selectedLanguage}
          onPress={() => dispatch(saveSettings({language}))}>
          <AppText variant="subheading" language={language}>
            {LANGUAGE_ENDONYMS[language]}
          </AppText>
          {language !== selectedLanguage && (
            <AppText variant="caption" color="textMuted">
              {t(`settings.languages.${language}`)}
            </AppText>
          )}
        </OptionCard>
      ))}
    </View>
  );
};

export default LanguageOptions;
