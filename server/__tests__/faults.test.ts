/** Database outages and the server's own faults. */
import { randomUUID } from 'node:crypto';

import { databaseProxy } from './databaseProxy';
import { callOn, freshEmail, PASSWORD, SORE_CALF_DAYS, testServer, times } from './harness';

const server = testServer();
let proxy, app, player;

async function statuses() {
    const { token, email } = player;
    const replies = await Promise.all([
        callOn(app, 'health'),
        callOn(app, 'matches', { token }),
        callOn(app, 'shareDays', { token, body: { days: SORE_CALF_DAYS } }),
        callOn(app, 'signIn', { body: { email: `not-${email}`, password: PASSWORD } }),
        callOn(app, 'deleteAccount', { token: 'made-up', query: { receipt: randomUUID() } }),
    ]);
    return replies.map((reply) => reply.status);
}

beforeEach(async () => {
    proxy = await databaseProxy(server.url);
    app = await server.instance({ DATABASE_URL: proxy.url });
    player = await server.player(await server.club());
    await times(2, () => callOn(app, 'health'));
});
afterEach(() => proxy.cut());

test.each(['cut', 'stall'])('a database outage (%s) gives 503, never 401, and the server recovers', async (outage) => {
    proxy[outage]();
    expect(await statuses()).toEqual([503, 503, 503, 503, 503]);

    await proxy.mend();
    expect(await statuses()).toEqual([200, 200, 204, 401, 401]);
});

test('a connection lost inside a transaction gives 503 and changes nothing', async () => {
    const reply = await server.midDeletion(player, () => callOn(app, 'deleteAccount', player), proxy.cut);

    expect(reply.status).toBe(503);
    await proxy.mend();
    expect((await callOn(app, 'club', player)).data.link).toMatchObject({ sharing: true });
});

test('a fault puts no token, password, email or message in the reply or the log', async () => {
    const logged = [];
    const watched = await server.instance();
    watched.addHook('onRequest', async (request) => {
        request.log.error = (...entry) => logged.push(entry);
    });
    // Each cast fails with an error that quotes the value.
    await server.sql(`alter table messages add constraint broken check (body::int > 0) not valid`);
    await server.sql(`alter table accounts add constraint broken check (password_hash::int > 0) not valid`);
    const email = freshEmail();

    const replies = [
        await callOn(watched, 'sendMessage', {
            token: player.token,
            body: { id: randomUUID(), body: 'My groin\n    at the groin' },
        }),
        await callOn(watched, 'signUp', { body: { email, password: PASSWORD } }),
    ];
    for (const table of ['messages', 'accounts']) await server.sql(`alter table ${table} drop constraint broken`);

    expect(replies.map((reply) => reply.code)).toEqual(['fault', 'fault']);
    expect(logged.map(([entry]) => [entry.route, entry.fault.code])).toEqual([
        ['/team/messages', '22P02'],
        ['/auth/sign-up', '22P02'],
    ]);
    for (const secret of [player.token, PASSWORD, email, 'groin', 'argon2', 'insert into']) {
        expect(JSON.stringify([replies, logged])).not.toContain(secret);
    }
});
