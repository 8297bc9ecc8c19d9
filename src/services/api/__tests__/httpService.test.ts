import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { ERROR_STATUS } from '../../../../contract/errors';
import { createHttpClient } from '../httpService';

const OFFLINE = { code: 'offline' };
const json = (status, body) => (response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const html = (status) => (response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Join our Wi-Fi</h1>');

let server;

async function serve(answer) {
    const requests = [];
    server = createServer(async (request, response) => {
        const { method, url, headers } = request;
        requests.push({ method, url, headers, body: await text(request) });
        answer(response);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { api: createHttpClient(`http://127.0.0.1:${server.address().port}`), requests };
}

afterEach(() => {
    jest.useRealTimers();
    server.close().closeAllConnections();
});

describe('requests', () => {
    it('carry the token as a bearer header, and no header without one', async () => {
        const { api, requests } = await serve(json(200, { link: null }));
        expect(await api('club', {}, 'abc')).toEqual({ link: null });
        await api('club', {});
        expect(requests.map(({ headers }) => headers.authorization)).toEqual(['Bearer abc', undefined]);
    });

    it('declare JSON only when they have a body', async () => {
        const { api, requests } = await serve(json(204));
        const body = { password: 'old "one"', newPassword: 'nouveau été' };
        await api('changePassword', { body });
        await api('signOut', {});
        expect(requests.map(({ headers }) => headers['content-type'])).toEqual(['application/json', undefined]);
        expect(JSON.parse(requests[0].body)).toEqual(body);
    });

    it('keep a parameter inside its own part of the address', async () => {
        const { api, requests } = await serve(json(204));
        await api('cancelSlot', { params: { id: 'a/b?c' } });
        await api('deleteAccount', { query: { receipt: 'a&b' } });
        expect(requests).toMatchObject([
            { method: 'DELETE', url: '/team/slots/a%2Fb%3Fc/book' },
            { method: 'DELETE', url: '/account?receipt=a%26b' },
        ]);
    });
});

describe('refusals', () => {
    it.each(['signed_out', 'feature_off', 'not_found', 'too_many'])(
        'keep the code %s and its message',
        async (code) => {
            const refusal = { code, message: 'Words for the player' };
            const { api } = await serve(json(ERROR_STATUS[code], refusal));
            await expect(api('slots', {})).rejects.toMatchObject(refusal);
        },
    );
});

describe('offline', () => {
    it.each([
        ['a database outage', json(503, { code: 'unavailable', message: 'Try later' })],
        ['a portal’s 401', html(401)],
        ['a portal’s 200', html(200)],
        ['a gateway’s own JSON 401', json(401, { message: 'Unauthorized' })],
        ['JSON of another shape', json(200, { welcome: true })],
        ['a dropped connection', (response) => response.destroy()],
    ])('is what %s means, whether or not the route has a reply', async (_, answer) => {
        const { api } = await serve(answer);
        await expect(api('club', {})).rejects.toMatchObject(OFFLINE);
        await expect(api('deleteAccount', { query: {} })).rejects.toMatchObject(OFFLINE);
    });

    it('comes after 10 seconds of silence, and no sooner', async () => {
        const { api } = await serve((response) => server.emit('waiting', response));
        jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

        async function answerAfter(ms) {
            const outcome = api('club', {}).catch((error) => error);
            const [response] = await once(server, 'waiting');
            jest.advanceTimersByTime(ms);
            json(200, { link: null })(response);
            return outcome;
        }
        expect(await answerAfter(9_999)).toEqual({ link: null });
        expect(await answerAfter(10_000)).toMatchObject(OFFLINE);
    });
});
