/** Listing, booking and cancelling slots. */
import { callOn, inHours, testServer, times, withStatus } from '../../__tests__/harness';

const server = testServer();
const holderOf = async (slot) => (await server.sql('select booked_by from slots where id = $1', slot.id))[0].booked_by;
let club, player, teammate, slot;

beforeEach(async () => {
    club = await server.club();
    [player, teammate] = await times(2, () => server.player(club));
    slot = await server.slot(club);
});

test("lists future slots that are open or the player's own", async () => {
    const mine = await server.slot(club, { start: inHours(2), booked_by: player.id });
    await server.slot(club, { booked_by: teammate.id });
    await server.slot(club, { start: inHours(-1) });
    await server.slot(await server.club());

    expect((await player.call('slots')).data).toMatchObject([
        { id: mine.id, mine: true },
        { id: slot.id, mine: false, staffRole: 'Physio', minutes: 30 },
    ]);
});

test('a booking is listed until it ends', async () => {
    const underWay = await server.slot(club, { start: inHours(-1), minutes: 90, booked_by: player.id });
    await server.slot(club, { start: inHours(-1), minutes: 30, booked_by: player.id });
    await server.slot(club, { start: inHours(-1), minutes: 90 });

    expect((await player.call('slots')).data).toMatchObject([{ id: underWay.id, mine: true }, { id: slot.id }]);
});

test('a booking is listed however many open slots come first', async () => {
    await times(210, () => server.slot(club));
    const mine = await server.slot(club, { start: inHours(900), booked_by: player.id });

    expect((await player.call('slots')).data.at(-1).id).toBe(mine.id);
});

test('booking and cancelling can each be repeated', async () => {
    const booked = await times(2, () => player.call('bookSlot', { params: slot }));
    expect(booked).toMatchObject([{ data: { id: slot.id, mine: true } }, { data: { id: slot.id, mine: true } }]);
    expect(await holderOf(slot)).toBe(player.id);

    expect(withStatus(await times(2, () => player.call('cancelSlot', { params: slot })), 204)).toHaveLength(2);
    expect(await holderOf(slot)).toBeNull();
});

test('50 players racing for one slot across two instances give one booking', async () => {
    const instances = [server.app, await server.instance()];
    const players = await times(50, () => server.player(club));

    const replies = await times(50, (index) =>
        callOn(instances[index % 2], 'bookSlot', { params: slot, token: players[index].token }),
    );

    expect(withStatus(replies, 200)).toHaveLength(1);
    expect(withStatus(replies, 409)).toHaveLength(49);
    expect(await holderOf(slot)).toBe(players[replies.findIndex((reply) => reply.status === 200)].id);
});

test.each(['bookSlot', 'cancelSlot'])("%s reaches no teammate's booking, other club or past slot", async (route) => {
    await teammate.call('bookSlot', { params: slot });
    const theirs = await server.slot(await server.club());
    const past = await server.slot(club, { start: inHours(-1), booked_by: player.id });

    expect(await player.call(route, { params: slot })).toMatchObject({
        status: 409,
        message: 'Someone else has booked that slot',
    });
    expect(await player.call(route, { params: past })).toMatchObject({
        status: 409,
        message: 'That slot has already started',
    });
    expect((await player.call(route, { params: theirs })).code).toBe('not_found');
    expect(await Promise.all([slot, past, theirs].map(holderOf))).toEqual([teammate.id, player.id, null]);
});

test('with sharing off, a player can cancel but not book', async () => {
    await player.call('bookSlot', { params: slot });
    await player.call('setSharing', { body: { sharing: false } });

    expect((await player.call('cancelSlot', { params: slot })).status).toBe(204);
    expect((await player.call('bookSlot', { params: slot })).code).toBe('sharing_off');
    expect(await holderOf(slot)).toBeNull();
});

test('with bookings off, nothing is booked', async () => {
    await server.sql('update clubs set bookings_on = false where id = $1', club.id);

    expect((await player.call('bookSlot', { params: slot })).status).toBe(403);
    expect(await holderOf(slot)).toBeNull();
});

test.each(['leaveClub', 'deleteAccount'])('bookings racing with %s hold no slot', async (route) => {
    const open = await times(30, () => server.slot(club));
    const bookInTurn = async (lane) => {
        for (const next of open.slice(lane * 10, lane * 10 + 10)) {
            expect((await player.call('bookSlot', { params: next })).status).toBeLessThan(500);
        }
    };

    const [ended] = await Promise.all([player.call(route), times(3, bookInTurn)]);

    expect(ended.status).toBe(204);
    expect(await server.tablesHolding(player.id)).not.toContain('slots');
});
