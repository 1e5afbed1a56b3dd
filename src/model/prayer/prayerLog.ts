import {z} from 'zod/v3';
import {dateSchema, idSchema, timestampSchema} from '../fieldSchemas';

export const FARD_PRAYERS = [
  'fajr',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export const NIGHT_PRAYERS = ['taraweeh', 'tahajjud', 'witr'] as const;
export const PRAYERS = [...FARD_PRAYERS, ...NIGHT_PRAYERS] as const;
export const PRAYER_LOG_STATUSES = ['on_time', 'qada', 'missed'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type FardPrayer = (typeof FARD_PRAYERS)[number];
export type PrayerLogStatus = (typeof PRAYER_LOG_STATUSES)[number];

export const prayerLogSchema = z.object({
  id: idSchema,
  date: dateSchema,
  prayer: z.enum(PRAYERS),
  status: z.enum(PRAYER_LOG_STATUSES),
  updatedAt: timestampSchema,
});

export type PrayerLog = z.infer<typeof prayerLogSchema>;

/** The statuses of one date. An unset prayer has no entry. */
export type DayStatusMap = Partial<Record<Prayer, PrayerLogStatus>>;

export function isFardPrayer(prayer: Prayer): prayer is FardPrayer {
  return FARD_PRAYERS.some(fardPrayer => fardPrayer === prayer);
}

export function isPrayed(status: PrayerLogStatus | undefined): boolean {
  return status === 'on_time' || status === 'qada';
}

/** Cycles unset, on time, qada, missed, unset. Undefined stands for unset. */
export function getNextStatus(
  status: PrayerLogStatus | undefined,
): PrayerLogStatus | undefined {
  return status
    ? PRAYER_LOG_STATUSES.at(PRAYER_LOG_STATUSES.indexOf(status) + 1)
    : 'on_time';
}

export function buildDayStatusMap(dayLogs: PrayerLog[]): DayStatusMap {
  return Object.fromEntries(dayLogs.map(log => [log.prayer, log.status]));
}

export function listUnsetFardPrayers(statuses: DayStatusMap): FardPrayer[] {
  return FARD_PRAYERS.filter(prayer => !statuses[prayer]);
}

export function countPrayedFard(statuses: DayStatusMap): number {
  return FARD_PRAYERS.filter(prayer => isPrayed(statuses[prayer])).length;
}
