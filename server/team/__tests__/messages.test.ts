/** A player's thread: sending once, paging and read receipts. */
import { randomUUID } from 'node:crypto';

import { inHours, testServer, times } from '../../__tests__/harness';

const server = testServer();
const draft = (body = 'My calf is tight') => ({ body: { id: randomUUID(), party: 'physio', body } });
const stored = () => server.sql('select * from messages where club_id = $1', club.id);
let club, player, teammate;

beforeEach(async () => {
    club = await server.club();
    [player, teammate] = await times(2, () => server.player(club));
});

test('a message whose reply was lost is stored once', async () => {
    const message = draft();

    const replies = [
        ...(await times(5, () => player.call('sendMessage', message))),
        await player.call('sendMessage', message),
    ];

    expect(replies[0].data).toMatchObject({ ...message.body, fromClub: false, readAt: null });
    expect(replies).toEqual(Array(6).fill(replies[0]));
    expect(await stored()).toHaveLength(1);
});

test('text stays text', async () => {
    const text = `'); drop table messages; -- "quoted" \\ $1 <b>bold</b>\n🦵 שלום \u0001`;
    await player.call('sendMessage', draft(`  ${text} `));

    expect((await player.call('messages')).data).toMatchObject([{ body: text }]);
});

test('an id that is taken neither reveals nor replaces the other message', async () => {
    const message = draft();
    await teammate.call('sendMessage', message);

    expect((await player.call('sendMessage', message)).code).toBe('conflict');
    expect((await teammate.call('sendMessage', { body: { ...message.body, body: 'Other' } })).code).toBe('conflict');
    expect(await stored()).toMatchObject([{ user_id: teammate.id, body: message.body.body }]);
});

test('pages back through a thread with no gap or repeat, even when times are equal', async () => {
    const moments = [inHours(-3), inHours(-2), inHours(-1)];
    await times(120, (index) => server.messageTo(club, player, { sent_at: moments[index % 3] }));

    const pages = [(await player.call('messages')).data];
    while (pages[0].length > 0)
        pages.unshift((await player.call('messages', { query: { before: pages[0][0].id } })).data);

    expect(pages.map((page) => page.length)).toEqual([0, 20, 50, 50]);
    expect(pages.flat()).toMatchObject(
        await server.sql('select id from messages where user_id = $1 order by sent_at, id', player.id),
    );
});

test('readAt is set by the receipt, not by fetching, and the first time stands', async () => {
    const message = await server.messageTo(club, player);
    await player.call('messages');
    expect(await stored()).toMatchObject([{ read_at: null }]);

    const first = await player.call('readMessage', { params: message });

    expect(await player.call('readMessage', { params: message })).toEqual(first);
    expect((await stored())[0].read_at.getTime()).toBe(Date.parse(first.data.readAt));
});

test("a player reaches no teammate's messages, and cannot mark their own as read", async () => {
    await server.messageTo(club, teammate);
    const theirs = await server.messageTo(club, teammate);
    const { data: own } = await player.call('sendMessage', draft());

    expect((await player.call('messages')).data).toEqual([own]);
    expect((await player.call('messages', { query: { before: theirs.id } })).data).toEqual([]);
    expect((await player.call('readMessage', { params: theirs })).code).toBe('not_found');
    expect((await player.call('readMessage', { params: own })).code).toBe('not_found');
    expect((await stored()).map((row) => row.read_at)).toEqual([null, null, null]);
});

test("a former club's thread does not follow the player to a new one", async () => {
    const old = await server.messageTo(club, player);
    await player.call('linkClub', { body: await server.club() });
    await player.call('setSharing', { body: { sharing: true, playerName: 'Number 9' } });

    expect((await player.call('messages')).data).toEqual([]);
    expect((await player.call('readMessage', { params: old })).code).toBe('not_found');
});

test('with sharing off, a player can read but sends no message or receipt', async () => {
    const message = await server.messageTo(club, player);
    await player.call('setSharing', { body: { sharing: false } });

    expect((await player.call('messages')).data).toHaveLength(1);
    expect((await player.call('sendMessage', draft())).code).toBe('sharing_off');
    expect((await player.call('readMessage', { params: message })).code).toBe('sharing_off');
    expect(await stored()).toMatchObject([{ id: message.id, read_at: null }]);
});
