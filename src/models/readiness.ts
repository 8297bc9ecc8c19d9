/** A day's score as it is stored. The base and the factors add up to `score`. */
import * as z from 'zod';

import { localDate } from '../../contract/fields';
import { FACTOR_NAMES } from '../../contract/vocabulary';

export const readinessSchema = z.object({
    date: localDate,
    score: z.int(),
    dataScore: z.int(),
    /** The most that the player's marks allow: 100 when they take nothing off. */
    feelCap: z.int(),
    /** Only the factors that moved the score. */
    factors: z.array(z.object({ name: z.enum(FACTOR_NAMES), delta: z.int() })),
});
export type Readiness = z.infer<typeof readinessSchema>;
export type Factor = Readiness['factors'][number];
