import React from 'react';
import EditReadingForm from '../../components/Quran/EditReadingForm';
import NewReadingForm from '../../components/Quran/NewReadingForm';
import type {RootScreenProps} from '../../types/routes';

const ReadingSheet: React.FC<RootScreenProps<'ReadingSheet'>> = ({route}) => {
  const {reading, para} = route.params;
  return reading ? (
    <EditReadingForm reading={reading} />
  ) : (
    <NewReadingForm para={para} />
  );
};

export default ReadingSheet;
