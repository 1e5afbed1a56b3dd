import React from 'react';
import {StyleSheet} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {usePalette} from '../../contexts/ThemeContext';
import type {PrayerLogStatus} from '../../model/prayer/prayerLog';
import {radiusScale, spacingScale} from '../../utils/designTokens';
import AppText from '../AppText';
import Icon from '../Icon';
import {layoutStyles} from '../layoutStyles';
import {getStatusTextColor} from '../Prayer/statusAppearance';
import StatusCircle from '../Prayer/StatusCircle';
import TouchTarget from '../TouchTarget';

interface TaraweehRowProps {
  status: PrayerLogStatus | undefined;
  onPress(): void;
}

const TaraweehRow: React.FC<TaraweehRowProps> = ({status, onPress}) => {
  const palette = usePalette();
  const {t} = useLocalization();
  const name = t('prayer.names.taraweeh');
  const statusText = t(`prayer.statuses.${status ?? 'unset'}`);

  return (
    <TouchTarget
      aria-label={t('common.labeledValue', {label: name, value: statusText})}
      accessibilityHint={t('today.chipHint')}
      onPress={onPress}
      style={[layoutStyles.row, styles.row, {backgroundColor: palette.surface}]}
      testID="prayer-chip-taraweeh">
      <Icon id="taraweeh" color="info" size={18} />
      <AppText variant="label" color="info" style={layoutStyles.fill}>
        {name}
      </AppText>
      <AppText variant="caption" color={getStatusTextColor(status)}>
        {statusText}
      </AppText>
      <StatusCircle status={status} size={24} />
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  row: {
    marginHorizontal: 6,
    paddingHorizontal: spacingScale.md,
    borderRadius: radiusScale.button,
  },
});

export default TaraweehRow;
