import {sumDecimals} from '../../utils/hundredths';
import type {ParaProgress, ParaState, ReadingFields} from './quranRecords';
import {PARAS} from './quranTables';

export interface ParaPageTotal {
  para: number;
  pages: number;
}

export interface ParaSummary {
  para: number;
  state: ParaState;
  pageCount: number;
  pagesRead: number;
  remainingPages: number;
}

export function getParaState(
  paraProgress: ParaProgress[],
  para: number,
): ParaState {
  return (
    paraProgress.find(progress => progress.para === para)?.state ??
    'not_started'
  );
}

export function countCompleteParas(paras: {state: ParaState}[]): number {
  return paras.filter(({state}) => state === 'complete').length;
}

/** Returns one summary for each of the 30 paras. */
export function summarizeParas(
  paraProgress: ParaProgress[],
  pageTotals: ParaPageTotal[],
): ParaSummary[] {
  return PARAS.map(({para, pageCount}) => {
    const state = getParaState(paraProgress, para);
    const pagesRead = pageTotals.find(total => total.para === para)?.pages ?? 0;
    const remainingPages =
      state === 'complete'
        ? 0
        : Math.max(sumDecimals([pageCount, -pagesRead]), 0);
    return {para, state, pageCount, pagesRead, remainingPages};
  });
}

export const UNREAD_PARAS = summarizeParas([], []);

export function sumRemainingPages(paras: ParaSummary[]): number {
  return sumDecimals(paras.map(summary => summary.remainingPages));
}

/** Lists `paras` from `firstPara` to the end, then from the start. */
function rotateParas<Item>(paras: Item[], firstPara: number): Item[] {
  return [...paras.slice(firstPara - 1), ...paras.slice(0, firstPara - 1)];
}

/** Returns the para to read next: the first with pages left, from the bookmark on. */
export function findCurrentPara(
  paras: ParaSummary[],
  bookmarkPara: number,
): number {
  return (
    rotateParas(paras, bookmarkPara).find(summary => summary.remainingPages > 0)
      ?.para ?? bookmarkPara
  );
}

/** Returns the first para from `firstPara` on that is not in `completeParas`, or null if all are. */
export function findIncompletePara(
  completeParas: number[],
  firstPara: number,
): number | null {
  return (
    rotateParas([...PARAS], firstPara).find(
      ({para}) => !completeParas.includes(para),
    )?.para ?? null
  );
}

/** Spreads the pages that exceed the reading's para over the following paras with pages left. */
export function splitReading(
  reading: ReadingFields,
  paras: ParaSummary[],
): ReadingFields[] {
  const {remainingPages} = paras[reading.para - 1];
  const nextPara = paras
    .slice(reading.para)
    .find(summary => summary.remainingPages > 0);
  if (remainingPages === 0 || reading.pages <= remainingPages || !nextPara) {
    return [reading];
  }
  const excess = {
    ...reading,
    para: nextPara.para,
    pages: sumDecimals([reading.pages, -remainingPages]),
  };
  return [{...reading, pages: remainingPages}, ...splitReading(excess, paras)];
}

/** Lists the paras that are not marked done and that `readings` leave without pages. */
export function listFinishedParas(
  readings: ReadingFields[],
  paras: ParaSummary[],
): number[] {
  return readings
    .filter(
      ({para, pages}) =>
        paras[para - 1].state !== 'complete' &&
        pages >= paras[para - 1].remainingPages,
    )
    .map(({para}) => para);
}
