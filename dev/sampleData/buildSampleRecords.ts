import {createI18n} from '../../src/i18n/createI18n';
import {
  CHARITY_TYPES,
  type CharityRecord,
  getObligation,
} from '../../src/model/charity/charityRecord';
import type {Goal} from '../../src/model/goals/goal';
import type {JournalEntry} from '../../src/model/journal/journalEntry';
import type {RecordSet} from '../../src/model/recordChange';
import {createDefaultSettings} from '../../src/model/settings/settings';
import type {Language} from '../../src/utils/language';
import {
  getTrailingRange,
  listDates,
  type LocalDate,
  shiftDate,
} from '../../src/utils/localDate';
import {createRandom, type Random} from './createRandom';
import {buildSampleFastLogs} from './sampleFasts';
import {buildSamplePrayerLogs, isSampleDayExcused} from './samplePrayers';
import {buildSampleQuranRecords} from './sampleQuran';
import {SAMPLE_TEXTS} from './sampleTexts';

const CHARITY_RECORDS_PER_DAY = 200 / 365;

export interface SampleOptions {
  today: LocalDate;
  /** The length of the history, at least 12. */
  dayCount: number;
  language?: Language;
  hasDailyTaraweeh?: boolean;
  seed?: number;
}

function buildJournalEntries(
  dates: LocalDate[],
  language: Language,
): JournalEntry[] {
  const {entries} = SAMPLE_TEXTS[language];
  return dates.map((date, index) => ({
    ...entries[(dates.length - 1 - index) % entries.length],
    id: `entry-${date}`,
    date,
    createdAt: `${date}T18:00:00.000Z`,
    updatedAt: `${date}T18:00:00.000Z`,
  }));
}

function buildCharityRecords(
  dates: LocalDate[],
  language: Language,
  random: Random,
): CharityRecord[] {
  return dates
    .filter(() => random.nextFraction() < CHARITY_RECORDS_PER_DAY)
    .map(date => {
      const type = random.pickItem([
        ...CHARITY_TYPES,
        'sadqa',
        'sadqa',
      ] as const);
      const isInDollars = random.nextFraction() < 0.15;
      return {
        id: `charity-${date}`,
        type,
        obligation: getObligation(type),
        amount: random.pickItem(
          isInDollars ? ['19.99', '100.00'] : ['500.00', '4000.00', '7500.00'],
        ),
        currency: isInDollars ? 'USD' : 'PKR',
        date,
        note: random.pickItem(SAMPLE_TEXTS[language].charityNotes),
      };
    });
}

function buildGoals(today: LocalDate, language: Language): Goal[] {
  const {mulk, iftar, fajr} = createI18n(language).t('goals.suggestions', {
    returnObjects: true,
  });
  const active = {status: 'active', completedAt: null, dueDate: null} as const;
  return [
    {
      ...active,
      ...mulk,
      id: 'goal-1',
      category: 'memorisation',
      target: 30,
      progress: 18,
      dueDate: shiftDate(today, 17),
    },
    {
      ...active,
      ...iftar,
      id: 'goal-2',
      category: 'charity',
      target: 10,
      progress: 8,
    },
    {
      ...active,
      ...fajr,
      id: 'goal-3',
      category: 'prayer',
      target: 40,
      progress: 40,
      status: 'completed',
      completedAt: `${shiftDate(today, -9)}T06:00:00.000Z`,
    },
  ];
}

/** Returns a valid, reproducible history that ends on `today`. */
export function buildSampleRecords({
  today,
  dayCount,
  language = 'en',
  hasDailyTaraweeh = false,
  seed = 1448,
}: SampleOptions): RecordSet {
  const random = createRandom(seed);
  const dates = listDates(getTrailingRange(today, dayCount));
  const location = {
    locationEnabled: true,
    city: 'Lahore',
    country: 'Pakistan',
    countryCode: 'PK',
  };

  return {
    settings: [
      {...createDefaultSettings(language, 'UTC'), ...location, onboarded: true},
    ],
    lastExport: [],
    prayerLogs: buildSamplePrayerLogs(dates, today, hasDailyTaraweeh, random),
    excusedDays: dates
      .filter(date => isSampleDayExcused(date, today))
      .map(date => ({date})),
    fastLogs: buildSampleFastLogs(dates, today),
    ...buildSampleQuranRecords(dates, today),
    journalEntries: buildJournalEntries(dates, language),
    journalDraft: [],
    goals: buildGoals(today, language),
    charityRecords: buildCharityRecords(dates, language, random),
  };
}
