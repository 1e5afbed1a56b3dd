import React, {useState} from 'react';
import ActionButton from '../../components/ActionButton';

import DateInput from '../../components/Dates/DateInput';
import BottomSheet from '../../components/Layout/BottomSheet';
import Notice from '../../components/Notice';
import SegmentedControl from '../../components/SegmentedControl';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useCommitAndClose} from '../../hooks/useCommitAndClose';
import {useParaSummaries} from '../../hooks/useParaSummaries';
import {getComingRamadanEnd} from '../../model/fasting/ramadanDates';
import {sumRemainingPages} from '../../model/quran/cycleProgress';
import {calculateRequiredPace} from '../../model/quran/readingProgress';
import {saveQuranGoal, updateCurrentCycle} from '../../store/quran/cycleThunks';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import {shiftDate} from '../../utils/localDate';

const PRESET_DAY_COUNTS = [30, 60, 90];

const FinishBySheet: React.FC = () => {
  const {t, today, hijriOffset} = useLocalization();
  const commitAndClose = useCommitAndClose();
  const remainingPages = sumRemainingPages(useParaSummaries());
  const storedDate = useAppSelector(
    state => selectCurrentCycle(state)?.targetDate ?? null,
  );
  const [targetDate, setTargetDate] = useState(storedDate);
  const pace =
    targetDate === null
      ? null
      : calculateRequiredPace(remainingPages, targetDate, today);

  return (
    <BottomSheet
      title={t('quran.finishBy.title')}
      subtitle={t('quran.finishBy.remaining', {count: remainingPages})}
      isDirty={targetDate !== storedDate}
      actions={
        <>
          {targetDate && pace !== null && (
            <ActionButton
              label={t('quran.finishBy.saveWithGoal')}
              onPress={() =>
                commitAndClose(
                  saveQuranGoal({unit: 'pages', dailyTarget: pace}, targetDate),
                )
              }
            />
          )}
          <ActionButton
            label={t(
              pace === null ? 'common.save' : 'quran.finishBy.saveDateOnly',
            )}
            variant={pace === null ? 'filled' : 'tonal'}
            onPress={() => commitAndClose(updateCurrentCycle({targetDate}))}
          />
        </>
      }>
      <SegmentedControl
        accessibilityLabel={t('common.quickPicks')}
        options={[
          {
            value: getComingRamadanEnd(today, hijriOffset),
            label: t('quran.finishBy.endOfRamadan'),
          },
          ...PRESET_DAY_COUNTS.map(count => ({
            value: shiftDate(today, count - 1),
            label: t('dates.dayCount', {count}),
          })),
        ]}
        value={targetDate ?? undefined}
        onChange={setTargetDate}
      />
      <DateInput
        label={t('common.date')}
        value={targetDate}
        enabledRange={{start: today}}
        onChange={setTargetDate}
        onClear={() => setTargetDate(null)}
      />
      {targetDate && (
        <Notice
          icon="quran"
          isAnnounced
          message={
            pace === null
              ? t('quran.finishBy.passed')
              : t('quran.finishBy.pace', {count: pace})
          }
        />
      )}
    </BottomSheet>
  );
};

export default FinishBySheet;
