import findLast from 'lodash-es/findLast';
import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {z} from 'zod/v3';
import {isRamadan} from '../../utils/hijriDate';
import type {LocalDate} from '../../utils/localDate';
import {
  allowAbsent,
  dateSchema,
  idSchema,
  noteSchema,
  timeSchema,
} from '../fieldSchemas';
import {createRecordId} from '../recordId';
import {withMessage} from '../recordValidation';

export const FAST_KINDS = ['ramadan', 'voluntary', 'makeup'] as const;
export const FAST_STATUSES = ['fasted', 'not_fasted', 'excused'] as const;

export type FastKind = (typeof FAST_KINDS)[number];
export type FastStatus = (typeof FAST_STATUSES)[number];

export const fastLogSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    kind: z.enum(FAST_KINDS),
    status: z.enum(FAST_STATUSES),
    suhoorTime: allowAbsent(timeSchema),
    iftarTime: allowAbsent(timeSchema),
    note: allowAbsent(noteSchema),
  })
  .refine(
    ({suhoorTime, iftarTime}) =>
      !suhoorTime || !iftarTime || iftarTime > suhoorTime,
    withMessage('inputErrors.iftarNotAfterSuhoor', 'iftarTime'),
  );

export type FastLog = z.infer<typeof fastLogSchema>;

export function createFastLog(
  date: LocalDate,
  kind: FastKind,
  status: FastStatus,
): FastLog {
  return {
    id: createRecordId(),
    date,
    kind,
    status,
    suhoorTime: null,
    iftarTime: null,
    note: null,
  };
}

export function getDefaultFastKind(
  date: LocalDate,
  hijriOffset: number,
): FastKind {
  return isRamadan(date, hijriOffset) ? 'ramadan' : 'voluntary';
}

/** Whether the user entered times or a note, which a one-tap action must not remove. */
export function hasFastDetails({
  suhoorTime,
  iftarTime,
  note,
}: FastLog): boolean {
  return Boolean(suhoorTime || iftarTime || note);
}

/** `fastLogs` is ordered by date. */
export function findFastLog(
  fastLogs: FastLog[],
  date: LocalDate,
): FastLog | null {
  const fastLog = fastLogs.at(
    sortedIndexBy<{date: LocalDate}>(fastLogs, {date}, 'date'),
  );
  return fastLog?.date === date ? fastLog : null;
}

function convertToMinutes(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Returns the minutes from Suhoor to Iftar, or null unless both are set and in order. */
export function calculateFastDuration({
  suhoorTime,
  iftarTime,
}: Pick<FastLog, FastTimeField>): number | null {
  return suhoorTime && iftarTime && iftarTime > suhoorTime
    ? convertToMinutes(iftarTime) - convertToMinutes(suhoorTime)
    : null;
}

const TYPICAL_TIMES = {suhoorTime: '05:00', iftarTime: '18:00'};

export type FastTimeField = keyof typeof TYPICAL_TIMES;

/** Returns the time at which the picker opens: the last one recorded, or a typical one. */
export function getLastRecordedTime(
  fastLogs: FastLog[],
  field: FastTimeField,
): string {
  return (
    findLast(fastLogs, fastLog => fastLog[field] !== null)?.[field] ??
    TYPICAL_TIMES[field]
  );
}
