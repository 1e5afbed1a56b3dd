import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {getParaName, PARA_COUNT} from '../../model/quran/quranTables';
import PreferenceRow from '../PreferenceRow';
import Stepper from '../Stepper';

interface ParaStepperProps {
  para: number;
  onChange(para: number): void;
}

const ParaStepper: React.FC<ParaStepperProps> = ({para, onChange}) => {
  const {t, language} = useLocalization();
  return (
    <PreferenceRow
      title={t('quran.paraLabel')}
      subtitle={getParaName(para, language)}>
      <Stepper
        accessibilityLabel={t('quran.paraLabel')}
        value={para}
        min={1}
        max={PARA_COUNT}
        onChange={onChange}
      />
    </PreferenceRow>
  );
};

export default ParaStepper;
