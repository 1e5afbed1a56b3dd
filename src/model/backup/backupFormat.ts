import omit from 'lodash-es/omit';
import {z} from 'zod/v3';
import {charityRecordSchema} from '../charity/charityRecord';
import {fastLogSchema} from '../fasting/fastLog';
import {allowAbsent, timestampSchema} from '../fieldSchemas';
import {goalSchema} from '../goals/goal';
import {journalEntrySchema} from '../journal/journalEntry';
import {excusedDaySchema} from '../prayer/excusedDay';
import {prayerLogSchema} from '../prayer/prayerLog';
import {
  paraProgressSchema,
  quranCycleSchema,
  quranGoalSchema,
  readingLogSchema,
} from '../quran/quranRecords';
import type {RecordSet} from '../recordChange';
import {type Settings, settingsSchema} from '../settings/settings';

export const BACKUP_SCHEMA_VERSION = 1;

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

export const backupSchema = z.object({
  schemaVersion: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: allowAbsent(timestampSchema),
  settings: settingsSchema,
  prayerLogs: z.array(prayerLogSchema),
  excusedDays: allowAbsent(z.array(excusedDaySchema)).transform(
    days => days ?? [],
  ),
  fastLogs: z.array(fastLogSchema),
  quranCycles: z.array(quranCycleSchema),
  paraProgress: z.array(paraProgressSchema),
  readingLogs: z.array(readingLogSchema),
  quranGoal: allowAbsent(quranGoalSchema),
  journalEntries: z.array(journalEntrySchema),
  goals: z.array(goalSchema),
  charityRecords: z.array(charityRecordSchema),
});

export type Backup = z.infer<typeof backupSchema>;

/** Leaves out the draft and the last export date, which belong to the device. */
export function createBackup(
  records: RecordSet,
  settings: Settings,
  exportedAt: string,
): Backup {
  return {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    ...omit(records, 'journalDraft', 'lastExport'),
    settings,
    quranGoal: records.quranGoal.at(0) ?? null,
  };
}

/** Returns what the database holds after `backup` is imported with `deviceRecords`. */
export function convertToRecordSet(
  backup: Backup,
  deviceRecords: Pick<RecordSet, 'settings' | 'lastExport'>,
): RecordSet {
  return {
    ...backup,
    ...deviceRecords,
    quranGoal: backup.quranGoal ? [backup.quranGoal] : [],
    journalDraft: [],
  };
}
