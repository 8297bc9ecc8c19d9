/** Creates a club, with the code for its players and the database login for its staff. */
import { sql } from 'drizzle-orm';
import { escapeLiteral } from 'pg';

import { randomCode, randomToken } from '../auth/secrets';
import { type Database, inTransaction } from '../db/connection';
import { clubs } from '../db/schema/clubs';

/** The columns that staff may write. Each table's policies say which rows. */
const STAFF_GRANTS = [
    'usage on schema public',
    'select on clubs, club_links, shared_days, matches, club_notes, slots, messages, monthly_reviews',
    'delete on matches, club_notes, slots, messages, monthly_reviews',
    'update (name, bookings_on, messages_on, review_on) on clubs',
    'insert (club_id, kickoff, opponent), update (kickoff, opponent) on matches',
    'insert (club_id, user_id, text), update (text) on club_notes',
    'insert (club_id, staff_role, start, minutes), update (staff_role, start, minutes) on slots',
    'insert (club_id, user_id, from_club, party, body) on messages',
    'insert (club_id, user_id, month, themes), update (themes) on monthly_reviews',
];

export function createClub(db: Database, name: string) {
    const code = randomCode(8);
    // Every login can list the others' names, so this one says nothing of the club or its code.
    const staffLogin = `limberday_staff_${randomCode(10).toLowerCase()}`;
    const staffPassword = randomToken();
    const role = sql.identifier(staffLogin);

    return inTransaction(db, async (tx) => {
        const [club] = await tx.insert(clubs).values({ name, code, staffLogin }).returning({ id: clubs.id });
        await tx.execute(
            sql`create role ${role} login connection limit 5 password ${sql.raw(escapeLiteral(staffPassword))}`,
        );
        for (const grant of STAFF_GRANTS) await tx.execute(sql`grant ${sql.raw(grant)} to ${role}`);
        return { id: club!.id, code, staffLogin, staffPassword };
    });
}
