import union from 'lodash-es/union';
import type {LocalDate} from '../../utils/localDate';
import type {RecordChange} from '../recordChange';
import {moveBookmark} from './bookmark';
import {findIncompletePara} from './cycleProgress';
import type {ParaProgress, ParaState, QuranCycle} from './quranRecords';

/** A para that is not started has no row. */
export function buildParaChange(
  paraProgress: ParaProgress[],
  cycleId: string,
  para: number,
  state: ParaState,
): RecordChange {
  return {
    collection: 'paraProgress',
    previous: paraProgress.find(progress => progress.para === para) ?? null,
    next: state === 'not_started' ? null : {cycleId, para, state},
  };
}

/**
 * Returns `cycle` after `doneParas` are marked done: completed if they were the last,
 * otherwise with a bookmark in one of them moved to the next incomplete para.
 */
export function advanceCycle(
  cycle: QuranCycle,
  paraProgress: ParaProgress[],
  doneParas: number[],
  today: LocalDate,
): QuranCycle {
  if (doneParas.length === 0) {
    return cycle;
  }
  const completeParas = union(
    doneParas,
    paraProgress
      .filter(progress => progress.state === 'complete')
      .map(progress => progress.para),
  );
  const nextPara = findIncompletePara(completeParas, cycle.bookmarkPara);
  if (nextPara === null) {
    return {...cycle, completedAt: cycle.completedAt ?? today};
  }
  return doneParas.includes(cycle.bookmarkPara)
    ? {...cycle, ...moveBookmark(cycle, nextPara)}
    : cycle;
}
