/** Matches and notes, and the checks that every Team route shares. */
import { randomUUID } from 'node:crypto';

import { teamRoutes } from '../../../contract/team';
import { inHours, testServer } from '../../__tests__/harness';

const server = testServer();

const inputFor = (route) => ({
    params: { id: randomUUID(), month: '2024-03' },
    body: route === 'sendMessage' ? { id: randomUUID(), body: 'Hello' } : undefined,
});

test("lists the club's matches from three days ago, soonest first", async () => {
    const [club, other] = [await server.club(), await server.club()];
    const player = await server.player(club, { sharing: false });
    for (const [opponent, hours] of Object.entries({ Later: 200, Next: 72, Recent: -70, Old: -74 })) {
        await server.insert('matches', { club_id: club.id, opponent, kickoff: inHours(hours) });
    }
    await server.insert('matches', { club_id: other.id, opponent: 'Theirs', kickoff: inHours(1) });

    expect((await player.call('matches')).data.map((match) => match.opponent)).toEqual(['Recent', 'Next', 'Later']);
});

test("lists the club's notes and the player's own, never a teammate's or another club's", async () => {
    const [club, other] = [await server.club(), await server.club()];
    const [player, teammate] = [await server.player(club), await server.player(club)];
    await server.insert('club_notes', { club_id: club.id, text: 'Lighter week' });
    await server.insert('club_notes', { club_id: club.id, user_id: player.id, text: 'Yours' });
    await server.insert('club_notes', { club_id: club.id, user_id: teammate.id, text: 'Not yours' });
    await server.insert('club_notes', { club_id: other.id, text: 'Not your club' });

    expect((await player.call('notes')).data).toMatchObject([
        { text: 'Yours', personal: true },
        { text: 'Lighter week', personal: false },
    ]);
});

test.each(Object.keys(teamRoutes))('%s is a 404 with no club, and after leaving one', async (route) => {
    const [never, left] = [await server.player(), await server.player(await server.club())];
    await left.call('leaveClub');

    expect((await never.call(route, inputFor(route))).code).toBe('no_club');
    expect((await left.call(route, inputFor(route))).code).toBe('no_club');
});

test.each([
    ['bookings_on', ['slots', 'bookSlot', 'cancelSlot']],
    ['messages_on', ['messages', 'sendMessage', 'readMessage']],
    ['review_on', ['review']],
])('without %s, only its own routes are a 403', async (feature, expected) => {
    const player = await server.player(await server.club({ [feature]: false }), { sharing: false });
    const refused = [];
    for (const route of Object.keys(teamRoutes)) {
        const { status, message } = await player.call(route, inputFor(route));
        if (status === 403) refused.push([route, message]);
    }

    expect(refused).toEqual(expected.map((route) => [route, 'Not turned on by your club']));
});
