/** A question to a staff role and its answer. It is kept only on the phone. */
import * as z from 'zod';

import { askRoutes } from '../../contract/ask';
import { STAFF_ROLES } from '../../contract/vocabulary';

export const aiTurnSchema = askRoutes.ask.reply.extend({
    role: z.enum(STAFF_ROLES),
    question: z.string(),
    /** Epoch milliseconds. */
    at: z.number(),
});
export type AiTurn = z.infer<typeof aiTurnSchema>;
