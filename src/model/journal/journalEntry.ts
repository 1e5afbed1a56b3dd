import isEqual from 'lodash-es/isEqual';
import {z} from 'zod/v3';
import type {LocalDate} from '../../utils/localDate';
import {
  allowAbsent,
  bodySchema,
  checkFormDate,
  dateSchema,
  idSchema,
  requireText,
  timestampSchema,
  titleSchema,
  trimToNull,
} from '../fieldSchemas';
import {createRecordId} from '../recordId';
import {validateFormRecord, type ValidationResult} from '../recordValidation';

export const JOURNAL_CATEGORIES = ['reflection', 'gratitude', 'dua'] as const;

export type JournalCategory = (typeof JOURNAL_CATEGORIES)[number];

export const journalEntrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  title: allowAbsent(titleSchema),
  body: requireText(bodySchema),
  category: z.enum(JOURNAL_CATEGORIES),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** The editor's unsaved text. `entryId` is null for a new entry. */
export interface JournalDraft {
  entryId: string | null;
  date: LocalDate;
  title: string;
  body: string;
  category: JournalCategory;
}

export function createDraft(
  entry: JournalEntry | null,
  today: LocalDate,
): JournalDraft {
  return {
    entryId: entry?.id ?? null,
    date: entry?.date ?? today,
    title: entry?.title ?? '',
    body: entry?.body ?? '',
    category: entry?.category ?? 'reflection',
  };
}

/** Whether `draft` holds anything that closing the editor would lose. */
export function hasDraftChanges(
  draft: JournalDraft,
  entry: JournalEntry | null,
): boolean {
  return entry
    ? !isEqual(draft, createDraft(entry, entry.date))
    : `${draft.title}${draft.body}`.trim() !== '';
}

export function parseJournalDraft(
  draft: JournalDraft,
  entry: JournalEntry | null,
  today: LocalDate,
  timestamp: string,
): ValidationResult<JournalEntry> {
  const candidate = {
    ...draft,
    id: entry?.id ?? createRecordId(),
    title: trimToNull(draft.title),
    createdAt: entry?.createdAt ?? timestamp,
    updatedAt: timestamp,
  };
  return validateFormRecord(journalEntrySchema, candidate, {
    date: checkFormDate(draft.date, today, entry?.date),
  });
}
