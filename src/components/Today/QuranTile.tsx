import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {MIN_TOUCH_SIZE} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import DailyGoalRing from '../Quran/DailyGoalRing';
import {useDailyProgressText} from '../Quran/useDailyProgressText';
import {tileStyles} from './tileStyles';

const QuranTile: React.FC = () => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  const progressText = useDailyProgressText();

  return (
    <Card
      color="infoContainer"
      onPress={() => navigation.navigate('ReadingSheet', {})}
      style={tileStyles.tile}>
      <View style={tileStyles.top}>
        <Icon id="quran" color="info" size={24} />
        <DailyGoalRing size={50} trackColor="surface" />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{t('today.quran')}</AppText>
        <AppText
          variant="caption"
          color="textMuted"
          testID="quran-daily-progress">
          {progressText}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  text: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});

export default QuranTile;
