import type {TranslationKey} from '../i18n/translationKey';
import {invertChanges, type RecordChange} from '../model/recordChange';
import {undoOffered, writeFailed} from './feedbackSlice';
import {changesCommitted} from './recordActions';
import type {AppThunk} from './storeTypes';

/**
 * Writes `changes` atomically, then applies them to the store. Returns false and
 * reports the error if the write fails. `undoMessage` offers to undo the write.
 */
export function commitChanges(
  changes: RecordChange[],
  undoMessage?: TranslationKey,
): AppThunk<boolean> {
  return (dispatch, _getState, {repository}) => {
    if (changes.length === 0) {
      return true;
    }
    try {
      repository.applyChanges(changes);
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
  return (dispatch, getState) =>
    dispatch(
      commitChanges(
        invertChanges(getState().feedback.undoOffer?.changes ?? []),
      ),
    );
}
