/** Clubs, their players and what those players share. */
import { sql } from 'drizzle-orm';
import {
    type AnyPgColumn,
    boolean,
    check,
    date,
    foreignKey,
    index,
    integer,
    jsonb,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';

import type { SharedDay } from '../../../contract/club';
import type { Review } from '../../../contract/team';
import { instant, oneOf, randomId, readable } from '../constraints';
import { ownClub, ownPlayer, staffRead, staffWrite } from '../staffPolicies';
import { accountId } from './accounts';

const LINK_STATUSES = ['active', 'left'] as const;

export const clubs = pgTable(
    'clubs',
    {
        id: randomId(),
        name: text().notNull(),
        code: text().notNull().unique(),
        bookingsOn: boolean().notNull().default(false),
        messagesOn: boolean().notNull().default(false),
        reviewOn: boolean().notNull().default(false),
        staffLogin: text().unique('clubs_staff_login_unique'),
    },
    (table) => [
        readable('name', table.name, 80),
        check('code_needs_8_capitals_or_digits', sql`${table.code} ~ '^[A-Z0-9]{8}$'`),
        staffWrite(sql`staff_login = current_user`),
    ],
);

export const clubId = () =>
    uuid()
        .notNull()
        .default(sql`staff_club_id()`)
        .references(() => clubs.id, { onDelete: 'cascade' });

export const clubLinks = pgTable(
    'club_links',
    {
        userId: accountId(),
        clubId: clubId(),
        linkedAt: instant().notNull().defaultNow(),
        status: text({ enum: LINK_STATUSES }).notNull().default('active'),
        sharing: boolean().notNull().default(false),
        sharingSince: instant(),
        playerName: text(),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.clubId] }),
        uniqueIndex('one_active_club')
            .on(table.userId)
            .where(sql`status = 'active'`),
        index('links_by_club').on(table.clubId),
        oneOf('status', table.status, LINK_STATUSES),
        staffRead(sql`${ownClub} and status = 'active'`),
    ],
);

/** The columns of a row that belongs to one player at one club. Use with `playerOfClub`. */
export const playerColumns = () => ({
    clubId: uuid()
        .notNull()
        .default(sql`staff_club_id()`),
    userId: uuid().notNull(),
});

export function playerOfClub(table: { userId: AnyPgColumn; clubId: AnyPgColumn }) {
    return foreignKey({
        name: 'player_must_be_in_the_club',
        columns: [table.userId, table.clubId],
        foreignColumns: [clubLinks.userId, clubLinks.clubId],
    }).onDelete('cascade');
}

export const sharedDays = pgTable(
    'shared_days',
    {
        ...playerColumns(),
        date: date().notNull(),
        score: integer(),
        factors: jsonb().$type<SharedDay['factors']>().notNull(),
        marks: jsonb().$type<SharedDay['marks']>().notNull(),
        flags: jsonb().$type<SharedDay['flags']>().notNull(),
        weeklyLoad: integer().notNull(),
    },
    (table) => [primaryKey({ columns: [table.clubId, table.userId, table.date] }), playerOfClub(table), staffRead()],
);

export const monthlyReviews = pgTable(
    'monthly_reviews',
    {
        ...playerColumns(),
        month: text().notNull(),
        themes: jsonb().$type<Review['themes']>().notNull(),
        /** Part of the key, so that staff can write a month that the server has already built. */
        byStaff: boolean().notNull().default(true),
    },
    (table) => [
        primaryKey({ name: 'one_review_a_month', columns: [table.clubId, table.userId, table.month, table.byStaff] }),
        playerOfClub(table),
        check('month_must_be_yyyy_mm', sql`${table.month} ~ '^20[0-9]{2}-(0[1-9]|1[0-2])$'`),
        check('themes_must_be_up_to_3_of_text_and_tip', sql`are_themes(${table.themes})`),
        staffRead(),
        staffWrite(sql`${ownClub} and by_staff`, ownPlayer),
    ],
);
