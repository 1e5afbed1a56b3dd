import {getParaState} from '../../model/quran/cycleProgress';
import {buildParaChange} from '../../model/quran/quranChanges';
import type {ReadingFields, ReadingLog} from '../../model/quran/quranRecords';
import type {RecordChange} from '../../model/recordChange';
import type {Repository} from '../../services/db/Repository';
import {commitChanges} from '../commitChanges';
import type {AppThunk} from '../storeTypes';

/** A para that gains its first reading is in progress, and one that loses its last is not started. */
function buildReadingChanges(
  repository: Repository,
  previous: ReadingLog,
  next: ReadingLog | null,
): RecordChange[] {
  const changes: RecordChange[] = [{collection: 'readingLogs', previous, next}];
  if (next?.para === previous.para) {
    return changes;
  }
  const {cycleId} = previous;
  const paraProgress = repository.readParaProgress(cycleId);
  const wasOnlyReading = repository
    .readParaPageTotals(cycleId)
    .some(
      total => total.para === previous.para && total.pages === previous.pages,
    );

  if (
    wasOnlyReading &&
    getParaState(paraProgress, previous.para) === 'in_progress'
  ) {
    changes.push(
      buildParaChange(paraProgress, cycleId, previous.para, 'not_started'),
    );
  }
  if (next && getParaState(paraProgress, next.para) === 'not_started') {
    changes.push(
      buildParaChange(paraProgress, cycleId, next.para, 'in_progress'),
    );
  }
  return changes;
}

export function updateReading(
  reading: ReadingLog,
  fields: ReadingFields,
): AppThunk<boolean> {
  return commitChanges(({repository}) =>
    buildReadingChanges(repository, reading, {...reading, ...fields}),
  );
}

export function deleteReading(reading: ReadingLog): AppThunk<boolean> {
  return commitChanges(
    ({repository}) => buildReadingChanges(repository, reading, null),
    'quran.undo.readingDeleted',
  );
}
