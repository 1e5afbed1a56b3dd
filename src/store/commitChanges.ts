import type {TranslationKey} from '../i18n/translationKey';
import {invertChanges, type RecordChange} from '../model/recordChange';
import type {RuntimeServices} from '../services/AppServices';
import {undoOffered, writeFailed} from './feedbackSlice';
import {changesCommitted} from './recordActions';
import type {AppThunk, RootState} from './storeTypes';

/** Describes a write that depends on stored records, so that a failed read counts as a failed write. */
export type ChangeBuilder = (
  services: RuntimeServices,
  state: RootState,
) => RecordChange[];

/**
 * Writes the changes atomically, then applies them to the store. Returns false and
 * reports the error if the write fails. `undoMessage` offers to undo the write.
 */
export function commitChanges(
  source: RecordChange[] | ChangeBuilder,
  undoMessage?: TranslationKey,
): AppThunk<boolean> {
  return (dispatch, getState, services) => {
    let changes: RecordChange[];
    try {
      changes = Array.isArray(source) ? source : source(services, getState());
      if (changes.length === 0) {
        return true;
      }
      services.repository.applyChanges(changes);
    } catch {
      dispatch(writeFailed());
      return false;
    }
    dispatch(changesCommitted(changes));
    if (undoMessage) {
      dispatch(undoOffered({message: undoMessage, changes}));
    }
    return true;
  };
}

/** Restores the rows of the current undo offer, which that write then ends. */
export function undoLastChange(): AppThunk<boolean> {
  return commitChanges((_services, {feedback}) =>
    invertChanges(feedback.undoOffer?.changes ?? []),
  );
}
