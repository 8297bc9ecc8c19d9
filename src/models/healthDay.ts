/** One day's body readings. Any of them may be missing, and missing is never zero. */
import * as z from 'zod';

import { localDate } from '../../contract/fields';
import { clockTime } from './time';

const nightReadings = z.object({
    sleepMinutes: z.number().optional(),
    restingHr: z.number().optional(),
    hrvMs: z.number().optional(),
});
export type NightReadings = z.infer<typeof nightReadings>;

const healthDay = nightReadings.extend({
    date: localDate,
    /** The source and metric that `hrvMs` came from. Only readings with the same text are compared. */
    hrvSource: z.string().optional(),
    wakeTime: clockTime.optional(),
    steps: z.number().optional(),
});
/** `replaced` is never stored. It holds the device's readings on a day for which the player typed their own. */
export type HealthDay = z.infer<typeof healthDay> & { replaced?: NightReadings };

/** What the health store gave, with what the player typed kept beside it so that neither erases the other. */
export const storedDaySchema = healthDay.extend({ typed: nightReadings.optional() });
export type StoredDay = z.infer<typeof storedDaySchema>;
