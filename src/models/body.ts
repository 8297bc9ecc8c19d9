/** What the player has marked on the body map. */
import * as z from 'zod';

import { localDate } from '../../contract/fields';
import { regionSchema } from '../../contract/regions';
import { FEELS } from '../../contract/vocabulary';

export const NOTE_LIMIT = 280;
export const PAIN_TYPES = ['sharp', 'dull', 'ache'] as const;
export type PainType = (typeof PAIN_TYPES)[number];

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

/** One region on one day. "Still sore" adds a mark for the new day. */
export const bodyMarkSchema = z.object({
    id: z.string(),
    date: localDate,
    region: regionSchema,
    feel: z.enum(FEELS),
    severity: z.int().min(1).max(10).optional(),
    painType: z.enum(PAIN_TYPES).optional(),
    note: z.string().optional(),
    /** When the player said it was better, in their local time: the first ten characters are that day. */
    resolvedAt: z.iso.datetime({ offset: true }).optional(),
});
export type BodyMark = z.infer<typeof bodyMarkSchema>;

/** What remains of a region's finished episodes once their marks are archived. */
const regionPast = z.object({
    /** How many resolved episodes lasted each number of days. */
    lengths: z.record(z.string(), z.int()),
    /** The days on which its latest slow-recovery flags were earned. */
    flags: z.array(localDate),
});
export type RegionPast = z.infer<typeof regionPast>;

/** All that today needs to know about the body, however long the history. */
export const bodySchema = z.object({
    marks: z.array(bodyMarkSchema),
    past: z.partialRecord(regionSchema, regionPast),
});
export type Body = z.infer<typeof bodySchema>;
