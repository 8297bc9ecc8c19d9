/** Accounts and their tokens. */
import { and, eq, lt, sql } from 'drizzle-orm';

import type { SignedIn } from '../../contract/auth';
import { type Database, inTransaction, type Queries } from '../db/connection';
import { accounts, deletionReceipts, tokens } from '../db/schema/accounts';
import { clubLinks } from '../db/schema/clubs';
import { Refusal, signedOut } from '../http/refusal';
import { TOKEN_CUTOFF } from './player';
import { digest, hashPassword, isPassword, randomToken } from './secrets';

type Account = typeof accounts.$inferSelect;

/** A transaction that holds the account's row, so that one player's changes happen one at a time. */
export function withAccount<Result>(
    db: Database,
    userId: string,
    work: (tx: Queries, account: Account) => Promise<Result>,
): Promise<Result> {
    return inTransaction(db, async (tx) => {
        const [account] = await tx.select().from(accounts).where(eq(accounts.id, userId)).for('no key update');
        if (!account) throw signedOut();
        return work(tx, account);
    });
}

export async function findAccount(db: Queries, email: string): Promise<Account | undefined> {
    const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
    return account;
}

export async function issueToken(tx: Queries, { id: userId, email }: Account): Promise<SignedIn> {
    const token = randomToken();
    await tx.delete(tokens).where(and(eq(tokens.userId, userId), lt(tokens.lastUsedAt, sql.raw(TOKEN_CUTOFF))));
    await tx.insert(tokens).values({ hash: digest(token), userId });
    return { token, userId, email };
}

export async function signUp(db: Database, email: string, password: string): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return inTransaction(db, async (tx) => {
        const [account] = await tx.insert(accounts).values({ email, passwordHash }).onConflictDoNothing().returning();
        if (!account) throw new Refusal('conflict', 'That email already has an account. Sign in instead.');
        return issueToken(tx, account);
    });
}

export async function signIn(db: Database, email: string, password: string): Promise<SignedIn | undefined> {
    const checked = await findAccount(db, email);
    if (!checked) {
        // An unknown email takes as long as a wrong password.
        await hashPassword(password);
        return undefined;
    }
    if (!(await isPassword(password, checked.passwordHash))) return undefined;
    // The password may have been changed while it was being checked.
    return withAccount(db, checked.id, async (tx, account) =>
        account.passwordHash === checked.passwordHash ? issueToken(tx, account) : undefined,
    );
}

/** Foreign keys take every row of the player's with it, and free their slots. */
export function deleteAccount(db: Database, userId: string, receipt?: string): Promise<void> {
    return withAccount(db, userId, async (tx) => {
        // A booking under way holds the link and needs the account, so the other order could deadlock.
        await tx.delete(clubLinks).where(eq(clubLinks.userId, userId));
        await tx.delete(accounts).where(eq(accounts.id, userId));
        if (receipt)
            await tx
                .insert(deletionReceipts)
                .values({ hash: digest(receipt) })
                .onConflictDoNothing();
    });
}

export async function wasDeleted(db: Queries, receipt: string): Promise<boolean> {
    return (await db.$count(deletionReceipts, eq(deletionReceipts.hash, digest(receipt)))) > 0;
}
