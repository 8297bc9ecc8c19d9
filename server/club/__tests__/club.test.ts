/** Linking, leaving, the sharing switch and the daily upload. */
import { REGION_IDS } from '../../../contract/regions';
import { inHours, sharedDay, SORE_CALF_DAYS, testServer, times, withStatus } from '../../__tests__/harness';

const server = testServer();
const upload = (player, ...days) => player.call('shareDays', { body: { days } });
const rowsOf = (table, player) => server.sql(`select * from ${table} where user_id = $1`, player.id);
const linkOf = async (player) => (await player.call('club')).data.link;
let club, other;

const WAYS_TO_LEAVE = [
    ['leaving', (player) => player.call('leaveClub')],
    ['changing club', (player) => player.call('linkClub', { body: other })],
];
const WAYS_TO_STOP = [
    ...WAYS_TO_LEAVE,
    ['switching off', (player) => player.call('setSharing', { body: { sharing: false } })],
];

beforeEach(async () => {
    [club, other] = await times(2, () => server.club());
});

test('links by a code as people type it, with sharing off', async () => {
    const { id } = await server.club({ code: 'AB12CD34', name: 'Typed FC', review_on: false });
    const player = await server.player();
    expect(await linkOf(player)).toBeNull();

    const { data } = await player.call('linkClub', { body: { code: ' ab12-cd 34\n' } });

    expect(data).toMatchObject({
        club: { id, name: 'Typed FC', bookingsOn: true, reviewOn: false },
        sharing: false,
        playerName: null,
    });
    expect(await linkOf(player)).toEqual(data);
});

test('sharing keeps its start through a change of name, and gets a new one after being off', async () => {
    const player = await server.player();
    await player.call('linkClub', { body: club });
    const since = async (body) => (await player.call('setSharing', { body })).data.sharingSince;

    const first = await since({ sharing: true, playerName: 'Number 9' });
    expect(await since({ sharing: true, playerName: 'Number 10' })).toBe(first);
    expect(await since({ sharing: false })).toBeNull();
    expect((await since({ sharing: true, playerName: 'Number 9' })) > first).toBe(true);
});

test.each(['ZZZZ9999', 'short', '', "' or 1=1", '%'])(
    'the code "%s" is not found, and the link stays',
    async (code) => {
        const player = await server.player(club);

        expect(await player.call('linkClub', { body: { code } })).toMatchObject({
            status: 404,
            message: 'Code not found',
        });
        expect(await linkOf(player)).toMatchObject({ club: { id: club.id }, sharing: true });
    },
);

test("the same club's code again changes nothing", async () => {
    const player = await server.player(club);
    await upload(player, sharedDay('2024-03-04'));
    const before = await linkOf(player);

    expect((await player.call('linkClub', { body: club })).data).toEqual(before);
    expect(await rowsOf('shared_days', player)).toHaveLength(1);
});

test('linking several clubs at once leaves one active', async () => {
    const player = await server.player();

    const replies = await times(8, (index) => player.call('linkClub', { body: [club, other][index % 2] }));

    expect(withStatus(replies, 200)).toHaveLength(8);
    expect((await rowsOf('club_links', player)).map((link) => link.status).sort()).toEqual(['active', 'left']);
});

test('leaving can be repeated, and coming back starts with sharing off', async () => {
    const player = await server.player(club);

    expect(withStatus(await times(2, () => player.call('leaveClub')), 204)).toHaveLength(2);
    expect(await linkOf(player)).toBeNull();
    expect((await player.call('linkClub', { body: club })).data).toMatchObject({ sharing: false, playerName: null });
});

test('an upload keeps one row a day, the latest', async () => {
    const player = await server.player(club);
    const marks = [{ region: 'leftKnee', feel: 'pain', severity: 6 }];
    await upload(player, sharedDay('2024-03-04', { score: null }));
    await upload(player, sharedDay('2024-03-04', { score: 40, marks, weeklyLoad: 1380 }));

    expect(await rowsOf('shared_days', player)).toMatchObject([
        { club_id: club.id, score: 40, marks, weekly_load: 1380 },
    ]);
});

test('the fullest week that the contract allows fits in a request', async () => {
    const twice = [...REGION_IDS, ...REGION_IDS];
    const marks = twice.map((region) => ({ region, feel: 'stiff', severity: 10 }));
    const flags = twice.map((region) => ({ region, kind: 'slowRecovery' }));
    const days = await times(7, (index) => sharedDay(`2024-03-1${index}`, { marks, flags }));

    expect((await upload(await server.player(club), ...days)).status).toBe(204);
});

test('an upload is refused with no club, with sharing off, or with a note or raw reading in it', async () => {
    const [alone, silent, sharing] = [
        await server.player(),
        await server.player(club, { sharing: false }),
        await server.player(club),
    ];
    const day = sharedDay('2024-03-04');

    expect((await upload(alone, day)).code).toBe('no_club');
    expect((await upload(silent, day)).code).toBe('sharing_off');
    expect((await upload(sharing, { ...day, hrvMs: 61 })).message).toContain('hrvMs');
    expect((await upload(sharing, { ...day, marks: [{ region: 'neck', feel: 'sore', note: 'x' }] })).message).toContain(
        'note',
    );
    expect(await server.tablesHolding(club.id)).not.toContain('shared_days');
});

test.each(WAYS_TO_STOP)("%s deletes the name, the days and the built reviews, and no one else's", async (_, stop) => {
    const [player, teammate] = await times(2, () => server.player(club));
    for (const each of [player, teammate]) {
        await upload(each, ...SORE_CALF_DAYS);
        await each.call('review', { params: { month: '2024-03' } });
    }
    await server.insert('monthly_reviews', { club_id: club.id, user_id: player.id, month: '2024-02', themes: '[]' });

    await stop(player);

    expect(await rowsOf('shared_days', player)).toEqual([]);
    expect(await rowsOf('monthly_reviews', player)).toMatchObject([{ month: '2024-02', by_staff: true }]);
    expect((await rowsOf('club_links', player)).filter((link) => link.sharing || link.player_name)).toEqual([]);
    expect(await rowsOf('shared_days', teammate)).toHaveLength(3);
    expect(await rowsOf('monthly_reviews', teammate)).toHaveLength(1);
});

test.each(WAYS_TO_STOP)('uploads and reviews racing with %s leave no row', async (_, stop) => {
    for (let round = 0; round < 8; round++) {
        const player = await server.player(club);
        await upload(player, ...SORE_CALF_DAYS);
        const racers = [
            () => upload(player, sharedDay('2024-03-20')),
            () => player.call('review', { params: { month: '2024-03' } }),
            () => upload(player, sharedDay('2024-04-01')),
        ];
        racers.splice(round % 4, 0, () => stop(player));

        const replies = await Promise.all(racers.map((start) => start()));

        expect(replies.filter((reply) => reply.status >= 500)).toEqual([]);
        expect(await server.tablesHolding(player.id)).toEqual(['accounts', 'club_links', 'tokens']);
    }
});

test.each(WAYS_TO_LEAVE)('%s frees future bookings only', async (_, leave) => {
    const player = await server.player(club);
    const past = await server.slot(club, { start: inHours(-5), booked_by: player.id });
    await server.slot(club, { booked_by: player.id });

    await leave(player);

    expect(await server.sql('select id from slots where booked_by = $1', player.id)).toEqual([{ id: past.id }]);
});
