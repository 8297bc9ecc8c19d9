/** Every value stored for a player. To change a released shape, append to its `upgrades`. */
import * as z from 'zod';

import { aiTurnSchema } from '../../models/aiTurn';
import { bodyMarkSchema, bodySchema } from '../../models/body';
import { draftSchema, membershipSchema, outboxSchema } from '../../models/club';
import { storedDaySchema } from '../../models/healthDay';
import { healthLogSchema } from '../../models/healthLog';
import { outcomesSchema } from '../../models/outcomes';
import { profileSchema } from '../../models/profile';
import { readinessSchema } from '../../models/readiness';
import { sessionSchema } from '../../models/session';
import type { Format } from './vaultService';

function value<Value>(name: string, schema: z.ZodType<Value>, empty: NoInfer<Value>): Format<Value> {
    return { name, schema, empty };
}

function rows<Row>(name: string, row: z.ZodType<Row>): Format<Row[]> {
    return value(name, z.array(row), []);
}

export const PROFILE = value('profile', profileSchema, {
    setup: 'health',
    figure: 'male',
    aiEnabled: false,
    shareClub: false,
    shareConsensus: false,
});
export const BODY = value('body', bodySchema, { marks: [], past: {} });
export const HEALTH_LOG = value('health', healthLogSchema, { connected: false, bookmarks: {}, hrvDays: {}, zones: [] });
/** The ids of the staff items that are done. The items themselves are worked out from the data. */
export const STAFF_DONE = rows('staffDone', z.string());
export const OUTCOMES = value('outcomes', outcomesSchema, { answers: {}, waiting: [] });

export const MEMBERSHIP = value('club', membershipSchema, {});
export const OUTBOX = value('outbox', outboxSchema, { messages: [], receipts: [] });
export const DRAFT = value('messageDraft', draftSchema.nullable(), null);
/** The server's replies, as react-query writes them. */
export const CACHE = value('cache', z.string().nullable(), null);

/** Kept a role to a value, as `aiTurns/<role>`. */
export const AI_TURNS = rows('aiTurns', aiTurnSchema);

// These are kept a month to a value, as `<name>/YYYY-MM`.
export const DAYS = rows('days', storedDaySchema);
export const SESSIONS = rows('sessions', sessionSchema);
export const READINESS = rows('readiness', readinessSchema);
export const OLD_MARKS = rows('marks', bodyMarkSchema);
