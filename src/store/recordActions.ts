import {createAction} from '@reduxjs/toolkit';
import type {RecordChange} from '../model/recordChange';
import type {Snapshot} from './snapshot';

/** The store's records were read from the database. */
export const snapshotLoaded = createAction<Snapshot>('records/snapshotLoaded');

/** The changes were written to the database. */
export const changesCommitted = createAction<RecordChange[]>(
  'records/changesCommitted',
);
