import React from 'react';
import BottomSheet from '../../components/Layout/BottomSheet';
import LanguageOptions from '../../components/Settings/LanguageOptions';
import {useLocalization} from '../../contexts/LocalizationContext';

const LanguageSheet: React.FC = () => {
  const {t} = useLocalization();
  return (
    <BottomSheet title={t('settings.language')}>
      <LanguageOptions />
    </BottomSheet>
  );
};

export default LanguageSheet;
