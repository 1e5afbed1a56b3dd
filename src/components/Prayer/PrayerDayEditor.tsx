import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppDispatch, useAppSelector} from '../../hooks/useAppStore';
import {useDayStatuses} from '../../hooks/useDayStatuses';
import {
  FARD_PRAYERS,
  listUnsetFardPrayers,
  NIGHT_PRAYERS,
  type Prayer,
  PRAYER_LOG_STATUSES,
} from '../../model/prayer/prayerLog';
import {isTaraweehOffered} from '../../model/prayer/taraweeh';
import {selectIsExcused} from '../../store/prayer/prayerSelectors';
import {markRemainingPrayers} from '../../store/prayer/prayerThunks';
import {spacingScale} from '../../utils/designTokens';
import type {LocalDate} from '../../utils/localDate';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Divider from '../Divider';
import GridText from '../GridText';
import {layoutStyles} from '../layoutStyles';
import Notice from '../Notice';
import PrayerStatusRow from './PrayerStatusRow';
import {statusColumnStyles} from './statusColumnStyles';

interface PrayerDayEditorProps {
  date: LocalDate;
  /** Shown beside the column headings. */
  heading?: React.ReactNode;
}

const PrayerDayEditor: React.FC<PrayerDayEditorProps> = ({date, heading}) => {
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const statuses = useDayStatuses(date);
  const isExcused = useAppSelector(state => selectIsExcused(state, date));
  const hasTaraweeh = useAppSelector(state =>
    isTaraweehOffered(date, statuses, state.settings),
  );

  const renderRow = (prayer: Prayer): React.ReactNode => (
    <PrayerStatusRow
      key={prayer}
      date={date}
      prayer={prayer}
      status={statuses[prayer]}
    />
  );

  return (
    <View style={styles.editor}>
      <View style={styles.heading}>
        <View style={layoutStyles.fill}>{heading}</View>
        <View aria-hidden style={statusColumnStyles.columns}>
          {PRAYER_LOG_STATUSES.map(status => (
            <GridText
              key={status}
              numberOfLines={2}
              variant="footnote"
              typeface="compact"
              color="textMuted"
              style={layoutStyles.fill}>
              {t(`prayer.shortStatuses.${status}`)}
            </GridText>
          ))}
        </View>
      </View>
      {FARD_PRAYERS.map(renderRow)}
      {isExcused && (
        <Notice icon="excused" message={t('prayer.excusedNotice')} />
      )}
      <View style={[layoutStyles.wrappingRow, styles.actions]}>
        <ActionButton
          label={t('prayer.markRemaining')}
          icon="checkAll"
          variant="tonal"
          isCompact
          isDisabled={listUnsetFardPrayers(statuses).length === 0}
          onPress={() => dispatch(markRemainingPrayers(date))}
          style={styles.action}
        />
        <ActionButton
          label={t(isExcused ? 'prayer.editExcused' : 'prayer.excusedDay')}
          icon="excused"
          variant={isExcused ? 'info' : 'neutral'}
          isCompact
          onPress={() => navigation.navigate('ExcusedDaysSheet', {date})}
          style={styles.action}
        />
      </View>
      <Divider />
      <AppText variant="caption" color="textMuted">
        {t('prayer.nightPrayers')}
      </AppText>
      {NIGHT_PRAYERS.filter(prayer => prayer !== 'taraweeh' || hasTaraweeh).map(
        renderRow,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  editor: {gap: 6},
  heading: {flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.sm},
  actions: {paddingVertical: 6},
  action: {flexGrow: 1},
});

export default PrayerDayEditor;
