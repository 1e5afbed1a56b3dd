import React, {useMemo, useState} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import DateInput from '../../components/Dates/DateInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import SwitchRow from '../../components/SwitchRow';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {planExcusedFasts} from '../../model/fasting/excusedFasts';
import {selectFastLogs} from '../../store/fasting/fastingSelectors';
import {saveExcusedDays} from '../../store/prayer/excusedDayThunks';
import {selectIsExcused} from '../../store/prayer/prayerSelectors';
import type {RootScreenProps} from '../../types/routes';
import {countDaysBetween, type LocalDate} from '../../utils/localDate';

const ExcusedDaysSheet: React.FC<RootScreenProps<'ExcusedDaysSheet'>> = ({
  route,
}) => {
  const {t, today, hijriOffset, formatList, formatGregorianDate} =
    useLocalization();
  const commitAndClose = useCommitAndClose();
  const {date} = route.params;
  const fastLogs = useAppSelector(selectFastLogs);
  const wasExcused = useAppSelector(state => selectIsExcused(state, date));
  const [mode, setMode] = useState<'excuse' | 'clear'>(
    wasExcused ? 'clear' : 'excuse',
  );
  const [range, setRange] = useState({start: date, end: date});
  const [includesFasts, setIncludesFasts] = useState(true);

  const isExcused = mode === 'excuse';
  const plan = useMemo(
    () => planExcusedFasts(fastLogs, range, isExcused, hijriOffset),
    [fastLogs, range, isExcused, hijriOffset],
  );
  const formatDates = (dates: LocalDate[]): string =>
    formatList(dates.map(item => formatGregorianDate(item, 'short')));

  return (
    <BottomSheet
      title={t('prayer.excusedSheet.title')}
      subtitle={t('dates.dayCount', {
        count: countDaysBetween(range.start, range.end) + 1,
      })}
      actions={
        <ActionButton
          label={t('common.save')}
          onPress={() =>
            commitAndClose(
              saveExcusedDays({...range, isExcused, includesFasts}),
            )
          }
        />
      }>
      <AppText variant="caption" color="textMuted">
        {t('prayer.excusedSheet.explanation')}
      </AppText>
      <SegmentedControl
        accessibilityLabel={t('prayer.excusedSheet.title')}
        options={[
          {value: 'excuse', label: t('prayer.excusedSheet.excuse')},
          {value: 'clear', label: t('prayer.excusedSheet.clear')},
        ]}
        value={mode}
        onChange={setMode}
      />
      <DateInput
        label={t('prayer.excusedSheet.from')}
        value={range.start}
        enabledRange={{end: today}}
        onChange={start =>
          setRange({start, end: start > range.end ? start : range.end})
        }
      />
      <DateInput
        label={t('prayer.excusedSheet.to')}
        value={range.end}
        enabledRange={{start: range.start, end: today}}
        onChange={end => setRange({...range, end})}
      />
      {plan.changes.length > 0 && (
        <SwitchRow
          icon="fasting"
          title={t(`prayer.excusedSheet.${mode}Fasts`, {
            count: plan.changes.length,
          })}
          isOn={includesFasts}
          onChange={setIncludesFasts}
        />
      )}
      {includesFasts && plan.fastedDates.length > 0 && (
        <Notice
          tone="accent"
          message={t(`prayer.excusedSheet.${mode}FastedDates`, {
            dates: formatDates(plan.fastedDates),
          })}
        />
      )}
      {!isExcused && plan.detailedDates.length > 0 && (
        <Notice
          message={t('prayer.excusedSheet.detailedDates', {
            dates: formatDates(plan.detailedDates),
          })}
        />
      )}
    </BottomSheet>
  );
};

export default ExcusedDaysSheet;
