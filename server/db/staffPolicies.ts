/** Row-level security for staff logins. The server owns the tables, so none of it applies to the server. */
import { type SQL, sql } from 'drizzle-orm';
import { pgPolicy } from 'drizzle-orm/pg-core';

export const ownClub = sql`club_id = (select staff_club_id())`;

/** The login sees only its own club's active links, so this needs no club of its own. */
export const ownPlayer = sql`user_id in (select user_id from club_links)`;

export const staffRead = (rows: SQL = ownClub) => pgPolicy('staff_read', { for: 'select', using: rows });

export function staffWrite(rows: SQL = ownClub, newRows?: SQL) {
    return pgPolicy('staff_write', { for: 'all', using: rows, withCheck: newRows && sql`${rows} and (${newRows})` });
}
