/** What a linked player reads from and sends to their club. */
import * as z from 'zod';

import { idParams, instant, typedText } from './fields';

const match = z.object({ id: z.guid(), kickoff: instant, opponent: z.string() });
export type Match = z.infer<typeof match>;

const clubNote = z.object({ id: z.guid(), text: z.string(), personal: z.boolean(), createdAt: instant });
export type ClubNote = z.infer<typeof clubNote>;

const slot = z.object({ id: z.guid(), staffRole: z.string(), start: instant, minutes: z.int(), mine: z.boolean() });
export type Slot = z.infer<typeof slot>;

const recipient = z.enum(['club', 'physio']);

const message = z.object({
    id: z.guid(),
    fromClub: z.boolean(),
    /** The club's end of the message: who it went to, or who sent it. */
    party: recipient,
    body: z.string(),
    sentAt: instant,
    readAt: instant.nullable(),
});
export type Message = z.infer<typeof message>;

/** The phone makes `id`, so that a retry stores one row. */
export const outgoingMessage = z.object({
    id: z.guid(),
    party: recipient.default('club'),
    body: typedText('a message', 2000),
});

const month = z.string().regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM');

const review = z.object({ month, themes: z.array(z.object({ text: z.string(), tip: z.string() })).max(3) });
export type Review = z.infer<typeof review>;

export const MESSAGE_PAGE = 50;

export const teamRoutes = {
    /** From three days ago onwards, soonest first. */
    matches: { method: 'GET', url: '/team/matches', reply: z.array(match) },
    /** Newest first. */
    notes: { method: 'GET', url: '/team/notes', reply: z.array(clubNote) },
    /** Open slots yet to start, and the player's own until they end, soonest first. */
    slots: { method: 'GET', url: '/team/slots', reply: z.array(slot) },
    bookSlot: { method: 'POST', url: '/team/slots/:id/book', params: idParams, reply: slot },
    cancelSlot: { method: 'DELETE', url: '/team/slots/:id/book', params: idParams },
    /** The latest page, or the page before the message `before`. Oldest first. */
    messages: {
        method: 'GET',
        url: '/team/messages',
        query: z.object({ before: z.guid().optional() }),
        reply: z.array(message),
    },
    sendMessage: { method: 'POST', url: '/team/messages', body: outgoingMessage, reply: message },
    readMessage: { method: 'POST', url: '/team/messages/:id/read', params: idParams, reply: message },
    review: { method: 'GET', url: '/review/:month', params: z.object({ month }), reply: review },
} as const;
