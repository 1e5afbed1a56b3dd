import {getObligation} from '../../src/model/charity/charityRecord';
import {FARD_PRAYERS} from '../../src/model/prayer/prayerLog';
import {createRecordId} from '../../src/model/recordId';
import {createDefaultSettings} from '../../src/model/settings/settings';
import {listDates} from '../../src/utils/localDate';

/** Sunday, 2 Sha'ban 1448: today in every test that names no other date. */
export const DEFAULT_DATE = '2027-01-10';

const DEFAULT_TIMESTAMP = `${DEFAULT_DATE}T12:00:00.000Z`;

export function buildSettings(fields = {}) {
  return {...createDefaultSettings('en', 'UTC'), onboarded: true, ...fields};
}

export function buildPrayerLog(fields = {}) {
  return {
    id: createRecordId(),
    date: DEFAULT_DATE,
    prayer: 'fajr',
    status: 'on_time',
    updatedAt: DEFAULT_TIMESTAMP,
    ...fields,
  };
}

/** All five fard prayers on time, on each date from `start` to `end`. */
export function buildCompleteDays(start, end = start) {
  return listDates({start, end}).flatMap(date =>
    FARD_PRAYERS.map(prayer => buildPrayerLog({date, prayer})),
  );
}

export function buildExcusedDays(start, end = start) {
  return listDates({start, end}).map(date => ({date}));
}

export function buildFastLog(fields = {}) {
  return {
    id: createRecordId(),
    date: DEFAULT_DATE,
    kind: 'voluntary',
    status: 'fasted',
    suhoorTime: null,
    iftarTime: null,
    note: null,
    ...fields,
  };
}

export function buildQuranCycle(fields = {}) {
  return {
    id: 'cycle-1',
    startedAt: DEFAULT_DATE,
    completedAt: null,
    bookmarkPara: 1,
    bookmarkSurah: null,
    bookmarkAyah: null,
    targetDate: null,
    ...fields,
  };
}

/** Paras 1 to `lastPara`, complete. */
export function buildCompleteParas(lastPara, cycleId = 'cycle-1') {
  return Array.from({length: lastPara}, (_, index) => ({
    cycleId,
    para: index + 1,
    state: 'complete',
  }));
}

export function buildReadingLog(fields = {}) {
  return {
    id: createRecordId(),
    cycleId: 'cycle-1',
    date: DEFAULT_DATE,
    para: 1,
    pages: 10,
    ...fields,
  };
}

export function buildJournalEntry(fields = {}) {
  return {
    id: createRecordId(),
    date: DEFAULT_DATE,
    title: null,
    body: 'A quiet morning',
    category: 'reflection',
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...fields,
  };
}

export function buildGoal(fields = {}) {
  return {
    id: createRecordId(),
    title: 'Feed ten people',
    category: 'charity',
    target: 10,
    unit: 'people',
    progress: 0,
    dueDate: null,
    status: 'active',
    completedAt: null,
    ...fields,
  };
}

export function buildCharityRecord({type = 'sadqa', ...fields} = {}) {
  return {
    id: createRecordId(),
    type,
    obligation: getObligation(type),
    amount: '20.00',
    currency: 'USD',
    date: DEFAULT_DATE,
    note: null,
    ...fields,
  };
}

/** One fast with `fields` on each date from `start` to `end`. */
export function buildFastLogs(start, end, fields = {}) {
  return listDates({start, end}).map(date => buildFastLog({date, ...fields}));
}
