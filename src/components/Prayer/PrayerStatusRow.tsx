import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import {useAppDispatch} from '../../hooks/useAppStore';
import {
  type Prayer,
  PRAYER_LOG_STATUSES,
  type PrayerLogStatus,
} from '../../model/prayer/prayerLog';
import {deletePrayerLog, savePrayerLog} from '../../store/prayer/prayerThunks';
import {radiusScale} from '../../utils/designTokens';
import type {LocalDate} from '../../utils/localDate';
import AppText from '../AppText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import TouchTarget from '../TouchTarget';
import {STATUS_APPEARANCES} from './statusAppearance';
import {statusColumnStyles} from './statusColumnStyles';

interface PrayerStatusRowProps {
  date: LocalDate;
  prayer: Prayer;
  status: PrayerLogStatus | undefined;
}

/** One button for each status. Pressing the selected one unsets the prayer. */
const PrayerStatusRow: React.FC<PrayerStatusRowProps> = ({
  date,
  prayer,
  status,
}) => {
  const palette = usePalette();
  const {t} = useLocalization();
  const dispatch = useAppDispatch();
  const name = t(`prayer.names.${prayer}`);

  return (
    <View style={layoutStyles.row}>
      <Icon id={prayer} color="info" />
      <AppText variant="label" style={layoutStyles.fill}>
        {name}
      </AppText>
      <View
        role="radiogroup"
        aria-label={name}
        style={statusColumnStyles.columns}>
        {PRAYER_LOG_STATUSES.map(option => {
          const {icon, fillColor, onFillColor} = STATUS_APPEARANCES[option];
          const isSelected = option === status;
          return (
            <TouchTarget
              key={option}
              role="radio"
              aria-label={t('common.labeledValue', {
                label: name,
                value: t(`prayer.statuses.${option}`),
              })}
              aria-checked={isSelected}
              onPress={() =>
                dispatch(
                  isSelected
                    ? deletePrayerLog(date, prayer)
                    : savePrayerLog(date, prayer, option),
                )
              }
              style={[
                layoutStyles.fill,
                styles.button,
                {
                  backgroundColor:
                    palette[isSelected ? fillColor : 'background'],
                },
              ]}>
              <Icon
                id={icon}
                color={isSelected ? onFillColor : 'textMuted'}
                size={18}
                strokeWidth={isSelected ? 3 : 2}
              />
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radiusScale.button},
});

export default React.memo(PrayerStatusRow);
