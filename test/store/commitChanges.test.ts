import {saveJournalEntry} from '../../src/store/journal/journalThunks';
import {savePrayerLog} from '../../src/store/prayer/prayerThunks';
import {reopenPara} from '../../src/store/quran/cycleThunks';
import {deleteReading} from '../../src/store/quran/readingThunks';
import {createTestStore} from '../support/createTestServices';
import {
  buildJournalEntry,
  buildQuranCycle,
  buildReadingLog,
} from '../support/recordBuilders';

it.each([
  ['saving an entry', saveJournalEntry(buildJournalEntry())],
  ['editing an old prayer', savePrayerLog('2020-01-01', 'fajr', 'qada')],
  ['reopening a para', reopenPara(1)],
  ['deleting a reading', deleteReading(buildReadingLog())],
])(
  'reports a failed read while %s as a failed write',
  async (_action, write) => {
    const {store, driver} = await createTestStore({
      records: {quranCycles: [buildQuranCycle()]},
    });
    driver.failsReads = true;

    expect(store.dispatch(write)).toBe(false);
    expect(store.getState().feedback.hasWriteError).toBe(true);
  },
);
