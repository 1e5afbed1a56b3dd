import React, {useState} from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import {useForm} from '../../hooks/useForm';
import {useParaSummaries} from '../../hooks/useParaSummaries';
import {useProgressRecorder} from '../../hooks/useProgressRecorder';
import {
  findCurrentPara,
  listFinishedParas,
  splitReading,
} from '../../model/quran/cycleProgress';
import {parseReadingForm} from '../../model/quran/quranForms';
import {
  inferDailyGoal,
  suggestPageCount,
  sumPages,
} from '../../model/quran/readingProgress';
import {selectCurrentCycle} from '../../store/quran/quranSelectors';
import BottomSheet from '../Layout/BottomSheet';
import FormActions from '../Layout/FormActions';
import SwitchRow from '../SwitchRow';
import CompletedCycleNotice from './CompletedCycleNotice';
import ReadingFormFields from './ReadingFormFields';
import {useDailyProgressText} from './useDailyProgressText';

interface NewReadingFormProps {
  /** By default the para to read next. */
  para?: number;
}

const NewReadingForm: React.FC<NewReadingFormProps> = ({para}) => {
  const {t, today, formatDigits, formatList} = useLocalization();
  const paras = useParaSummaries();
  const recordAndClose = useProgressRecorder(paras);
  const progressText = useDailyProgressText();
  const cycle = useAppSelector(selectCurrentCycle);
  const isCycleComplete = Boolean(cycle?.completedAt);
  const initialPara =
    para ??
    (isCycleComplete ? 1 : findCurrentPara(paras, cycle?.bookmarkPara ?? 1));
  const suggestedPages = useAppSelector(({quran: {goal, recentReadings}}) => {
    const dailyGoal = goal ?? inferDailyGoal(recentReadings, today);
    return (
      dailyGoal &&
      suggestPageCount(recentReadings, dailyGoal, paras, initialPara, today)
    );
  });
  const form = useForm(
    {date: today, para: initialPara, pages: formatDigits(suggestedPages ?? '')},
    values => parseReadingForm(values, today),
  );
  const [carriesExcess, setCarriesExcess] = useState(true);
  const [marksDone, setMarksDone] = useState(false);

  const reading = parseReadingForm(form.values, today).record;
  const splitReadings = reading ? splitReading(reading, paras) : [];
  const excessReadings = splitReadings.slice(1);
  const readings = reading && !carriesExcess ? [reading] : splitReadings;
  const finishedParas = listFinishedParas(readings, paras);

  return (
    <BottomSheet
      title={t('quran.logReading')}
      subtitle={t('common.labeledValue', {
        label: t('dates.today'),
        value: progressText,
      })}
      isDirty={form.isDirty}
      actions={
        <FormActions
          onSave={() =>
            form.submit(() =>
              recordAndClose(readings, marksDone ? finishedParas : []),
            )
          }
        />
      }>
      {isCycleComplete && <CompletedCycleNotice />}
      <ReadingFormFields form={form} paras={paras}>
        {finishedParas.length > 0 && (
          <View>
            {excessReadings.length > 0 && (
              <SwitchRow
                icon="quran"
                title={t('quran.reading.carry', {para: excessReadings[0].para})}
                subtitle={t('quran.reading.excess', {
                  count: sumPages(excessReadings),
                })}
                isOn={carriesExcess}
                onChange={setCarriesExcess}
              />
            )}
            <SwitchRow
              icon="check"
              title={t('quran.reading.markDone', {
                count: finishedParas.length,
                paras: formatList(finishedParas.map(formatDigits)),
              })}
              isOn={marksDone}
              onChange={setMarksDone}
            />
          </View>
        )}
      </ReadingFormFields>
    </BottomSheet>
  );
};

export default NewReadingForm;
