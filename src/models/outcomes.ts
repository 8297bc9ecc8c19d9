/** The player's answers to "did it help?". */
import * as z from 'zod';

import { consensusRoutes } from '../../contract/consensus';
import { INTERVENTIONS } from '../../contract/vocabulary';

const helpAnswer = z.enum(['yes', 'no', 'unsure']);
export type HelpAnswer = z.infer<typeof helpAnswer>;

export const outcomesSchema = z.object({
    answers: z.partialRecord(z.enum(INTERVENTIONS), helpAnswer),
    /** Those on their way to Consensus: at most one for each intervention. */
    waiting: z.array(consensusRoutes.sendOutcome.body),
});
export type Outcome = z.infer<typeof outcomesSchema>['waiting'][number];
