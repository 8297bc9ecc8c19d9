/** What a club's staff login can and cannot do. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sharedDay, SORE_CALF_DAYS, testServer } from '../../__tests__/harness';
import { asStaff } from '../../__tests__/staffLogin';
import { createClub } from '../createClub';

const server = testServer();
const CLUB_TABLES = ['club_links', 'club_notes', 'matches', 'messages', 'monthly_reviews', 'shared_days', 'slots'];
const REFUSED = /permission denied|row-level security|must be owner/;
let ours, theirs, leaver;

/** A club with one player, and a row in every table. */
async function busyClub() {
    const club = await createClub(server.app.db, 'Test Club');
    const staff = asStaff(server.url, club);
    const player = await server.player(club);
    await staff(`
        update clubs set bookings_on = true, messages_on = true, review_on = true;
        insert into matches (kickoff, opponent) values (now(), 'Example Town');
        insert into club_notes (text) values ('A note')`);
    const today = sharedDay(new Date().toISOString().slice(0, 10), { marks: SORE_CALF_DAYS[0].marks });
    await player.call('bookSlot', { params: await server.slot(club) });
    await player.call('sendMessage', { body: { id: randomUUID(), body: 'From the player' } });
    await player.call('shareDays', { body: { days: [...SORE_CALF_DAYS, today] } });
    await player.call('review', { params: { month: '2024-03' } });
    return { ...club, staff, player };
}

function run(statement) {
    const values = {
        PLAYER: ours.player.id,
        RIVAL: theirs.player.id,
        LEAVER: leaver.id,
        THEIR_CLUB: theirs.id,
        THEIR_LOGIN: theirs.staffLogin,
    };
    return ours.staff(statement.replace(/\b[A-Z_]{5,}\b/g, (name) => `'${values[name]}'`));
}

beforeAll(async () => {
    [ours, theirs] = [await busyClub(), await busyClub()];
    leaver = await server.player(ours);
    await leaver.call('leaveClub');
});

test('every statement in docs/club-staff.md works, and the player sees the result', async () => {
    const { staff, player } = await busyClub();
    const blocks = [...readFileSync('docs/club-staff.md', 'utf8').matchAll(/```sql\s(.*?)```/gs)];
    const statements = blocks.flatMap(([, block]) => block.match(/[^;]+;/g));

    for (const statement of statements) {
        const { rowCount } = await staff(statement.replaceAll('PLAYER_ID', player.id));
        expect({ statement, touchedRows: rowCount > 0 }).toEqual({ statement, touchedRows: true });
    }

    expect((await player.call('notes')).data[0].text).toContain('Lighter week');
    expect(Date.parse((await player.call('slots')).data.at(-1).start)).toBe(Date.parse('2040-05-10T08:00Z'));
    expect((await player.call('messages')).data.slice(1)).toMatchObject([
        { fromClub: true, party: 'physio', readAt: null },
        { fromClub: true, party: 'club', readAt: null },
    ]);
    expect((await player.call('review', { params: { month: '2025-04' } })).data.themes).toHaveLength(1);
});

test("reads its own club's rows and no other's", async () => {
    for (const table of CLUB_TABLES) {
        expect([table, (await run(`select distinct club_id from ${table}`)).rows]).toEqual([
            table,
            [{ club_id: ours.id }],
        ]);
    }
    expect((await run('select id from clubs')).rows).toEqual([{ id: ours.id }]);
    expect((await run('select user_id from club_links')).rows).toEqual([{ user_id: ours.player.id }]);
});

test('has no right of any kind on any other table', async () => {
    const { rows } = await run(`
        select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r' and (
            has_any_column_privilege(oid, 'select, insert, update, references')
            or has_table_privilege(oid, 'delete, truncate, trigger')
        )`);

    expect(rows.map((row) => row.relname).sort()).toEqual([...CLUB_TABLES, 'clubs'].sort());
});

test('cannot pass for another club with a temporary table', async () => {
    const results = await run(`
        create temporary table clubs as select THEIR_CLUB::uuid as id, current_user::text as staff_login;
        select distinct club_id from shared_days`);

    expect(results.at(-1).rows).toEqual([{ club_id: ours.id }]);
});

test.each([
    'select email from accounts',
    'set role THEIR_LOGIN',
    'truncate matches',
    'alter table matches disable row level security',
    'update clubs set staff_login = null',
    'update matches set club_id = THEIR_CLUB',
    `insert into matches (club_id, kickoff, opponent) values (THEIR_CLUB, now(), 'x')`,
    `insert into messages (club_id, user_id, body) values (THEIR_CLUB, RIVAL, 'x')`,
    `insert into messages (user_id, body) values (RIVAL, 'x')`,
    `insert into messages (user_id, body) values (LEAVER, 'x')`,
    `insert into club_notes (user_id, text) values (RIVAL, 'x')`,
    `insert into monthly_reviews (user_id, month, themes) values (RIVAL, '2024-01', '[]')`,
    'insert into club_links (user_id) values (RIVAL)',
    'update club_links set sharing = true',
    `insert into messages (user_id, from_club, body) values (PLAYER, false, 'x')`,
    `insert into messages (user_id, body, read_at) values (PLAYER, 'x', now())`,
    'update messages set read_at = now()',
    `update messages set body = 'x'`,
    `insert into slots (staff_role, start, minutes, booked_by) values ('x', now(), 30, PLAYER)`,
    'update slots set booked_by = PLAYER',
    'update slots set start = now() where booked_by = PLAYER',
    `insert into shared_days (user_id, date, factors, marks, flags, weekly_load) values (PLAYER, '2024-01-01', '[]', '[]', '[]', 0)`,
    'update shared_days set score = 100',
])('is refused: %s', async (statement) => {
    await expect(run(statement)).rejects.toThrow(REFUSED);
});

test.each([
    ...['matches', 'club_notes', 'slots', 'messages', 'monthly_reviews'].map(
        (table) => `delete from ${table} where club_id = THEIR_CLUB`,
    ),
    'update clubs set review_on = false where id = THEIR_CLUB',
    'delete from messages where not from_club',
    `update monthly_reviews set themes = '[]' where not by_staff`,
])('touches no row: %s', async (statement) => {
    expect((await run(statement)).rowCount).toBe(0);
});
