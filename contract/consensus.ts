/** What helped similar players, and the nameless answers that feed it. */
import * as z from 'zod';

import { INTERVENTIONS, SPORTS } from './vocabulary';

export const SMALLEST_SAMPLE = 50;

/** `cohort` and `intervention` are ready to show. */
const pattern = z.object({
    id: z.guid(),
    cohort: z.string(),
    intervention: z.string(),
    helpedPct: z.number(),
    n: z.int(),
    source: z.enum(['research', 'users']),
    wording: z.string(),
    citation: z.string().nullable(),
});
export type Pattern = z.infer<typeof pattern>;

export const consensusRoutes = {
    consensus: { method: 'GET', url: '/consensus', reply: z.array(pattern) },
    sendOutcome: {
        method: 'POST',
        url: '/consensus/outcomes',
        body: z.strictObject({ cohort: z.enum(SPORTS), intervention: z.enum(INTERVENTIONS), helped: z.boolean() }),
    },
} as const;
