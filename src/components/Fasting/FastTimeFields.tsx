import React, {useState} from 'react';
import {Keyboard, Platform, View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useServices} from '../../contexts/ServicesContext';
import {useAppColorScheme} from '../../contexts/ThemeContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {TranslationKey} from '../../i18n/translationKey';
import {
  calculateFastDuration,
  type FastLog,
  type FastTimeField,
  getLastRecordedTime,
} from '../../model/fasting/fastLog';
import {selectFastLogs} from '../../store/fasting/fastingSelectors';
import AppText from '../AppText';
import FieldError from '../FieldError';
import LabeledField from '../LabeledField';
import {layoutStyles} from '../layoutStyles';
import PickerButton from '../PickerButton';
import RevealedView from '../RevealedView';

const FIELD_ICONS = {suhoorTime: 'fajr', iftarTime: 'maghrib'} as const;

/** Android's dialog confirms a time itself. An inline picker reports only a turn of its wheel. */
const IS_PICKER_INLINE = Platform.OS !== 'android';

type FastTimes = Pick<FastLog, FastTimeField>;

interface FastTimeFieldsProps {
  times: FastTimes;
  onChange(times: Partial<FastTimes>): void;
  error: TranslationKey | undefined;
}

const FastTimeFields: React.FC<FastTimeFieldsProps> = ({
  times,
  onChange,
  error,
}) => {
  const {t, language, formatDigits, formatDuration} = useLocalization();
  const {TimePicker} = useServices();
  const colorScheme = useAppColorScheme();
  const fastLogs = useAppSelector(selectFastLogs);
  const [openField, setOpenField] = useState<FastTimeField | null>(null);
  const duration = calculateFastDuration(times);

  const getPickerTime = (field: FastTimeField): string =>
    times[field] ?? getLastRecordedTime(fastLogs, field);

  const togglePicker = (field: FastTimeField): void => {
    Keyboard.dismiss();
    setOpenField(field === openField ? null : field);
    if (IS_PICKER_INLINE) {
      onChange({[field]: getPickerTime(field)});
    }
  };

  const clearTime = (field: FastTimeField): void => {
    setOpenField(null);
    onChange({[field]: null});
  };

  const renderTimeButton = (field: FastTimeField): React.ReactNode => (
    <View style={layoutStyles.fill}>
      <LabeledField label={t(`fasting.${field}`)}>
        <PickerButton
          label={t(`fasting.${field}`)}
          icon={FIELD_ICONS[field]}
          valueText={times[field] && formatDigits(times[field])}
          isExpanded={field === openField}
          hasError={field === 'iftarTime' && Boolean(error)}
          onPress={() => togglePicker(field)}
          onClear={() => clearTime(field)}
        />
      </LabeledField>
    </View>
  );

  return (
    <RevealedView
      isRevealed={openField !== null || error !== undefined}
      style={layoutStyles.stack}>
      <View style={layoutStyles.columns}>
        {renderTimeButton('suhoorTime')}
        {renderTimeButton('iftarTime')}
      </View>
      <FieldError error={error} />
      {duration !== null && (
        <AppText variant="caption" color="textMuted">
          {t('fasting.duration', {duration: formatDuration(duration)})}
        </AppText>
      )}
      {openField && (
        <TimePicker
          key={openField}
          value={getPickerTime(openField)}
          accessibilityLabel={t(`fasting.${openField}`)}
          locale={language}
          colorScheme={colorScheme}
          onChange={time => onChange({[openField]: time})}
          onDismiss={() => setOpenField(null)}
        />
      )}
    </RevealedView>
  );
};

export default FastTimeFields;
