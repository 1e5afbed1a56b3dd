export interface Streak {
  current: number;
  best: number;
}

function isGapExcused(
  previousDay: number,
  nextDay: number,
  excusedDays: ReadonlySet<number>,
): boolean {
  for (let day = previousDay + 1; day < nextDay; day += 1) {
    if (!excusedDays.has(day)) {
      return false;
    }
  }
  return true;
}

/**
 * Counts runs of `completeDays`, which are ascending day numbers. A day in
 * `excusedDays` neither breaks nor extends a run, and an incomplete `today`
 * keeps the run that ended yesterday.
 */
export function calculateStreak(
  completeDays: number[],
  excusedDays: ReadonlySet<number>,
  today: number,
): Streak {
  let runLength = 0;
  let best = 0;
  let previousDay = today;
  for (const day of completeDays) {
    if (day <= today && !excusedDays.has(day)) {
      runLength = isGapExcused(previousDay, day, excusedDays)
        ? runLength + 1
        : 1;
      best = Math.max(best, runLength);
      previousDay = day;
    }
  }
  const current = isGapExcused(previousDay, today, excusedDays) ? runLength : 0;
  return {current, best};
}
