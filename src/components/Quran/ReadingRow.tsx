import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import type {ReadingLog} from '../../model/quran/quranRecords';
import NavigationRow from '../NavigationRow';

interface ReadingRowProps {
  reading: ReadingLog;
  subtitle?: string;
}

const ReadingRow: React.FC<ReadingRowProps> = ({reading, subtitle}) => {
  const {t} = useLocalization();
  const navigation = useNavigation();
  return (
    <NavigationRow
      icon="quran"
      badgeTone="info"
      title={t('quran.paraNumber', {para: reading.para})}
      subtitle={subtitle}
      value={t('quran.pageCount', {count: reading.pages})}
      onPress={() => navigation.navigate('ReadingSheet', {reading})}
    />
  );
};

export default ReadingRow;
