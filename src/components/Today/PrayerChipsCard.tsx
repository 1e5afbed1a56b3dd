import React, {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {
  countPrayedFard,
  FARD_PRAYERS,
  type Prayer,
} from '../../model/prayer/prayerLog';
import {isTaraweehOffered} from '../../model/prayer/taraweeh';
import {selectRecentDayStatuses} from '../../store/prayer/prayerSelectors';
import {cyclePrayerStatus} from '../../store/prayer/prayerThunks';
import {elevationStyles, spacingScale} from '../../utils/designTokens';
import SparkleBurst from '../Artwork/SparkleBurst';
import Card from '../Card';
import PrayerChip from './PrayerChip';
import TaraweehRow from './TaraweehRow';

const PrayerChipsCard: React.FC = () => {
  const {today} = useLocalization();
  const dispatch = useAppDispatch();
  const statuses = useAppSelector(state =>
    selectRecentDayStatuses(state, today),
  );
  const hasTaraweeh = useAppSelector(state =>
    isTaraweehOffered(today, statuses, state.settings),
  );
  const isComplete = countPrayedFard(statuses) === FARD_PRAYERS.length;

  // The flourish plays when the day becomes complete, not when the app opens on a complete day.
  const [wasIncomplete, setWasIncomplete] = useState(false);
  if (!isComplete && !wasIncomplete) {
    setWasIncomplete(true);
  }

  const handleChipPress = useCallback(
    (prayer: Prayer) => dispatch(cyclePrayerStatus(today, prayer)),
    [dispatch, today],
  );

  return (
    <Card color="primaryContainer" style={styles.card}>
      <View style={styles.chips}>
        {FARD_PRAYERS.map(prayer => (
          <PrayerChip
            key={prayer}
            prayer={prayer}
            status={statuses[prayer]}
            onPress={handleChipPress}
          />
        ))}
      </View>
      {hasTaraweeh && (
        <TaraweehRow
          status={statuses.taraweeh}
          onPress={() => handleChipPress('taraweeh')}
        />
      )}
      {isComplete && wasIncomplete && <SparkleBurst size={280} isTransient />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    ...elevationStyles.raised,
    gap: spacingScale.sm,
    paddingHorizontal: 6,
    paddingVertical: spacingScale.md,
  },
  chips: {flexDirection: 'row'},
});

export default PrayerChipsCard;
