import {useEffect} from 'react';
import {UNDO_TIMEOUT_MS, undoEnded} from '../store/feedbackSlice';
import {useAppDispatch, useAppSelector} from './useAppStore';

/** Ends each undo offer after `UNDO_TIMEOUT_MS`, whichever screen is open. */
export function useUndoTimeout(): void {
  const dispatch = useAppDispatch();
  const undoOffer = useAppSelector(state => state.feedback.undoOffer);

  useEffect(() => {
    if (!undoOffer) {
      return;
    }
    const timer = setTimeout(() => dispatch(undoEnded()), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, undoOffer]);
}
