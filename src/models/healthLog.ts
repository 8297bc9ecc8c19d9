/** How far this account has read the phone's health store. */
import * as z from 'zod';

import { localDate } from '../../contract/fields';
import { HEALTH_KINDS } from './health';

/** Both ends are included. */
const dayRange = z.object({ first: localDate, last: localDate });
export type DayRange = z.infer<typeof dayRange>;

const bookmark = z.object({
    /** The day of the last good read. */
    since: localDate,
    /** Earlier days that an interrupted read did not reach, newest first. */
    owed: z.array(dayRange),
});
export type Bookmark = z.infer<typeof bookmark>;

/** The first and last reads that the phone made in a time zone, and its offset from UTC at the last. */
const zoneStay = z.object({ from: z.number().optional(), until: z.number(), offsetMinutes: z.number() });
export type ZoneStay = z.infer<typeof zoneStay>;

export const healthLogSchema = z.object({
    connected: z.boolean(),
    bookmarks: z.partialRecord(z.enum(HEALTH_KINDS), bookmark),
    /** The recent days on which each HRV source had a reading, whether or not it was the one stored. */
    hrvDays: z.record(z.string(), z.array(localDate)),
    /** Oldest first. */
    zones: z.array(zoneStay),
});
export type HealthLog = z.infer<typeof healthLogSchema>;
export type HrvDays = HealthLog['hrvDays'];
