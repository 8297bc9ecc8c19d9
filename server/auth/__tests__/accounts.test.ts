/** Signing up, in and out, token life and deletion. */
import { randomUUID } from 'node:crypto';

import { routes } from '../../../contract/routes';
import { freshEmail, inHours, PASSWORD, SORE_CALF_DAYS, testServer, times, withStatus } from '../../__tests__/harness';
import { issueResetCode } from '../passwordService';

const server = testServer();
const signUp = (email, password = PASSWORD) => server.call('signUp', { body: { email, password } });
const signIn = (email, password = PASSWORD) => server.call('signIn', { body: { email, password } });
const idleFor = (player, days) =>
    server.sql(
        'update tokens set last_used_at = last_used_at - make_interval(days => $2) where user_id = $1',
        player.id,
        days,
    );

test('signs up and in, however the email and accents are typed', async () => {
    const { data } = await signUp(' Player@Limberday.test ', 'caf\u00e9 au lait');

    expect((await signIn('PLAYER@limberday.test', 'cafe\u0301 au lait')).data).toMatchObject({
        userId: data.userId,
        email: 'player@limberday.test',
    });
    expect((await server.call('club', data)).status).toBe(200);
});

test('stores neither the password nor the token', async () => {
    const { data } = await signUp(freshEmail());

    expect(await server.tablesHolding(PASSWORD)).toEqual([]);
    expect(await server.tablesHolding(data.token)).toEqual([]);
});

test('an email makes one account', async () => {
    const email = freshEmail();

    expect((await times(3, () => signUp(email))).map((reply) => reply.status).sort()).toEqual([200, 409, 409]);
});

test('a wrong password and an unknown email get the same answer', async () => {
    const { data } = await signUp(freshEmail());
    const wrong = await signIn(data.email, 'something else');

    expect(wrong.code).toBe('wrong_credentials');
    expect(await signIn(freshEmail())).toEqual(wrong);
});

test('signing out ends that token only', async () => {
    const { data: phone } = await signUp(freshEmail());
    const { data: tablet } = await signIn(phone.email);
    await server.call('signOut', phone);

    expect((await server.call('club', phone)).code).toBe('signed_out');
    expect((await server.call('club', tablet)).status).toBe(200);
});

test('a token lives while it is used, and dies after 90 idle days', async () => {
    const player = await server.player(await server.club());
    for (const route of ['club', 'matches', 'club']) {
        await idleFor(player, 89);
        expect((await player.call(route)).status).toBe(200);
    }
    await idleFor(player, 90);

    expect((await player.call('club')).code).toBe('signed_out');
    expect((await player.call('matches')).code).toBe('signed_out');
});

const BODIES = {
    changePassword: { password: PASSWORD, newPassword: PASSWORD },
    linkClub: { code: 'AB12CD34' },
    setSharing: { sharing: false },
    shareDays: { days: SORE_CALF_DAYS },
    sendMessage: { id: randomUUID(), body: 'Hello' },
    sendOutcome: { cohort: 'rugby', intervention: 'heat', helped: true },
    ask: { role: 'medical', question: 'Why is my calf tight?' },
};
const OPEN_TO_ALL = ['health', 'signUp', 'signIn', 'resetPassword'];

test.each(Object.keys(routes).filter((route) => !OPEN_TO_ALL.includes(route)))(
    '%s needs a live token',
    async (route) => {
        const input = { params: { id: randomUUID(), month: '2024-03' }, body: BODIES[route] };

        expect((await server.call(route, input)).code).toBe('signed_out');
        expect((await server.call(route, { ...input, token: 'made-up' })).code).toBe('signed_out');
    },
);

test("after deletion no table holds the player's id or email, the token is dead and their slot is free", async () => {
    const club = await server.club();
    const [player, teammate] = await times(2, () => server.player(club));
    const slot = await server.slot(club, { booked_by: player.id });
    await server.slot(club, { booked_by: player.id, start: inHours(-48) });
    await server.insert('club_notes', { club_id: club.id, user_id: player.id, text: 'For you' });
    await server.messageTo(club, teammate);
    for (const route of ['shareDays', 'sendMessage', 'sendOutcome']) await player.call(route, { body: BODIES[route] });
    await player.call('review', { params: { month: '2024-03' } });
    await issueResetCode(server.app.db, player.email);
    const tables = await server.sql(
        `select table_name from information_schema.columns where table_schema = 'public' and column_name in ('user_id', 'booked_by')`,
    );
    expect(await server.tablesHolding(player.id)).toEqual(['accounts', ...tables.map((row) => row.table_name).sort()]);

    expect((await player.call('deleteAccount')).status).toBe(204);

    expect(await server.tablesHolding(player.id)).toEqual([]);
    expect(await server.tablesHolding(player.email)).toEqual([]);
    expect((await player.call('club')).code).toBe('signed_out');
    expect((await teammate.call('slots')).data).toMatchObject([{ id: slot.id }]);
    expect((await teammate.call('messages')).data).toHaveLength(1);
});

test('a repeated deletion succeeds only with the same receipt', async () => {
    const player = await server.player();
    const query = { receipt: randomUUID() };

    expect(withStatus(await times(3, () => player.call('deleteAccount', { query })), 204)).toHaveLength(3);
    expect((await player.call('deleteAccount', { query })).status).toBe(204);
    expect((await player.call('deleteAccount', { query: { receipt: randomUUID() } })).code).toBe('signed_out');
    expect((await player.call('deleteAccount')).code).toBe('signed_out');
    expect(await server.tablesHolding(query.receipt)).toEqual([]);
});

test('an expired token deletes nothing, and claims nothing', async () => {
    const player = await server.player();
    await idleFor(player, 91);

    expect((await player.call('deleteAccount', { query: { receipt: randomUUID() } })).code).toBe('signed_out');
    expect(await server.tablesHolding(player.id)).toContain('accounts');
});
