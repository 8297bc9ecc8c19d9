/** Ask through the real app and PostgreSQL. */
import { inspect } from 'node:util';

import { DISCLAIMER, STAFF_ROLES } from '../../../contract/vocabulary';
import { startCannedModel } from '../../../dev/server/cannedModel';
import { callOn, testServer, times, withStatus } from '../../__tests__/harness';
import { REFUSAL_MARK } from '../prompt';
import { REFUSAL, URGENT } from '../wording';
import { says, scriptedModel } from './scriptedModel';

const EVERYDAY = 'Why is my HRV low?';
const CLEARANCE = 'Can I play tomorrow?';
const EMERGENCY = 'My chest is tight and I feel sick';

const server = testServer();
const model = scriptedModel();
let app, player;

const withModel = (url) => server.instance({ AI_BASE_URL: url, AI_MODEL: 'small' });
const ask = (question, { on = app, token = player.token, ...body } = {}) =>
    callOn(on, 'ask', { token, body: { role: 'medical', question, ...body } });
const answerOf = (...paragraphs) => [...paragraphs, DISCLAIMER].join('\n\n');

beforeAll(async () => {
    app = await withModel(model.url);
});
beforeEach(async () => {
    player = await server.player();
});

test('both routes need a signed-in player', async () => {
    expect((await callOn(app, 'aiStatus')).code).toBe('signed_out');
    expect((await ask(EVERYDAY, { token: null })).code).toBe('signed_out');
    expect(model.requests).toEqual([]);
});

test('says whether AI is set up', async () => {
    expect((await callOn(app, 'aiStatus', player)).data).toEqual({ available: true });
    expect((await player.call('aiStatus')).data).toEqual({ available: false });
    expect((await ask(EVERYDAY, { on: server.app })).code).toBe('ai_not_set_up');
});

test.each(['Sleep matters most.', `Sleep matters most. ${DISCLAIMER}`])(
    'ends "%s" with one disclaimer',
    async (text) => {
        model.respond = says(text);
        expect((await ask(EVERYDAY)).data).toEqual({ answer: answerOf('Sleep matters most.'), refused: false });
    },
);

test.each([
    [CLEARANCE, answerOf(REFUSAL), true],
    [EMERGENCY, answerOf(URGENT), false],
    [`${EMERGENCY}. ${CLEARANCE}`, answerOf(URGENT, REFUSAL), true],
])('answers "%s" itself, with or without a model', async (question, answer, refused) => {
    expect((await ask(question)).data).toEqual({ answer, refused });
    expect((await ask(question, { on: server.app })).data).toEqual({ answer, refused });
    expect(model.requests).toEqual([]);
});

test.each([REFUSAL_MARK, 'It is only a blip. You can play tonight.'])(
    'replaces "%s" with the refusal',
    async (text) => {
        model.respond = says(text);
        expect((await ask(EVERYDAY)).data).toEqual({ answer: answerOf(REFUSAL), refused: true });
    },
);

test('replaces a bare yes only when the question mentions sport', async () => {
    model.respond = says('Yes.');
    expect((await ask('Nap and then a run')).data).toEqual({ answer: answerOf(REFUSAL), refused: true });
    expect((await ask('Is a nap useful?')).data).toEqual({ answer: answerOf('Yes.'), refused: false });
    expect(model.requests).toHaveLength(2);
});

test('cuts a long answer between characters and keeps the disclaimer', async () => {
    model.respond = says('😴'.repeat(5000));
    expect((await ask(EVERYDAY)).data.answer).toBe(answerOf(`${'😴'.repeat(1500)}…`));
});

test.each([
    [{ question: '  ' }, 'Enter a question'],
    [{ question: 'a'.repeat(501) }, 'Keep it to 500 characters'],
    [{ facts: Array(9).fill('Slept 7 h') }, 'Send at most 8 facts'],
    [{ role: 'system' }, expect.stringContaining('role')],
])('names the cause of bad input %#', async (body, message) => {
    expect(await ask(EVERYDAY, body)).toMatchObject({ code: 'invalid', message });
});

test('limits each account’s model calls, but never the urgent wording', async () => {
    const replies = await times(61, () => ask(EVERYDAY));
    expect(withStatus(replies, 429)).toHaveLength(1);
    expect(model.requests).toHaveLength(60);
    expect((await ask(EMERGENCY)).data.answer).toBe(answerOf(URGENT));
    expect((await ask(EVERYDAY, { token: (await server.player()).token })).status).toBe(200);
});

test('stores and logs nothing that the player sent, even when the model fails', async () => {
    const on = await withModel(model.url);
    const logged = [];
    on.addHook('onRequest', async ({ log }) => {
        for (const level of ['warn', 'error']) log[level] = (...line) => logged.push(line);
    });
    const secret = { on, facts: ['Ate rhubarb'] };

    expect((await ask('Why does rhubarb keep me up?', secret)).status).toBe(200);
    model.respond = (reply) => reply.status(500).send('Cannot read rhubarb');
    expect((await ask('Why does rhubarb keep me up?', secret)).code).toBe('unavailable');

    expect(logged).toContainEqual([{ code: 'ERR_BAD_RESPONSE', status: 500 }, 'model failed']);
    expect(inspect(logged, { depth: null })).not.toContain('rhubarb');
    expect(await server.tablesHolding('rhubarb')).toEqual([]);
});

test('the canned model gives each role its own answer, and none is refused', async () => {
    const canned = await startCannedModel();
    const on = await withModel(canned.url);
    const replies = await Promise.all(STAFF_ROLES.map((role) => ask(EVERYDAY, { on, role }))).finally(canned.close);
    expect(replies.map(({ data }) => data.refused)).toEqual([false, false, false]);
    expect(new Set(replies.map(({ data }) => data.answer)).size).toBe(3);
});
