import {v7 as createUuidV7} from 'uuid';

/** Version 7 ids sort by creation time, which orders the records of one date. */
export function createRecordId(): string {
  return createUuidV7();
}
