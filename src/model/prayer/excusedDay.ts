import {z} from 'zod/v3';
import {dateSchema} from '../fieldSchemas';

export const excusedDaySchema = z.object({date: dateSchema});

export type ExcusedDay = z.infer<typeof excusedDaySchema>;
