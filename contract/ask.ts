/** Questions to a staff role, answered by a model that the operator runs. */
import * as z from 'zod';

import { typedText } from './fields';
import { STAFF_ROLES } from './vocabulary';

export const askRoutes = {
    aiStatus: { method: 'GET', url: '/ai', reply: z.object({ available: z.boolean() }) },
    ask: {
        method: 'POST',
        url: '/ai/ask',
        body: z.object({
            role: z.enum(STAFF_ROLES),
            question: typedText('a question', 500),
            facts: z.array(typedText('a fact', 200)).max(8, 'Send at most 8 facts').default([]),
        }),
        reply: z.object({ answer: z.string(), refused: z.boolean() }),
    },
} as const;
