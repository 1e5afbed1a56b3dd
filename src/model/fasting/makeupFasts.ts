import type {LocalDate} from '../../utils/localDate';
import type {FastLog} from './fastLog';

export interface MakeupEntry {
  fastLog: FastLog;
  /** 0 for a make-up fast at a time when none was owed. */
  delta: -1 | 0 | 1;
  /** The fasts owed after this entry. */
  balance: number;
}

export interface MakeupLedger {
  /** Oldest first. */
  entries: MakeupEntry[];
  owedCount: number;
  madeUpCount: number;
  balance: number;
}

/** Counts in date order from `priorCount`, so a make-up fast never settles a later one. */
export function calculateMakeupLedger(
  fastLogs: FastLog[],
  priorCount: number,
  today: LocalDate,
): MakeupLedger {
  const entries: MakeupEntry[] = [];
  let balance = priorCount;
  for (const fastLog of fastLogs) {
    const isOwed = fastLog.kind === 'ramadan' && fastLog.status !== 'fasted';
    const isMadeUp = fastLog.kind === 'makeup' && fastLog.status === 'fasted';
    if (fastLog.date <= today && (isOwed || isMadeUp)) {
      const madeUpDelta = balance > 0 ? -1 : 0;
      const delta = isOwed ? 1 : madeUpDelta;
      balance += delta;
      entries.push({fastLog, delta, balance});
    }
  }
  const madeUpCount = entries.filter(entry => entry.delta === -1).length;
  return {entries, owedCount: balance + madeUpCount, madeUpCount, balance};
}
