/** Account tables. No staff login can reach any of them. */
import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';

import { instant, randomId } from '../constraints';

export const accounts = pgTable('accounts', {
    id: randomId(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    /** How many Consensus answers were sent, but never which. */
    outcomesSent: integer().notNull().default(0),
    createdAt: instant().notNull().defaultNow(),
});

export const accountId = () =>
    uuid()
        .notNull()
        .references(() => accounts.id, { onDelete: 'cascade' });

export const tokens = pgTable(
    'tokens',
    { hash: text().primaryKey(), userId: accountId(), lastUsedAt: instant().notNull().defaultNow() },
    (table) => [index('tokens_by_user').on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
    userId: accountId().primaryKey(),
    hash: text().notNull(),
    expiresAt: instant().notNull(),
});

export const deletionReceipts = pgTable('deletion_receipts', { hash: text().primaryKey() });

/** The columns that rate-limiter-flexible expects, in its order. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
});
