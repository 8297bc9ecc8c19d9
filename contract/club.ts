/** The link to a club, the sharing switch and the daily upload. */
import * as z from 'zod';

import { instant, localDate, typedCode, typedText } from './fields';
import { REGION_IDS, regionSchema } from './regions';
import { FACTOR_NAMES, FEELS } from './vocabulary';

const clubLink = z.object({
    club: z.object({
        id: z.guid(),
        name: z.string(),
        bookingsOn: z.boolean(),
        messagesOn: z.boolean(),
        reviewOn: z.boolean(),
    }),
    linkedAt: instant,
    sharing: z.boolean(),
    /** Lets a phone see that sharing was switched off and on again elsewhere. */
    sharingSince: instant.nullable(),
    playerName: z.string().nullable(),
});
export type ClubLink = z.infer<typeof clubLink>;

/** All that a club ever sees of a day. Strict, so that a note or a raw reading is refused. */
const sharedDay = z.strictObject({
    date: localDate.startsWith('20', 'Use a date from 2000 to 2099'),
    score: z.int().min(0).max(100).nullable(),
    factors: z
        .array(z.strictObject({ name: z.enum(FACTOR_NAMES), delta: z.int().min(-100).max(100) }))
        .max(FACTOR_NAMES.length),
    marks: z
        .array(
            z.strictObject({ region: regionSchema, feel: z.enum(FEELS), severity: z.int().min(1).max(10).optional() }),
        )
        .max(2 * REGION_IDS.length),
    flags: z
        .array(z.strictObject({ region: regionSchema, kind: z.enum(['slowRecovery', 'showPhysio']) }))
        .max(2 * REGION_IDS.length),
    /** Load of the 7 days that end on `date`. */
    weeklyLoad: z.int().min(0).max(1_000_000),
});
export type SharedDay = z.infer<typeof sharedDay>;

export const DAYS_A_CALL = 7;

const sharedDays = z
    .array(sharedDay)
    .min(1)
    .max(DAYS_A_CALL)
    .refine((days) => new Set(days.map((day) => day.date)).size === days.length, 'Send each date once');

export const playerName = typedText('the name your club knows you by', 80);

export const clubRoutes = {
    club: { method: 'GET', url: '/club', reply: z.object({ link: clubLink.nullable() }) },
    /** Any code that matches no club, well formed or not, is a 404 "Code not found". */
    linkClub: { method: 'POST', url: '/club/link', body: z.object({ code: typedCode }), reply: clubLink },
    leaveClub: { method: 'DELETE', url: '/club/link' },
    setSharing: {
        method: 'PUT',
        url: '/club/sharing',
        body: z.discriminatedUnion('sharing', [
            z.object({ sharing: z.literal(true), playerName }),
            z.object({ sharing: z.literal(false) }),
        ]),
        reply: clubLink,
    },
    shareDays: { method: 'PUT', url: '/club/days', body: z.object({ days: sharedDays }) },
} as const;
