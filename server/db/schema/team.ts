/** What staff enter for their players: matches, notes, slots and messages. */
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { between, instant, oneOf, randomId, readable, thisCentury } from '../constraints';
import { ownClub, ownPlayer, staffRead, staffWrite } from '../staffPolicies';
import { accounts } from './accounts';
import { clubId, playerColumns, playerOfClub } from './clubs';

// Unlike now(), this keeps rows written in one transaction in order.
const writtenAt = () =>
    instant()
        .notNull()
        .default(sql`clock_timestamp()`);

export const matches = pgTable(
    'matches',
    { id: randomId(), clubId: clubId(), kickoff: instant().notNull(), opponent: text().notNull() },
    (table) => [
        index('matches_by_club').on(table.clubId, table.kickoff),
        thisCentury('kickoff', table.kickoff),
        readable('opponent', table.opponent, 80),
        staffWrite(),
    ],
);

export const clubNotes = pgTable(
    'club_notes',
    { id: randomId(), clubId: clubId(), userId: uuid(), text: text().notNull(), createdAt: writtenAt() },
    (table) => [
        index('notes_by_club').on(table.clubId, table.createdAt),
        playerOfClub(table),
        readable('text', table.text, 1000),
        thisCentury('created_at', table.createdAt),
        staffWrite(ownClub, sql`user_id is null or ${ownPlayer}`),
    ],
);

export const slots = pgTable(
    'slots',
    {
        id: randomId(),
        clubId: clubId(),
        staffRole: text().notNull(),
        start: instant().notNull(),
        minutes: integer().notNull(),
        bookedBy: uuid().references(() => accounts.id, { onDelete: 'set null' }),
    },
    (table) => [
        index('slots_by_club').on(table.clubId, table.start),
        index('slots_by_player')
            .on(table.bookedBy)
            .where(sql`booked_by is not null`),
        readable('staff_role', table.staffRole, 80),
        thisCentury('start', table.start),
        between('minutes', table.minutes, 1, 600),
        // Moving a booked slot would make a booking that the player never chose.
        staffWrite(ownClub, sql`booked_by is null`),
    ],
);

export const messages = pgTable(
    'messages',
    {
        id: randomId(),
        ...playerColumns(),
        fromClub: boolean().notNull().default(true),
        party: text().notNull().default('club'),
        body: text().notNull(),
        sentAt: writtenAt(),
        readAt: instant(),
    },
    (table) => [
        index('messages_by_thread').on(table.userId, table.clubId, table.sentAt, table.id),
        index('messages_by_club').on(table.clubId),
        playerOfClub(table),
        oneOf('party', table.party, ['club', 'physio']),
        readable('body', table.body, 2000),
        thisCentury('sent_at', table.sentAt),
        thisCentury('read_at', table.readAt),
        staffRead(),
        staffWrite(sql`${ownClub} and from_club`, ownPlayer),
    ],
);
