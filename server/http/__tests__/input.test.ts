/** Bad input gets a 4xx that names the cause. */
import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { routes } from '../../../contract/routes';
import { PASSWORD, sharedDay, testServer } from '../../__tests__/harness';

const server = testServer();
const id = randomUUID();
const email = 'player@limberday.test';
let player;

function send(method, url, payload, type = 'application/json') {
    return server.app.inject({
        method,
        url,
        payload,
        headers: { 'content-type': type, authorization: `Bearer ${player.token}` },
    });
}

beforeEach(async () => {
    player = await server.player(await server.club());
});

test.each([
    ['signUp', /look like an email/, { body: { email: 'nobody', password: PASSWORD } }],
    ['signUp', /at least 8/, { body: { email, password: 'short' } }],
    ['signIn', /Enter your password/, { body: { email } }],
    ['signIn', /NUL/, { body: { email, password: 'pass\0word' } }],
    ['signIn', /body: .*expected object/, {}],
    ['linkClub', /NUL/, { body: { code: 'AB12\0CD3' } }],
    ['setSharing', /name your club knows you by/, { body: { sharing: true, playerName: ' \u00a0\n' } }],
    ['sendMessage', /half of an emoji/, { body: { id, body: 'Leg \ud83e' } }],
    ['sendMessage', /2000 characters/, { body: { id, body: 'a'.repeat(2001) } }],
    ['sendMessage', /^id: /, { body: { id: 7, body: 'Hello' } }],
    ['shareDays', /2000 to 2099/, { body: { days: [sharedDay('0000-01-01')] } }],
    ['shareDays', /days\/0\/date/, { body: { days: [sharedDay('2023-02-29')] } }],
    ['shareDays', /each date once/, { body: { days: [sharedDay('2024-03-04'), sharedDay('2024-03-04')] } }],
    ['shareDays', /weeklyLoad/, { body: { days: [sharedDay('2024-03-04', { weeklyLoad: 2 ** 40 })] } }],
    ['bookSlot', /^id: /, { params: { id: '\0' } }],
    ['messages', /^before: /, { query: { before: [id, id] } }],
    ['review', /YYYY-MM/, { params: { month: '0000-01' } }],
    ['review', /YYYY-MM/, { params: { month: '2024-13' } }],
])('%s is refused with %s', async (route, cause, input) => {
    expect(await player.call(route, input)).toMatchObject({ status: 400, message: expect.stringMatching(cause) });
});

test.each([
    ['broken JSON', 400, /not valid JSON/, '{"code":'],
    ['a poisoned prototype', 400, /not valid JSON/, '{"__proto__":{"code":"A"}}'],
    ['a huge body', 413, /over 128 KB/, JSON.stringify({ code: 'A'.repeat(200_000) })],
    ['deep nesting', 400, /nested/, `{"code":"A","more":${'['.repeat(60_000)}${']'.repeat(60_000)}}`],
    ['a form', 400, /application\/json/, 'code=A', 'application/x-www-form-urlencoded'],
])('%s is a %d', async (_, status, cause, ...request) => {
    const response = await send('POST', '/club/link', ...request);

    expect([response.statusCode, response.json().message]).toEqual([status, expect.stringMatching(cause)]);
});

test.each([
    ['/nowhere', 'not_found'],
    ['/review/%E0%A4%A', 'invalid'],
    [`/review/${'9'.repeat(120)}`, 'invalid'],
])('%s is refused in the form of the contract', async (url, code) => {
    expect((await send('GET', url)).json()).toEqual({ code, message: expect.any(String) });
});

test('a route with no body accepts an empty one labelled as JSON', async () => {
    expect((await send('DELETE', '/club/link')).statusCode).toBe(204);
    expect((await send('POST', '/auth/sign-out', '')).statusCode).toBe(204);
});

test('no body makes any route fail', async () => {
    const withBodies = Object.values(routes).filter((route) => route.body && route !== routes.changePassword);
    const anything = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue());
    const bodies = fc.record({
        password: anything,
        code: anything,
        playerName: anything,
        body: anything,
        days: anything,
        question: anything,
    });
    const check = async ({ method, url }, body) => {
        const response = await send(
            method,
            url,
            JSON.stringify({ id: randomUUID(), email, sharing: true, role: 'medical', ...body }),
        );
        expect(response.statusCode).toBeLessThan(500);
    };

    await fc.assert(fc.asyncProperty(fc.constantFrom(...withBodies), bodies, check), { seed: 1, numRuns: 200 });
});

test('browsers are let in from configured origins only', async () => {
    const app = await server.instance({ CORS_ORIGINS: 'http://localhost:8081/, https://limberday.test' });
    const preflight = async (origin) => {
        const headers = { origin, 'access-control-request-method': 'DELETE' };
        return (await app.inject({ method: 'OPTIONS', url: '/account', headers })).headers;
    };

    expect(await preflight('http://localhost:8081')).toMatchObject({
        'access-control-allow-origin': 'http://localhost:8081',
        'access-control-allow-methods': 'GET, POST, PUT, DELETE',
    });
    expect(await preflight('https://other.test')).not.toHaveProperty('access-control-allow-origin');
});

test.each(['/club', '/nowhere'])('the reply to %s is neither cached nor taken for a page', async (url) => {
    expect((await send('GET', url)).headers).toMatchObject({
        'cache-control': 'no-store',
        'content-type': 'application/json; charset=utf-8',
        'x-content-type-options': 'nosniff',
    });
});
