import React from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import ActionButton from '../components/ActionButton';
import AppText from '../components/AppText';
import FocusedStatusBar from '../components/FocusedStatusBar';
import ScreenLayout from '../components/Layout/ScreenLayout';
import {layoutStyles} from '../components/layoutStyles';
import ImportFeedback from '../components/Settings/ImportFeedback';
import LanguageOptions from '../components/Settings/LanguageOptions';
import ThemeOptions from '../components/Settings/ThemeOptions';
import LocationStep from '../components/Startup/LocationStep';
import StepIndicator from '../components/Startup/StepIndicator';
import WelcomeBanner from '../components/Startup/WelcomeBanner';
import {useLocalization} from '../contexts/LocalizationContext';
import {usePalette} from '../contexts/ThemeContext';
import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import {useBackupImport} from '../hooks/useBackupImport';
import {saveSettings} from '../store/settings/settingsThunks';
import type {RootScreenProps} from '../types/routes';
import {radiusScale, spacingScale} from '../utils/designTokens';

const STEPS = [
  {id: 'language', Content: LanguageOptions},
  {id: 'theme', Content: ThemeOptions},
  {id: 'location', Content: LocationStep},
] as const;

/** Each step is its own route, so that the system's back button returns to the step before. */
const FirstLaunchScreen: React.FC<RootScreenProps<'FirstLaunch'>> = ({
  route,
  navigation,
}) => {
  const {t} = useLocalization();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const backupImport = useBackupImport();
  const isLocationEnabled = useAppSelector(
    state => state.settings.locationEnabled,
  );
  const stepIndex = route.params?.stepIndex ?? 0;
  const {id, Content} = STEPS[stepIndex];

  return (
    <ScreenLayout>
      <FocusedStatusBar />
      <ScrollView bounces={false} contentContainerStyle={styles.page}>
        <WelcomeBanner />
        <View style={[styles.panel, {backgroundColor: palette.background}]}>
          <View
            style={[layoutStyles.content, layoutStyles.wideStack, styles.step]}>
            <AppText role="heading" variant="heading">
              {t(`firstLaunch.titles.${id}`)}
            </AppText>
            <Content />
          </View>
        </View>
      </ScrollView>
      <View style={[layoutStyles.content, styles.footer]}>
        <ImportFeedback backupImport={backupImport} />
        <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />
        {stepIndex < STEPS.length - 1 ? (
          <ActionButton
            label={t('common.continue')}
            onPress={() =>
              navigation.push('FirstLaunch', {stepIndex: stepIndex + 1})
            }
          />
        ) : (
          <ActionButton
            label={t(
              isLocationEnabled
                ? 'firstLaunch.start'
                : 'firstLaunch.skipLocation',
            )}
            onPress={() => dispatch(saveSettings({onboarded: true}))}
          />
        )}
        {stepIndex === 0 ? (
          <ActionButton
            label={t('firstLaunch.restore')}
            variant="text"
            isCompact
            isBusy={backupImport.state.status === 'busy'}
            onPress={backupImport.startImport}
            testID="restore-backup"
          />
        ) : (
          <ActionButton
            label={t('common.back')}
            variant="text"
            isCompact
            onPress={navigation.goBack}
          />
        )}
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1},
  panel: {
    marginTop: -radiusScale.sheet,
    paddingTop: 20,
    borderTopStartRadius: radiusScale.sheet,
    borderTopEndRadius: radiusScale.sheet,
  },
  step: {minHeight: 280},
  footer: {gap: spacingScale.sm, paddingVertical: spacingScale.sm},
});

export default FirstLaunchScreen;
