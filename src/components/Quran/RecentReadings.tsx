import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import type {ReadingLog} from '../../model/quran/quranRecords';
import type {Repository} from '../../services/db/Repository';
import ActionButton from '../ActionButton';
import Card from '../Card';
import RowGroup from '../RowGroup';
import SectionHeading from '../SectionHeading';
import NoReadingsState from './NoReadingsState';
import ReadingRow from './ReadingRow';

const RECENT_READING_COUNT = 3;

function readRecentReadings(repository: Repository): ReadingLog[] {
  return repository.readLatestReadingLogs(RECENT_READING_COUNT);
}

const RecentReadings: React.FC = () => {
  const {t, formatRelativeDate} = useLocalization();
  const navigation = useNavigation();
  const readings = useRepositoryQuery('quran', readRecentReadings);

  if (readings.length === 0) {
    return (
      <Card>
        <NoReadingsState isCompact />
      </Card>
    );
  }
  return (
    <>
      <SectionHeading title={t('quran.history.title')}>
        <ActionButton
          label={t('quran.history.seeAll')}
          variant="text"
          isCompact
          onPress={() => navigation.navigate('ReadingHistory', {})}
        />
      </SectionHeading>
      <RowGroup>
        {readings.map(reading => (
          <ReadingRow
            key={reading.id}
            reading={reading}
            subtitle={formatRelativeDate(reading.date, 'long')}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default RecentReadings;
