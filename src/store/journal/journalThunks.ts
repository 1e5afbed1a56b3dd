import isEqual from 'lodash-es/isEqual';
import {
  hasDraftChanges,
  type JournalDraft,
  type JournalEntry,
} from '../../model/journal/journalEntry';
import type {RecordChange} from '../../model/recordChange';
import type {Repository} from '../../services/db/Repository';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

export function readDraft(repository: Repository): JournalDraft | null {
  return repository.readCollection('journalDraft').at(0) ?? null;
}

/** Returns the deletion of the draft if it belongs to `entryId`, which is null for a new entry. */
function buildDraftDeletion(
  repository: Repository,
  entryId: string | null,
): RecordChange[] {
  const previous = readDraft(repository);
  return previous?.entryId === entryId
    ? [{collection: 'journalDraft', previous, next: null}]
    : [];
}

export function saveJournalEntry(next: JournalEntry): AppThunk<boolean> {
  return commitChanges(({repository}) => {
    const previous = repository.readJournalEntry(next.id);
    return [
      {collection: 'journalEntries', previous, next},
      ...buildDraftDeletion(repository, previous?.id ?? null),
    ];
  });
}

export function deleteJournalEntry(previous: JournalEntry): AppThunk<boolean> {
  return commitChanges(
    ({repository}) => [
      {collection: 'journalEntries', previous, next: null},
      ...buildDraftDeletion(repository, previous.id),
    ],
    'journal.deleted',
  );
}

/** Stores `next`, or drops the draft of `entry` when `next` no longer differs from it. */
export function saveDraft(
  next: JournalDraft,
  entry: JournalEntry | null,
): AppThunk<boolean> {
  return commitChanges(({repository}) => {
    if (!hasDraftChanges(next, entry)) {
      return buildDraftDeletion(repository, next.entryId);
    }
    const previous = readDraft(repository);
    return isEqual(previous, next)
      ? []
      : [{collection: 'journalDraft', previous, next}];
  });
}

export function discardDraft(): AppThunk<boolean> {
  return commitChanges(
    ({repository}) => [
      {collection: 'journalDraft', previous: readDraft(repository), next: null},
    ],
    'journal.draft.discarded',
  );
}
