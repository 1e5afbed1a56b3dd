import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useFastingSummary} from '../../hooks/useFastingSummary';
import {
  createFastLog,
  getDefaultFastKind,
  hasFastDetails,
} from '../../model/fasting/fastLog';
import {
  selectFastLog,
  selectMakeupLedger,
} from '../../store/fasting/fastingSelectors';
import {deleteFastLog, saveFastLog} from '../../store/fasting/fastingThunks';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import SwitchControl from '../SwitchControl';
import TouchTarget from '../TouchTarget';
import {tileStyles} from './tileStyles';

const FastingTile: React.FC = () => {
  const {t, today, hijriOffset} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const summary = useFastingSummary();
  const fastLog = useAppSelector(state => selectFastLog(state, today));
  const isFasted = fastLog?.status === 'fasted';
  const canCountAsMakeup = useAppSelector(
    state =>
      isFasted &&
      fastLog.kind === 'voluntary' &&
      selectMakeupLedger(state).balance > 0,
  );

  const openFastSheet = (): void =>
    navigation.navigate('FastSheet', {date: today});

  const toggleFast = (): void => {
    if (!fastLog) {
      dispatch(
        saveFastLog(
          createFastLog(
            today,
            getDefaultFastKind(today, hijriOffset),
            'fasted',
          ),
        ),
      );
    } else if (isFasted && !hasFastDetails(fastLog)) {
      dispatch(deleteFastLog(today));
    } else {
      openFastSheet();
    }
  };

  const getCaption = (): string => {
    if (fastLog && !isFasted) {
      return t(`fasting.statuses.${fastLog.status}`);
    }
    return fastLog?.kind === 'makeup' ? t('fasting.countedAsMakeup') : summary;
  };

  return (
    <Card color="accentContainer" style={tileStyles.tile}>
      <View style={tileStyles.top}>
        <Icon id="fasting" color="accent" size={24} />
        <SwitchControl
          accessibilityLabel={t('today.fasting')}
          isOn={isFasted}
          onChange={toggleFast}
        />
      </View>
      <TouchTarget onPress={openFastSheet}>
        <AppText variant="label">{t('today.fasting')}</AppText>
        <AppText variant="caption" color="textMuted">
          {getCaption()}
        </AppText>
      </TouchTarget>
      {fastLog && canCountAsMakeup && (
        <TouchTarget
          onPress={() => dispatch(saveFastLog({...fastLog, kind: 'makeup'}))}
          style={styles.makeupButton}>
          <AppText variant="captionStrong" color="accent">
            {t('fasting.countAsMakeup')}
          </AppText>
        </TouchTarget>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  makeupButton: {marginBottom: -spacingScale.sm},
});

export default FastingTile;
