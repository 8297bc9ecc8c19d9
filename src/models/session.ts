/** A training session, read from the health store or added by hand. */
import * as z from 'zod';

import { localDate } from '../../contract/fields';
import { SPORTS } from '../../contract/vocabulary';

export const sessionSchema = z.object({
    id: z.string(),
    date: localDate,
    type: z.enum([...SPORTS, 'intervals', 'walking', 'yoga'], 'Choose a type'),
    minutes: z.int().positive(),
    rpe: z.int().min(1).max(10),
    source: z.enum(['health', 'manual']),
    /** Epoch milliseconds. */
    endedAt: z.number(),
    /** Counts moves between months. If a move is cut short, the copy with the higher count is the real one. */
    moves: z.int().optional(),

    // The rest is for imported sessions, whose date and span are always the store's.
    startedAt: z.number().optional(),
    rpeFrom: z.enum(['player', 'store', 'estimate']).optional(),
    /** The player changed the type or minutes, so later reads leave them alone. */
    edited: z.literal(true).optional(),
    /** The player deleted it. It stays, hidden, so that later reads do not bring it back. */
    deleted: z.literal(true).optional(),
    /** The player said that it is not the session they added by hand. */
    separate: z.literal(true).optional(),
});
export type Session = z.infer<typeof sessionSchema>;
export type SessionType = Session['type'];

/** What the player fills in on the session form. */
export type SessionEntry = Pick<Session, 'type' | 'date' | 'minutes' | 'rpe'>;
