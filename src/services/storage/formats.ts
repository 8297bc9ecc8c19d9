/** The journal's stored values. To change a released shape, append to its `upgrades`. */
import * as z from 'zod';

import { type Body, bodyMarkSchema, bodySchema } from '../../models/body';
import { storedDaySchema } from '../../models/healthDay';
import { type Profile, profileSchema } from '../../models/profile';
import { readinessSchema } from '../../models/readiness';
import { sessionSchema } from '../../models/session';
import type { Format } from './vaultService';

export const PROFILE: Format<Profile> = {
    name: 'profile',
    schema: profileSchema,
    empty: { setup: 'health', figure: 'male', aiEnabled: false, shareClub: false, shareConsensus: false },
};

export const BODY: Format<Body> = { name: 'body', schema: bodySchema, empty: { marks: [], past: {} } };

function rows<Row>(name: string, row: z.ZodType<Row>): Format<Row[]> {
    return { name, schema: z.array(row), empty: [] };
}

/** The ids of the staff items that are done. The items themselves are worked out from the data. */
export const STAFF_DONE = rows('staffDone', z.string());

// These are kept a month to a value, as `<name>/YYYY-MM`.
export const DAYS = rows('days', storedDaySchema);
export const SESSIONS = rows('sessions', sessionSchema);
export const READINESS = rows('readiness', readinessSchema);
export const OLD_MARKS = rows('marks', bodyMarkSchema);
