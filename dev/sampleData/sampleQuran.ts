import chunk from 'lodash-es/chunk';
import {getPara, PARA_COUNT} from '../../src/model/quran/quranTables';
import type {RecordSet} from '../../src/model/recordChange';
import type {LocalDate} from '../../src/utils/localDate';

const CURRENT_PARA = 12;
const PAGES_READ_TODAY = 12;

type QuranRecords = Pick<
  RecordSet,
  'quranCycles' | 'paraProgress' | 'readingLogs' | 'quranGoal'
>;

/** One para a day, in cycles arranged so that today is part way through para 12. */
export function buildSampleQuranRecords(
  dates: LocalDate[],
  today: LocalDate,
): QuranRecords {
  const earlierDates = dates.slice(0, -CURRENT_PARA);
  const cycles = [
    ...chunk(earlierDates, PARA_COUNT),
    dates.slice(-CURRENT_PARA),
  ].map(cycleDates => ({
    id: `cycle-${cycleDates[0]}`,
    cycleDates,
  }));
  const readingLogs = cycles.flatMap(({id, cycleDates}) =>
    cycleDates.map((date, index) => ({
      id: `reading-${date}`,
      cycleId: id,
      date,
      para: index + 1,
      pages: date === today ? PAGES_READ_TODAY : getPara(index + 1).pageCount,
    })),
  );

  return {
    quranCycles: cycles.map(({id, cycleDates}) => ({
      id,
      startedAt: cycleDates[0],
      completedAt: cycleDates.at(PARA_COUNT - 1) ?? null,
      bookmarkPara: CURRENT_PARA,
      bookmarkSurah: 11,
      bookmarkAyah: 84,
      targetDate: null,
    })),
    paraProgress: readingLogs.map(({cycleId, para, date}) => ({
      cycleId,
      para,
      state: date === today ? 'in_progress' : 'complete',
    })),
    readingLogs,
    quranGoal: [{unit: 'pages', dailyTarget: 20}],
  };
}
