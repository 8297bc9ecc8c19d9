/** Routes for Consensus. An answer only moves a tally, and the account keeps only how many it has sent. */
import { desc, eq, gte, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { SMALLEST_SAMPLE } from '../../contract/consensus';
import { INTERVENTIONS } from '../../contract/vocabulary';
import { withAccount } from '../auth/accountService';
import { accounts } from '../db/schema/accounts';
import { consensusPatterns as patterns } from '../db/schema/consensus';
import { Refusal } from '../http/refusal';
import { playerRoute } from '../http/route';
import { labelOf } from './labels';

export function registerConsensus(app: FastifyInstance): void {
    playerRoute(app, 'consensus', async () => {
        const rows = await app.db
            .select()
            .from(patterns)
            .where(gte(patterns.n, SMALLEST_SAMPLE))
            .orderBy(desc(patterns.helpedPct), patterns.id);
        return rows.map((row) => ({
            ...row,
            cohort: labelOf(row.cohort),
            intervention: labelOf(row.intervention),
            helpedPct: Math.round(row.helpedPct),
        }));
    });

    playerRoute(app, 'sendOutcome', ({ body: { cohort, intervention, helped } }, { userId }) =>
        withAccount(app.db, userId, async (tx, { outcomesSent }) => {
            if (outcomesSent >= INTERVENTIONS.length) {
                throw new Refusal('conflict', 'You have already answered for every kind of upkeep');
            }
            await tx
                .update(accounts)
                .set({ outcomesSent: outcomesSent + 1 })
                .where(eq(accounts.id, userId));

            const yes = Number(helped);
            const yesSoFar = sql`round(${patterns.helpedPct} * ${patterns.n} / 100)`;
            await tx
                .insert(patterns)
                .values({ source: 'users', cohort, intervention, n: 1, helpedPct: 100 * yes })
                .onConflictDoUpdate({
                    target: [patterns.cohort, patterns.intervention],
                    targetWhere: sql`source = 'users'`,
                    set: {
                        n: sql`${patterns.n} + 1`,
                        helpedPct: sql`100 * (${yesSoFar} + ${yes}) / (${patterns.n} + 1)`,
                    },
                });
        }),
    );
}
