/** Rate limits, counted in PostgreSQL so that every instance shares them. */
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { digest } from '../auth/secrets';
import type { Database } from '../db/connection';
import { rateLimits } from '../db/schema/accounts';
import { Refusal } from './refusal';

interface Limit {
    name: string;
    most: number;
    minutes: number;
    /** Completes "Too many …". */
    what?: string;
}

export interface Limiter {
    /** Counts one use by `key`, and throws a 429 past the limit. */
    spend(key: string): Promise<void>;
    refund(key: string): Promise<void>;
}

/** Keys are stored hashed, so the table holds no email, address or player's id. */
export function createLimiter(db: Database, { name, most, minutes, what = 'tries' }: Limit): Limiter {
    const counts = new RateLimiterPostgres({
        storeClient: db.$client,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: most,
        duration: minutes * 60,
    });
    return {
        async spend(key) {
            try {
                await counts.consume(digest(key));
            } catch (outcome) {
                if (!(outcome instanceof RateLimiterRes)) throw outcome;
                const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
                const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
                throw new Refusal('too_many', `Too many ${what}. Try again in ${wait}.`, seconds);
            }
        },
        async refund(key) {
            await counts.reward(digest(key));
        },
    };
}
