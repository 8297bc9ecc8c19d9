/** The real server on a database of its own, and a client that holds every reply to the contract. */
import { randomUUID } from 'node:crypto';

import { ERROR_STATUS, errorSchema } from '../../contract/errors';
import { routes } from '../../contract/routes';
import { dropDatabase, ensureDatabase, uniqueDatabaseName } from '../../dev/server/database';
import { buildApp } from '../app';
import { digest, randomCode, randomToken } from '../auth/secrets';
import { readConfig } from '../config';
import { withClient } from '../db/connection';

export const PASSWORD = 'correct horse';
export const freshEmail = () => `${randomUUID()}@limberday.test`;
export const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);
export const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
export const withStatus = (replies, status) => replies.filter((reply) => reply.status === status);
export const sharedDay = (date, more = {}) => ({
    date,
    score: 55,
    factors: [],
    marks: [],
    flags: [],
    weeklyLoad: 900,
    ...more,
});

/** Three days that make a theme in March 2024's review. */
export const SORE_CALF_DAYS = ['04', '11', '18'].map((day) =>
    sharedDay(`2024-03-${day}`, { marks: [{ region: 'leftCalf', feel: 'sore' }] }),
);

export async function callOn(app, name, { params = {}, query, body, token, from, headers } = {}) {
    const route = routes[name];
    const response = await app.inject({
        method: route.method,
        url: route.url.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
        query,
        payload: body,
        remoteAddress: from,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    const status = response.statusCode;
    if (status < 300) {
        expect(status).toBe(route.reply ? 200 : 204);
        // Equal after parsing, so a reply holds nothing that the contract leaves out.
        if (route.reply) expect(route.reply.parse(response.json())).toEqual(response.json());
        return { status, data: route.reply && response.json() };
    }
    const refusal = errorSchema.strict().parse(response.json());
    expect(status).toBe(ERROR_STATUS[refusal.code]);
    return { status, ...refusal, retryAfter: response.headers['retry-after'] };
}

export function testServer() {
    const name = uniqueDatabaseName('test');
    const instances = [];

    const server = {
        async instance(settings = {}) {
            const app = await buildApp(readConfig({ DATABASE_URL: server.url, ...settings }));
            app.log.level = 'silent';
            instances.push(app);
            return app;
        },
        call: (route, input) => callOn(server.app, route, input),
        sql: async (text, ...values) => (await server.app.db.$client.query(text, values)).rows,
        async insert(table, row) {
            const places = Object.keys(row).map((_, index) => `$${index + 1}`);
            const text = `insert into ${table} (${Object.keys(row)}) values (${places}) returning *`;
            return (await server.sql(text, ...Object.values(row)))[0];
        },
        async tablesHolding(text) {
            const holding = [];
            for (const { tablename } of await server.sql(
                `select tablename from pg_tables where schemaname = 'public'`,
            )) {
                const rows = await server.sql(`select from ${tablename} entry where strpos(entry::text, $1) > 0`, text);
                if (rows.length > 0) holding.push(tablename);
            }
            return holding.sort();
        },
        /** Pauses a request to delete `player` halfway through its transaction, until `meanwhile` is done. */
        midDeletion: (player, request, meanwhile) =>
            withClient(server.url, async (holder) => {
                await holder.query('begin');
                await holder.query('select from accounts where id = $1 for key share', [player.id]);
                const reply = request();
                const waiting = 'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))';
                while ((await server.sql(waiting, holder.processID)).length === 0);
                await meanwhile();
                await holder.query('commit');
                return reply;
            }),
        club: (row) =>
            server.insert('clubs', {
                name: 'Test Club',
                code: randomCode(8),
                bookings_on: true,
                messages_on: true,
                review_on: true,
                ...row,
            }),
        slot: (club, row) =>
            server.insert('slots', { club_id: club.id, staff_role: 'Physio', start: inHours(24), minutes: 30, ...row }),
        messageTo: (club, player, row) =>
            server.insert('messages', { club_id: club.id, user_id: player.id, body: 'From the club', ...row }),
        /** A signed-in player, made without the cost of hashing a password. Given a club, linked and sharing. */
        async player(club, { sharing = true } = {}) {
            const { id, email } = await server.insert('accounts', { email: freshEmail(), password_hash: '' });
            const token = randomToken();
            await server.insert('tokens', { hash: digest(token), user_id: id });
            const call = (route, input) => server.call(route, { ...input, token });
            if (club) await call('linkClub', { body: { code: club.code } });
            if (club && sharing) await call('setSharing', { body: { sharing, playerName: 'Number 9' } });
            return { id, email, token, call };
        },
    };

    beforeAll(async () => {
        server.url = await ensureDatabase(name);
        server.app = await server.instance();
    });
    afterAll(async () => {
        await Promise.all(instances.map((app) => app.close()));
        await dropDatabase(name);
    });
    return server;
}
