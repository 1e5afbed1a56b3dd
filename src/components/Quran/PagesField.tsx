import React from 'react';
import {View} from 'react-native';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useAppSelector} from '../../hooks/useAppStore';
import type {TranslationKey} from '../../i18n/translationKey';
import type {ParaSummary} from '../../model/quran/cycleProgress';
import {selectQuranGoal} from '../../store/quran/quranSelectors';
import {parseNumberInput} from '../../utils/numberParser';

import LabeledField from '../LabeledField';
import LabeledInput from '../LabeledInput';
import {layoutStyles} from '../layoutStyles';
import SegmentedControl from '../SegmentedControl';

const PARA_FRACTIONS = [
  {id: 'quarter', fraction: 0.25},
  {id: 'half', fraction: 0.5},
  {id: 'threeQuarters', fraction: 0.75},
] as const;

interface PagesFieldProps {
  para: Pick<ParaSummary, 'pageCount' | 'remainingPages'>;
  text: string;
  onChange(text: string): void;
  error: TranslationKey | undefined;
}

/** The pages input with its quick picks, which come first while the goal is in paras. */
const PagesField: React.FC<PagesFieldProps> = ({
  para: {pageCount, remainingPages},
  text,
  onChange,
  error,
}) => {
  const {t, formatDigits} = useLocalization();
  const isGoalInParas = useAppSelector(
    state => selectQuranGoal(state)?.unit === 'paras',
  );
  const isPartlyRead = remainingPages > 0 && remainingPages < pageCount;

  const quickPicks = (
    <LabeledField label={t('quran.reading.portion')}>
      <SegmentedControl
        accessibilityLabel={t('quran.reading.portion')}
        options={[
          ...PARA_FRACTIONS.map(({id, fraction}) => ({
            value: pageCount * fraction,
            label: t(`quran.reading.${id}`),
          })),
          isPartlyRead
            ? {value: remainingPages, label: t('quran.reading.rest')}
            : {value: pageCount, label: t('quran.reading.whole')},
        ]}
        value={parseNumberInput(text).value}
        onChange={pages => onChange(formatDigits(pages))}
      />
    </LabeledField>
  );

  return (
    <View style={layoutStyles.wideStack}>
      {isGoalInParas && quickPicks}
      <LabeledInput
        label={t('quran.reading.pages')}
        hint={t('quran.mushafHint')}
        inputMode="decimal"
        value={text}
        onChangeText={onChange}
        error={error}
      />
      {!isGoalInParas && quickPicks}
    </View>
  );
};

export default PagesField;
