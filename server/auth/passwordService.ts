/** Changing a password, and resetting one with a code from the operator. Both sign out every other phone. */
import { and, eq, gt, ne, sql } from 'drizzle-orm';

import type { SignedIn } from '../../contract/auth';
import type { Database, Queries } from '../db/connection';
import { accounts, resetCodes, tokens } from '../db/schema/accounts';
import { findAccount, issueToken, withAccount } from './accountService';
import type { Player } from './player';
import { digest, hashPassword, isPassword, randomCode } from './secrets';

export const RESET_CODE_HOURS = 24;

async function replacePassword(tx: Queries, userId: string, password: string, keptTokenHash = ''): Promise<void> {
    const passwordHash = await hashPassword(password);
    await tx.update(accounts).set({ passwordHash }).where(eq(accounts.id, userId));
    await tx.delete(tokens).where(and(eq(tokens.userId, userId), ne(tokens.hash, keptTokenHash)));
    await tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
}

/** Gives undefined when `current` is wrong. */
export function changePassword(db: Database, player: Player, current: string, next: string): Promise<true | undefined> {
    return withAccount(db, player.userId, async (tx, account) => {
        if (!(await isPassword(current, account.passwordHash))) return undefined;
        await replacePassword(tx, account.id, next, player.tokenHash);
        return true;
    });
}

/** Replaces any earlier code. Gives undefined when no account has that email. */
export async function issueResetCode(db: Queries, email: string): Promise<string | undefined> {
    const account = await findAccount(db, email);
    if (!account) return undefined;
    const code = randomCode(12);
    const fresh = { hash: digest(code), expiresAt: sql`now() + make_interval(hours => ${RESET_CODE_HOURS})` };
    await db
        .insert(resetCodes)
        .values({ userId: account.id, ...fresh })
        .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
    return code;
}

export async function resetPassword(
    db: Database,
    email: string,
    code: string,
    password: string,
): Promise<SignedIn | undefined> {
    const account = await findAccount(db, email);
    if (!account) return undefined;
    return withAccount(db, account.id, async (tx) => {
        const isLive = and(
            eq(resetCodes.userId, account.id),
            eq(resetCodes.hash, digest(code)),
            gt(resetCodes.expiresAt, sql`now()`),
        );
        if ((await tx.$count(resetCodes, isLive)) === 0) return undefined;
        await replacePassword(tx, account.id, password);
        return issueToken(tx, account);
    });
}
