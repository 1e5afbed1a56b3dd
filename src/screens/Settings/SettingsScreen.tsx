import {useNavigation} from '@react-navigation/native';
import React from 'react';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import NavigationRow from '../../components/NavigationRow';
import RowGroup from '../../components/RowGroup';
import ExportRow from '../../components/Settings/ExportRow';
import HijriAdjustmentRow from '../../components/Settings/HijriAdjustmentRow';
import ImportRow from '../../components/Settings/ImportRow';
import JournalLockRow from '../../components/Settings/JournalLockRow';
import LocationRow from '../../components/Settings/LocationRow';
import SwitchRow from '../../components/SwitchRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {selectSettings} from '../../store/settings/settingsSlice';
import {saveSettings} from '../../store/settings/settingsThunks';
import {LANGUAGE_ENDONYMS} from '../../utils/language';

const SettingsScreen: React.FC = () => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {language, theme, taraweehEnabled} = useAppSelector(selectSettings);

  return (
    <ScreenLayout title={t('settings.title')} hasBackButton>
      <ScreenScrollView>
        <RowGroup title={t('settings.groups.display')}>
          <NavigationRow
            icon="language"
            title={t('settings.language')}
            value={LANGUAGE_ENDONYMS[language]}
            onPress={() => navigation.navigate('LanguageSheet')}
          />
          <NavigationRow
            icon="theme"
            title={t('settings.theme')}
            value={t(`settings.themes.${theme}`)}
            onPress={() => navigation.navigate('ThemeSheet')}
          />
          <LocationRow />
        </RowGroup>
        <RowGroup title={t('settings.groups.worship')}>
          <HijriAdjustmentRow />
          <SwitchRow
            icon="taraweeh"
            title={t('prayer.names.taraweeh')}
            subtitle={t('settings.taraweehHint')}
            isOn={taraweehEnabled}
            onChange={isOn => dispatch(saveSettings({taraweehEnabled: isOn}))}
          />
        </RowGroup>
        <RowGroup title={t('settings.groups.privacy')}>
          <JournalLockRow />
          <ExportRow />
          <ImportRow />
        </RowGroup>
        <RowGroup>
          <NavigationRow
            icon="info"
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <NavigationRow
            icon="remove"
            color="error"
            title={t('erase.title')}
            onPress={() => navigation.navigate('EraseSheet')}
          />
        </RowGroup>
      </ScreenScrollView>
    </ScreenLayout>
  );
};

export default SettingsScreen;
