import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {TranslationKey} from '../i18n/translationKey';
import {listSubjects, type RecordChange} from '../model/recordChange';
import {changesCommitted} from './recordActions';

export const UNDO_TIMEOUT_MS = 5_000;

export interface UndoOffer {
  message: TranslationKey;
  /** The committed changes, which hold the previous rows. */
  changes: RecordChange[];
}

interface FeedbackState {
  hasWriteError: boolean;
  undoOffer: UndoOffer | null;
}

const initialState: FeedbackState = {hasWriteError: false, undoOffer: null};

export const feedbackSlice = createSlice({
  name: 'feedback',
  initialState,
  reducers: {
    writeFailed: state => {
      state.hasWriteError = true;
    },
    writeErrorDismissed: state => {
      state.hasWriteError = false;
    },
    undoOffered: (state, {payload}: PayloadAction<UndoOffer>) => {
      state.undoOffer = payload;
    },
    undoEnded: state => {
      state.undoOffer = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(changesCommitted, (state, {payload}) => {
      state.hasWriteError = false;
      const offeredSubjects = listSubjects(state.undoOffer?.changes ?? []);
      if (
        listSubjects(payload).some(subject => offeredSubjects.includes(subject))
      ) {
        state.undoOffer = null;
      }
    });
  },
});

export const {writeFailed, writeErrorDismissed, undoOffered, undoEnded} =
  feedbackSlice.actions;
