/** Ask's routes. Questions, facts and answers pass through and are neither stored nor logged. */
import { isAxiosError } from 'axios';
import type { FastifyInstance } from 'fastify';

import type { Config } from '../config';
import { createLimiter } from '../http/limiter';
import { Refusal } from '../http/refusal';
import { playerRoute } from '../http/route';
import { askModel } from './modelService';
import { replyFromModel, replyWithoutModel } from './replies';

export function registerAsk(app: FastifyInstance, ai: Config['ai']): void {
    const modelCalls = createLimiter(app.db, { name: 'ask', most: 60, minutes: 10, what: 'questions' });

    playerRoute(app, 'aiStatus', async () => ({ available: ai !== undefined }));

    playerRoute(app, 'ask', async ({ body, log }, { userId }) => {
        // First, so that neither a missing model nor the limit can hold back the urgent wording.
        const ownReply = replyWithoutModel(body.question);
        if (ownReply) return ownReply;

        if (!ai) throw new Refusal('ai_not_set_up', 'AI is not set up on this server');
        await modelCalls.spend(userId);
        const text = await askModel(ai, body).catch((error: unknown) => {
            // The error holds the request, so only its codes are logged.
            log.warn(
                isAxiosError(error) ? { code: error.code, status: error.status } : { code: 'NO_ANSWER' },
                'model failed',
            );
            throw new Refusal('unavailable', 'The AI did not answer. Try again soon.');
        });
        return replyFromModel(text, body.question);
    });
}
