import uniq from 'lodash-es/uniq';
import React, {useCallback} from 'react';
import {useLocalization} from '../../contexts/LocalizationContext';
import {useRepositoryQuery} from '../../hooks/useRepositoryQuery';
import {sumPages} from '../../model/quran/readingProgress';
import type {LocalDate} from '../../utils/localDate';
import PreferenceRow from '../PreferenceRow';

interface DayReadingRowProps {
  date: LocalDate;
}

const DayReadingRow: React.FC<DayReadingRowProps> = ({date}) => {
  const {t, formatList} = useLocalization();
  const readings = useRepositoryQuery(
    'quran',
    useCallback(
      repository => repository.readReadingLogs({start: date, end: date}),
      [date],
    ),
  );
  const paraNames = uniq(
    readings.map(({para}) => t('quran.paraNumber', {para})),
  );

  return (
    <PreferenceRow
      icon="quran"
      badgeTone="info"
      title={
        readings.length > 0
          ? t('quran.pageCount', {count: sumPages(readings)})
          : t('calendar.noReading')
      }
      subtitle={formatList(paraNames) || undefined}
    />
  );
};

export default DayReadingRow;
