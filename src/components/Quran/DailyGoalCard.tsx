import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectQuranGoal} from '../../store/quran/quranSelectors';
import {spacingScale} from '../../utils/designTokens';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Card from '../Card';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';
import DailyGoalRing from './DailyGoalRing';
import {useDailyProgressText} from './useDailyProgressText';

const DailyGoalCard: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const hasGoal = useAppSelector(state => selectQuranGoal(state) !== null);
  const progressText = useDailyProgressText();

  return (
    <Card style={[layoutStyles.wrappingRow, styles.card]}>
      <TouchTarget
        onPress={() => navigation.navigate('QuranGoalSheet')}
        style={[layoutStyles.wideRow, styles.goal]}>
        <DailyGoalRing size={54} trackColor="infoContainer" />
        <View style={layoutStyles.fill}>
          <AppText variant="label">{progressText}</AppText>
          <AppText variant="captionStrong" color="primary">
            {t(hasGoal ? 'quran.goal.change' : 'quran.goal.set')}
          </AppText>
        </View>
      </TouchTarget>
      <ActionButton
        label={t('quran.logReading')}
        isCompact
        onPress={() => navigation.navigate('ReadingSheet', {})}
        style={styles.button}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: spacingScale.md},
  // The button fills its line only when it wraps under the goal.
  goal: {flexBasis: 190, flexGrow: 100},
  button: {flexGrow: 1},
});

export default DailyGoalCard;
