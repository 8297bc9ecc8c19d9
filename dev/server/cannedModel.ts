/** A stand-in for the operator's model: a loopback chat-completions server with a fixed answer for each role. */
import Fastify from 'fastify';
import * as z from 'zod';

import { STAFF_ROLES, type StaffRole } from '../../contract/vocabulary';

const chatSchema = z.object({
    model: z.string(),
    messages: z.tuple([
        z.object({ role: z.literal('system'), content: z.string() }),
        z.object({ role: z.literal('user'), content: z.string() }),
    ]),
});

const ANSWERS: Record<StaffRole, string> = {
    performance:
        'Load is minutes times effort, compared with your own last four weeks. Steady weeks are easier to absorb than sudden jumps, so leave an easier day after a hard one.',
    medical:
        'Soreness after hard work usually peaks in a day or two and then fades. Keep marking the spot each day. If it outlasts your usual, or turns sharp, it is worth showing a physio.',
    recovery:
        'Sleep does most of the work. Keep a steady wake time, dim the lights at your wind-down time, and leave caffeine for the first half of the day.',
};

export async function startCannedModel() {
    const server = Fastify();

    server.post('/v1/chat/completions', (request) => {
        const { model, messages } = chatSchema.parse(request.body);
        const opening = messages[0].content.split('\n', 1).join().toLowerCase();
        const content = ANSWERS[STAFF_ROLES.find((role) => opening.includes(role)) ?? 'recovery'];
        return {
            object: 'chat.completion',
            model,
            choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
        };
    });

    const address = await server.listen({ host: '127.0.0.1', port: 0 });
    return { url: `${address}/v1`, close: () => server.close() };
}
