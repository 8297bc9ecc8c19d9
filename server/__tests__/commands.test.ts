/** `npm run server` and `npm run operator`, as real processes. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { dropDatabase, ensureBareDatabase, uniqueDatabaseName } from '../../dev/server/database';
import { readConfig } from '../config';
import { withClient } from '../db/connection';
import { databaseProxy } from './databaseProxy';
import { PASSWORD, testServer } from './harness';
import { asStaff } from './staffLogin';

const server = testServer();
const children = [];

function start(script, settings, ...words) {
    const login = Object.entries(process.env).filter(([name]) => /^(USER|HOME|PG.*)$/.test(name));
    const env = { ...Object.fromEntries(login), DATABASE_URL: server.url, PORT: '0', ...settings };
    const child = spawn(process.execPath, ['--require', 'tsx/cjs', `server/${script}.ts`, ...words], { env });
    children.push(child);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    return {
        stop: () => child.kill('SIGTERM'),
        address: once(child.stdout, 'data').then(() => output.match(/http:\S+/)?.[0]),
        ended: once(child, 'close').then(([code]) => ({ code, output })),
    };
}

const operator = (...words) => start('operator/main', {}, ...words).ended;
const oneLine = (cause) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${cause}.*\n$`)) });

afterEach(() => children.splice(0).forEach((child) => child.kill('SIGKILL')));

test('two servers starting together migrate an empty database once, and seed no login', async () => {
    const name = uniqueDatabaseName('test');
    const DATABASE_URL = await ensureBareDatabase(name);
    try {
        for (const instance of [start('main', { DATABASE_URL }), start('main', { DATABASE_URL })]) {
            expect(await (await fetch(`${await instance.address}/health`)).json()).toEqual({ ok: true });
            instance.stop();
            expect((await instance.ended).code).toBe(0);
        }
        const counts = 'select (select count(*) from accounts) as logins, count(*) as surveys from consensus_patterns';
        expect((await withClient(DATABASE_URL, (client) => client.query(counts))).rows).toEqual([
            { logins: '0', surveys: '4' },
        ]);
    } finally {
        await dropDatabase(name);
    }
});

test('a request under way when the server is stopped gets its answer', async () => {
    const player = await server.player(await server.club());
    const instance = start('main');
    const address = await instance.address;
    const deletion = () =>
        fetch(`${address}/account`, { method: 'DELETE', headers: { authorization: `Bearer ${player.token}` } });
    const isListening = () => fetch(`${address}/health`, { method: 'HEAD' }).catch(() => false);

    const response = await server.midDeletion(player, deletion, async () => {
        instance.stop();
        while (await isListening());
    });

    expect([response.status, response.headers.get('connection')]).toEqual([204, 'close']);
    expect(await instance.ended).toEqual({ code: 0, output: `Limberday server listening at ${address}\n` });
});

test('a missing setting, a taken port and an unreachable database each get one line', async () => {
    const proxy = await databaseProxy(server.url);
    const taken = await start('main', { PORT: String(proxy.port) }).ended;
    proxy.cut();

    expect(taken).toEqual(oneLine(`Port ${proxy.port} is already in use`));
    expect(await start('main', { DATABASE_URL: proxy.url }).ended).toEqual(
        oneLine(`PostgreSQL at 127.0.0.1:${proxy.port}`),
    );
    expect(await start('main', { DATABASE_URL: '' }).ended).toEqual(oneLine('DATABASE_URL is not set'));
});

test.each([
    ['DATABASE_URL', 'localhost'],
    ['PORT', 'eighty'],
    ['CORS_ORIGINS', '*'],
    ['TRUSTED_PROXIES', 'true'],
    ['AI_BASE_URL', 'localhost:8080'],
    ['AI_BASE_URL', 'http://model.test/v1'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => readConfig({ DATABASE_URL: server.url, [name]: value })).toThrow(name);
});

test('the operator creates a club that a player can link and its staff can reach', async () => {
    const { output } = await operator('create-club', "St Mary's; FC");
    const printed = (label) => output.match(new RegExp(`${label}: +(.+)`))[1];
    const player = await server.player({ code: printed('Club code') });
    const staff = asStaff(server.url, { staffLogin: printed('Staff login'), staffPassword: printed('Staff password') });

    expect((await player.call('club')).data.link.club.name).toBe("St Mary's; FC");
    expect((await staff('select user_id from club_links')).rows).toEqual([{ user_id: player.id }]);
});

test('the operator issues a reset code that the app accepts as printed', async () => {
    const { email, id } = await server.player();
    const [code] = (await operator('reset-code', email.toUpperCase())).output.match(/\w{4}-\w{4}-\w{4}/);

    expect((await server.call('resetPassword', { body: { email, code, password: PASSWORD } })).data.userId).toBe(id);
});

test("the operator's mistakes are named", async () => {
    expect(await operator('reset-code', 'nobody@limberday.test')).toEqual(oneLine('No account has the email'));
    expect(await operator('create-club', '--help')).toEqual({ code: 1, output: expect.stringContaining('Usage') });
});
