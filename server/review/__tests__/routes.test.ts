/** Serving a month's review. */
import { sharedDay, SORE_CALF_DAYS, testServer, times } from '../../__tests__/harness';

const server = testServer();
const march = { params: { month: '2024-03' } };
const textsOf = async (reader) => (await reader.call('review', march)).data.themes.map((theme) => theme.text);
const upload = (...days) => player.call('shareDays', { body: { days } });
const soreOn = (date) => sharedDay(date, { marks: SORE_CALF_DAYS[0].marks });
const stored = () => server.sql('select by_staff from monthly_reviews where club_id = $1', club.id);
let club, player;

beforeEach(async () => {
    club = await server.club();
    player = await server.player(club);
});

test("is built once, from that player's days in that month", async () => {
    await upload(...SORE_CALF_DAYS, ...['2024-02-29', '2024-03-01', '2024-03-31', '2024-04-01'].map(soreOn));

    expect(await times(3, () => textsOf(player))).toEqual(Array(3).fill(['Your left calf was sore on 5 days.']));
    expect(await textsOf(await server.player(club))).toEqual([]);
    expect(await stored()).toEqual([{ by_staff: false }]);
});

test('takes in days that are uploaded after it was first asked for', async () => {
    expect(await textsOf(player)).toEqual([]);
    await upload(...SORE_CALF_DAYS);
    expect(await textsOf(player)).toEqual(['Your left calf was sore on 3 days.']);
    await upload(soreOn('2024-03-31'));
    expect(await textsOf(player)).toEqual(['Your left calf was sore on 4 days.']);
});

test('stays stored when the same days are uploaded again', async () => {
    await upload(...SORE_CALF_DAYS);
    await textsOf(player);
    await upload(...SORE_CALF_DAYS, soreOn('2024-04-02'));

    expect(await stored()).toHaveLength(1);
});

test('a row written by staff wins, even after one was built', async () => {
    await upload(...SORE_CALF_DAYS);
    await textsOf(player);
    const themes = JSON.stringify([{ text: 'From staff', tip: 'Try this' }]);
    await server.insert('monthly_reviews', { club_id: club.id, user_id: player.id, month: '2024-03', themes });
    expect(await textsOf(player)).toEqual(['From staff']);

    await upload(soreOn('2024-03-31'));
    expect(await textsOf(player)).toEqual(['From staff']);
});

test('a month that has not ended is a 404', async () => {
    expect(await player.call('review', { params: { month: '2099-12' } })).toMatchObject({
        status: 404,
        message: 'That month has not ended yet',
    });
});
