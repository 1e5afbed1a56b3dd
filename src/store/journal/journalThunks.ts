import isEqual from 'lodash-es/isEqual';
import type {
  JournalDraft,
  JournalEntry,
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
  return (dispatch, _getState, {repository}) => {
    const previous = repository.readJournalEntry(next.id);
    return dispatch(
      commitChanges([
        {collection: 'journalEntries', previous, next},
        ...buildDraftDeletion(repository, previous?.id ?? null),
      ]),
    );
  };
}

export function deleteJournalEntry(previous: JournalEntry): AppThunk<boolean> {
  return (dispatch, _getState, {repository}) =>
    dispatch(
      commitChanges(
        [
          {collection: 'journalEntries', previous, next: null},
          ...buildDraftDeletion(repository, previous.id),
        ],
        'journal.deleted',
      ),
    );
}

/** A null `next` drops a draft that no longer differs from its entry. */
export function saveDraft(next: JournalDraft | null): AppThunk<boolean> {
  return (dispatch, _getState, {repository}) => {
    const previous = readDraft(repository);
    return (
      isEqual(previous, next) ||
      dispatch(commitChanges([{collection: 'journalDraft', previous, next}]))
    );
  };
}

export function discardDraft(): AppThunk<boolean> {
  return (dispatch, _getState, {repository}) =>
    dispatch(
      commitChanges(
        [
          {
            collection: 'journalDraft',
            previous: readDraft(repository),
            next: null,
          },
        ],
        'journal.draft.discarded',
      ),
    );
}
