/** How days and times of day are written. Both sort as text and never shift with travel. */
import * as z from 'zod';

/** A day on the player's own calendar: YYYY-MM-DD. */
export type LocalDate = string;

/** A time on the player's own clock: HH:mm. */
export type ClockTime = string;

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
