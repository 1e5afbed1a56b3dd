import {useEffect, useEffectEvent, useRef} from 'react';
import type {JournalDraft, JournalEntry} from '../model/journal/journalEntry';
import {saveDraft} from '../store/journal/journalThunks';
import {useAppStateListener} from './useAppStateListener';
import {useAppDispatch} from './useAppStore';

const AUTOSAVE_DELAY_MS = 500;

interface DraftAutosave {
  /** Stores the draft at once and returns whether that succeeded. */
  flushDraft(): boolean;
  /** Ends autosaving, once the draft has been saved as an entry or dropped. */
  stopAutosave(): void;
}

/** Stores `draft` after each pause in typing, when the app leaves the foreground and on unmount. */
export function useDraftAutosave(
  draft: JournalDraft,
  entry: JournalEntry | null,
): DraftAutosave {
  const dispatch = useAppDispatch();
  const isStopped = useRef(false);
  const flushDraft = (): boolean =>
    isStopped.current || dispatch(saveDraft(draft, entry));
  const flushLatestDraft = useEffectEvent(flushDraft);

  useEffect(() => {
    const timer = setTimeout(() => flushLatestDraft(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  // The recovery screen unmounts the editor without a back action.
  useEffect(
    () => () => {
      flushLatestDraft();
    },
    [],
  );

  useAppStateListener(status => {
    if (status !== 'active') {
      flushDraft();
    }
  });

  return {
    flushDraft,
    stopAutosave: () => {
      isStopped.current = true;
    },
  };
}
