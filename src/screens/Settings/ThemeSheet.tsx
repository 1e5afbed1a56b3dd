import React from 'react';
import BottomSheet from '../../components/Layout/BottomSheet';
import ThemeOptions from '../../components/Settings/ThemeOptions';
import {useLocalization} from '../../contexts/LocalizationContext';

const ThemeSheet: React.FC = () => {
  const {t} = useLocalization();
  return (
    <BottomSheet title={t('settings.theme')}>
      <ThemeOptions />
    </BottomSheet>
  );
};

export default ThemeSheet;
