/** What this phone keeps about the player's club. */
import * as z from 'zod';

import { clubRoutes } from '../../contract/club';
import { localDate } from '../../contract/fields';
import { outgoingMessage } from '../../contract/team';

const consent = z.object({
    since: localDate,
    /** The first day that the club may not yet hold in its final form. Without it, the last 7 days are due. */
    dueFrom: localDate.optional(),
    /** The days that are due, as they were uploaded, in JSON. */
    sent: z.array(z.string()),
});
export type Consent = z.infer<typeof consent>;

/** Everything beside `link` is about that one link, and goes when it ends. */
export const membershipSchema = z.object({
    /** As the server last gave it. Unset until it has been asked. */
    link: clubRoutes.linkClub.reply.nullish(),
    /** Given on this phone. */
    consent: consent.optional(),
    /** What the player has taken back, until the server confirms it. */
    withdrawal: z.enum(['sharing', 'link']).optional(),
    /** The month of the latest review that was opened. */
    reviewOpened: z.string().optional(),
});
export type Membership = z.infer<typeof membershipSchema>;
export type Withdrawal = NonNullable<Membership['withdrawal']>;

/** With `elsewhere` the server is sharing but this phone sends nothing. With `stopping` it has yet to hear. */
export type Sharing = 'on' | 'off' | 'elsewhere' | 'stopping';

export const draftSchema = z.object({ clubId: z.string(), party: outgoingMessage.shape.party, body: z.string() });
export type Draft = z.infer<typeof draftSchema>;

const unsent = draftSchema.extend({
    id: z.string(),
    linkedAt: z.string(),
    /** Why it will never be sent. */
    refusal: z.string().optional(),
});
export type Unsent = z.infer<typeof unsent>;

export const outboxSchema = z.object({
    messages: z.array(unsent),
    /** Club messages that were seen, until the server knows. */
    receipts: z.array(z.object({ id: z.string(), clubId: z.string() })),
});
export type Outgoing = z.infer<typeof outboxSchema>;
