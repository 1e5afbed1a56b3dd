import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import AppText from '../AppText';
import Card from '../Card';
import PrivacyNote from '../PrivacyNote';
import LocationRow from '../Settings/LocationRow';

const LocationStep: React.FC = () => {
  const {t} = useLocalization();
  return (
    <>
      <AppText color="textMuted">
        {t('firstLaunch.locationExplanation')}
      </AppText>
      <Card hasRows>
        <LocationRow />
      </Card>
      <PrivacyNote />
    </>
  );
};

export default LocationStep;
