import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {THEME_PREFERENCES} from '../../model/settings/settings';
import {saveSettings} from '../../store/settings/settingsThunks';
import AppText from '../AppText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import OptionCard from '../OptionCard';

const THEME_ICONS = {system: 'phone', light: 'today', dark: 'fasting'} as const;

const ThemeOptions: React.FC = () => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector(state => state.settings.theme);

  return (
    <View
      role="radiogroup"
      aria-label={t('settings.theme')}
      style={layoutStyles.stack}>
      {THEME_PREFERENCES.map(theme => (
        <OptionCard
          key={theme}
          accessibilityLabel={t(`settings.themes.${theme}`)}
          isSelected={theme === selectedTheme}
          onPress={() => dispatch(saveSettings({theme}))}>
          <Icon id={THEME_ICONS[theme]} color="primary" />
          <AppText variant="subheading" style={layoutStyles.shrink}>
            {t(`settings.themes.${theme}`)}
          </AppText>
        </OptionCard>
      ))}
    </View>
  );
};

export default ThemeOptions;
