/** Finds who is calling. One prepared statement reads the token, the club link and, if asked, a route's data. */
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { tokens } from '../db/schema/accounts';
import { signedOut } from '../http/refusal';
import { digest } from './secrets';

export const TOKEN_CUTOFF = `now() - interval '90 days'`;

export interface Player {
    userId: string;
    tokenHash: string;
}

/** The caller's row, for a statement to build on. `$1` is the token's hash. */
export const CALLER = `
    select user_id, last_used_at < now() - interval '1 hour' as stale
    from tokens where hash = $1 and last_used_at > ${TOKEN_CUTOFF}`;

/** Runs a statement that selects the columns of `CALLER` and any of its own. `values` start at `$2`. */
export async function queryAsPlayer<Row>(
    { headers, server: { db } }: FastifyRequest,
    statement: { name: string; text: string },
    values: unknown[] = [],
): Promise<{ player: Player; row: Row }> {
    const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw signedOut();
    const tokenHash = digest(token);

    const { rows } = await db.$client.query<Row & { user_id: string; stale: boolean }>(statement, [
        tokenHash,
        ...values,
    ]);
    const [row] = rows;
    if (!row) throw signedOut();
    // Noting each use would make every read a write.
    if (row.stale)
        await db
            .update(tokens)
            .set({ lastUsedAt: sql`now()` })
            .where(eq(tokens.hash, tokenHash));
    return { player: { userId: row.user_id, tokenHash }, row };
}

export async function authenticate(request: FastifyRequest): Promise<Player> {
    const { player } = await queryAsPlayer(request, { name: 'caller', text: CALLER });
    return player;
}
