/** Limits on guesses and sign-ups. The addresses are only labels on injected requests. */
import { callOn, freshEmail, PASSWORD, testServer, times, withStatus } from '../../__tests__/harness';
import { issueResetCode } from '../../auth/passwordService';
import { networkOf } from '../network';

const server = testServer();
const wrong = (more) => ({ body: { email: account.email, password: 'a wrong guess' }, ...more });
const signIn = (from) => server.call('signIn', { body: { email: account.email, password: PASSWORD }, from });
const minutesPass = (minutes) => server.sql('update rate_limits set expire = expire - $1', minutes * 60_000);
let account, second;

beforeAll(async () => {
    second = await server.instance({ TRUSTED_PROXIES: '192.0.2.200' });
});

beforeEach(async () => {
    await server.sql('delete from rate_limits');
    account = (await server.call('signUp', { body: { email: freshEmail(), password: PASSWORD } })).data;
});

test.each([
    ['signIn', 401],
    ['resetPassword', 401],
    ['changePassword', 409],
    ['linkClub', 404],
])('of 30 parallel guesses at %s across two instances, 10 are judged', async (route, status) => {
    const body = { ...wrong().body, newPassword: PASSWORD, code: 'ZZZZ9999' };

    const replies = await times(30, (index) =>
        callOn([server.app, second][index % 2], route, { body, token: account.token }),
    );

    expect(withStatus(replies, status)).toHaveLength(10);
    expect(withStatus(replies, 429)).toHaveLength(20);
});

test('30 teammates with three typos each sign up, sign in and link from one Wi-Fi', async () => {
    const club = await server.club();
    const join = async () => {
        const body = { email: freshEmail(), password: PASSWORD };
        await server.call('signUp', { body });
        await times(3, () => server.call('signIn', { body: { ...body, password: 'typo' } }));
        const { token } = (await server.call('signIn', { body })).data;
        await times(3, () => server.call('linkClub', { token, body: { code: 'TYPO' } }));
        await server.call('linkClub', { token, body: club });
    };

    for (let group = 0; group < 6; group++) await times(5, join);

    expect(await server.sql('select from club_links where club_id = $1', club.id)).toHaveLength(30);
});

test("a stranger's guesses stop their own network for 15 minutes, and not the player", async () => {
    await times(60, () => server.call('signIn', wrong({ from: '192.0.2.66' })));

    const refused = await signIn('192.0.2.66');
    expect(refused.message).toBe('Too many tries. Try again in 15 minutes.');
    expect(Number(refused.retryAfter)).toBeGreaterThan(800);
    expect((await signIn('192.0.2.1')).status).toBe(200);
    await minutesPass(15);
    expect((await signIn('192.0.2.66')).status).toBe(200);
});

test('guesses from many networks are limited too, and a reset code still lets the player in', async () => {
    for (let network = 1; network <= 5; network++)
        await times(10, () => server.call('signIn', wrong({ from: `192.0.2.${network}` })));
    expect((await signIn('192.0.2.99')).status).toBe(429);

    const code = await issueResetCode(server.app.db, account.email);
    expect((await server.call('resetPassword', { body: { ...wrong().body, code } })).status).toBe(200);
});

test('more accounts buy a network no more than 200 guesses at club codes', async () => {
    const replies = [];
    for (const player of await times(21, () => server.player())) {
        replies.push(...(await times(10, () => player.call('linkClub', { body: { code: 'ZZZZ9999' } }))));
    }

    expect(withStatus(replies, 404)).toHaveLength(200);
});

test('a network makes at most 200 sign-ups an hour', async () => {
    const signUp = () => server.call('signUp', { body: { email: freshEmail(), password: PASSWORD } });
    await server.sql('update rate_limits set points = 199');

    expect([(await signUp()).status, (await signUp()).status]).toEqual([200, 429]);
    await minutesPass(60);
    expect((await signUp()).status).toBe(200);
});

test.each([
    ['no proxy is configured', () => server.app, '192.0.2.200', 2],
    ['it is not from the configured proxy', () => second, '192.0.2.201', 2],
    ['it is from the configured proxy', () => second, '192.0.2.200', 0],
])('X-Forwarded-For counts only from a trusted proxy: %s', async (_, app, from, refused) => {
    const replies = await times(12, (index) =>
        callOn(app(), 'signIn', wrong({ from, headers: { 'x-forwarded-for': `192.0.2.${index}` } })),
    );

    expect(withStatus(replies, 429)).toHaveLength(refused);
});

test('an IPv6 subscriber is one network, and a mapped IPv4 address is itself', () => {
    expect(networkOf('2001:db8:1:2::1')).toBe(networkOf('2001:DB8:1:2:ffff::9'));
    expect(networkOf('2001:db8:1:2::1')).not.toBe(networkOf('2001:db8:1:3::1'));
    expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
});
