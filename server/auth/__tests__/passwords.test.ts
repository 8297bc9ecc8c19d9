/** Changing and resetting a password. */
import { freshEmail, PASSWORD, testServer, times, withStatus } from '../../__tests__/harness';
import { issueResetCode } from '../passwordService';

const server = testServer();
const NEXT = 'battery staple';
const signIn = (password) => server.call('signIn', { body: { email, password } });
const reset = (code, owner = email) => server.call('resetPassword', { body: { email: owner, code, password: NEXT } });
const change = (password) =>
    server.call('changePassword', { token: phone.token, body: { password, newPassword: NEXT } });
const isLive = async ({ token }) => (await server.call('club', { token })).status === 200;
const newCode = () => issueResetCode(server.app.db, email);
let email, phone, tablet;

beforeEach(async () => {
    email = freshEmail();
    phone = (await server.call('signUp', { body: { email, password: PASSWORD } })).data;
    tablet = (await signIn(PASSWORD)).data;
});

test('a change keeps this phone signed in and signs out the others', async () => {
    expect((await change(PASSWORD)).status).toBe(204);

    expect([await isLive(phone), await isLive(tablet)]).toEqual([true, false]);
    expect([(await signIn(NEXT)).status, (await signIn(PASSWORD)).status]).toEqual([200, 401]);
});

test('a wrong current password is a 409, and signs no one out', async () => {
    expect((await change('not it')).status).toBe(409);
    expect([await isLive(phone), await isLive(tablet)]).toEqual([true, true]);
});

test('a sign-in with the old password cannot outlive a change that it races', async () => {
    const [, signIns] = await Promise.all([change(PASSWORD), times(8, () => signIn(PASSWORD))]);

    expect(signIns.filter((reply) => ![200, 401].includes(reply.status))).toEqual([]);
    expect(await server.sql('select from tokens where user_id = $1', phone.userId)).toHaveLength(1);
});

test('a reset code works once, and signs out every other phone', async () => {
    const code = await newCode();

    const accepted = withStatus(await times(3, () => reset(` ${code.toLowerCase()} `)), 200);

    expect(accepted).toHaveLength(1);
    expect(await Promise.all([accepted[0].data, phone, tablet].map(isLive))).toEqual([true, false, false]);
    expect((await signIn(NEXT)).status).toBe(200);
});

test("a reset code is stored hashed, and fails if replaced, expired or someone else's", async () => {
    const [replaced, code] = [await newCode(), await newCode()];
    expect(await server.tablesHolding(code)).toEqual([]);

    const replies = [
        await reset(replaced),
        await reset(code, (await server.player()).email),
        await reset(code, freshEmail()),
    ];
    await server.sql(`update reset_codes set expires_at = expires_at - interval '24 hours'`);
    replies.push(await reset(code));

    expect(replies.map((reply) => reply.code)).toEqual(Array(4).fill('wrong_credentials'));
    expect(await isLive(phone)).toBe(true);
});
