import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {selectRatesByPrayer} from '../../store/prayer/prayerSelectors';
import AppText from '../AppText';
import Card from '../Card';
import {layoutStyles} from '../layoutStyles';
import ProgressBar from '../ProgressBar';
import SectionHeading from '../SectionHeading';

const RatesByPrayerCard: React.FC = () => {
  const {t, formatPercent} = useLocalization();
  const rates = useAppSelector(selectRatesByPrayer);

  return (
    <Card style={layoutStyles.stack}>
      <SectionHeading title={t('prayer.byPrayer')}>
        <AppText variant="caption" color="textMuted">
          {t('prayer.last30Days')}
        </AppText>
      </SectionHeading>
      {rates.map(({prayer, rate}) => (
        <View key={prayer} accessible style={layoutStyles.row}>
          <View style={styles.name}>
            <AppText variant="caption">{t(`prayer.names.${prayer}`)}</AppText>
          </View>
          <View style={layoutStyles.fill}>
            <ProgressBar fraction={(rate ?? 0) / 100} />
          </View>
          <View style={styles.rate}>
            <AppText variant="captionStrong" typeface="numeric">
              {formatPercent(rate)}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  name: {minWidth: 62},
  rate: {minWidth: 40, alignItems: 'flex-end'},
});

export default React.memo(RatesByPrayerCard);
