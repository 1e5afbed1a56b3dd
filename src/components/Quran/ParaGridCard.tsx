import {useNavigation} from '@react-navigation/native';
import React, {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {
  countCompleteParas,
  type ParaSummary,
  sumRemainingPages,
} from '../../model/quran/cycleProgress';
import {projectFinishDate} from '../../model/quran/readingProgress';
import {
  selectCurrentCycle,
  selectReadingPace,
} from '../../store/quran/quranSelectors';
import {spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Card from '../Card';
import SectionHeading from '../SectionHeading';
import ParaCell from './ParaCell';

interface ParaGridCardProps {
  paras: ParaSummary[];
}

const ParaGridCard: React.FC<ParaGridCardProps> = ({paras}) => {
  const {t, today, formatGregorianDate} = useLocalization();
  const cycle = useAppSelector(selectCurrentCycle);
  const pace = useAppSelector(selectReadingPace);
  const navigation = useNavigation();
  const openParaSheet = useCallback(
    (para: number) => navigation.navigate('ParaSheet', {para}),
    [navigation],
  );

  const describeOutlook = (): string | null => {
    const remainingPages = sumRemainingPages(paras);
    if (!cycle) {
      return t('quran.outlook.noCycle');
    }
    if (remainingPages === 0) {
      return cycle.completedAt ? null : t('quran.outlook.allRead');
    }
    const finishDate = projectFinishDate(remainingPages, pace, today);
    return finishDate
      ? t('quran.outlook.finishDate', {
          date: formatGregorianDate(finishDate, 'long'),
        })
      : t('quran.outlook.noPace');
  };
  const outlook = describeOutlook();

  return (
    <Card style={styles.card}>
      <View>
        <SectionHeading
          title={t('quran.completeParas', {
            completeCount: countCompleteParas(paras),
          })}>
          {cycle && (
            <AppText variant="caption" color="textMuted">
              {t('quran.since', {
                date: formatGregorianDate(cycle.startedAt, 'short'),
              })}
            </AppText>
          )}
        </SectionHeading>
        {outlook !== null && (
          <AppText variant="caption" color="textMuted">
            {outlook}
          </AppText>
        )}
      </View>
      <View style={styles.grid}>
        {paras.map(({para, state}) => (
          <ParaCell
            key={para}
            para={para}
            state={state}
            onPress={openParaSheet}
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacingScale.sm, paddingBottom: spacingScale.md},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacingScale.xs,
  },
});

export default ParaGridCard;
