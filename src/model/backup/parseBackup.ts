import {z} from 'zod/v3';
import {mapIssueToMessage, type ValidationMessage} from '../recordValidation';
import {type Backup, BACKUP_SCHEMA_VERSION, backupSchema} from './backupFormat';

export type BackupSection = Exclude<keyof Backup, 'schemaVersion'>;

export interface InvalidRecord {
  cause: 'invalidRecord';
  section: BackupSection;
  /** Undefined when the section is not a list, or is itself invalid. */
  index?: number;
  field?: string;
  message: ValidationMessage;
}

export type BackupRejection =
  | {
      cause:
        | 'empty'
        | 'malformed'
        | 'notBackup'
        | 'newerVersion'
        | 'tooLarge'
        | 'unreadable';
    }
  | InvalidRecord;

export type BackupParseResult =
  | {backup: Backup; rejection?: undefined}
  | {backup?: undefined; rejection: BackupRejection};

/** The fields, or combinations of fields, that no two records of a section share. */
const UNIQUE_KEYS = [
  ['prayerLogs', ['date', 'prayer']],
  ['prayerLogs', ['id']],
  ['excusedDays', ['date']],
  ['fastLogs', ['date']],
  ['fastLogs', ['id']],
  ['quranCycles', ['id']],
  ['paraProgress', ['cycleId', 'para']],
  ['readingLogs', ['id']],
  ['journalEntries', ['id']],
  ['goals', ['id']],
  ['charityRecords', ['id']],
] as const;

const versionSchema = z.object({schemaVersion: z.number().int().positive()});

function findDuplicate(backup: Backup): InvalidRecord | undefined {
  for (const [section, fields] of UNIQUE_KEYS) {
    const seenKeys = new Set<string>();
    const records: Record<string, unknown>[] = backup[section];
    for (const [index, record] of records.entries()) {
      const key = fields.map(field => record[field]).join();
      if (seenKeys.has(key)) {
        return {
          cause: 'invalidRecord',
          section,
          index,
          field: fields.join(', '),
          message: 'inputErrors.duplicate',
        };
      }
      seenKeys.add(key);
    }
  }
}

function findUnknownCycle(backup: Backup): InvalidRecord | undefined {
  const cycleIds = new Set(backup.quranCycles.map(cycle => cycle.id));
  for (const section of ['paraProgress', 'readingLogs'] as const) {
    const index = backup[section].findIndex(
      record => !cycleIds.has(record.cycleId),
    );
    if (index !== -1) {
      return {
        cause: 'invalidRecord',
        section,
        index,
        field: 'cycleId',
        message: 'inputErrors.unknownCycle',
      };
    }
  }
}

function describeIssue({
  path: [section, ...location],
  message,
}: z.ZodIssue): InvalidRecord {
  return {
    cause: 'invalidRecord',
    section: section as BackupSection,
    index: location.find(segment => typeof segment === 'number'),
    field: location.find(segment => typeof segment === 'string'),
    message: message as ValidationMessage,
  };
}

function validateBackup(document: unknown): BackupParseResult {
  const schemaVersion = versionSchema.safeParse(document).data?.schemaVersion;
  // Another app's file can have a schemaVersion, but none of this format's lists.
  if (
    schemaVersion === undefined ||
    !UNIQUE_KEYS.some(([section]) => Object.hasOwn(document as object, section))
  ) {
    return {rejection: {cause: 'notBackup'}};
  }
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    return {rejection: {cause: 'newerVersion'}};
  }
  const result = backupSchema.safeParse(document, {
    errorMap: mapIssueToMessage,
  });
  if (!result.success) {
    return {rejection: describeIssue(result.error.issues[0])};
  }
  const rejection = findDuplicate(result.data) ?? findUnknownCycle(result.data);
  return rejection ? {rejection} : {backup: result.data};
}

/** Validates a whole backup file in memory. */
export function parseBackup(content: string): BackupParseResult {
  // trim() also removes a byte order mark.
  const text = content.trim();
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch {
    return {rejection: {cause: text === '' ? 'empty' : 'malformed'}};
  }
  return validateBackup(document);
}
