/** Makes and drops databases on the PostgreSQL server at DATABASE_URL, leaving the one that it names alone. */
import { randomBytes } from 'node:crypto';

import { type Client, escapeIdentifier } from 'pg';

import { withClient } from '../../server/db/connection';
import { migrateDatabase } from '../../server/db/migrate';

const serverUrl = () => process.env.DATABASE_URL?.trim() || 'postgres://postgres@127.0.0.1:5432/postgres';

// Not through URL, which refuses the hostless form that names a socket.
const urlOf = (name: string) => serverUrl().replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);

async function exists(server: Client, name: string): Promise<boolean> {
    return (await server.query('select from pg_database where datname = $1', [name])).rowCount === 1;
}

/** A name that no other run shares, such as `limberday_e2e_3fa94c01b2d7`. */
export const uniqueDatabaseName = (purpose: string) => `limberday_${purpose}_${randomBytes(6).toString('hex')}`;

/** Creates the database if it is missing, with no tables, and gives its address. */
export async function ensureBareDatabase(name: string): Promise<string> {
    await withClient(serverUrl(), async (server) => {
        if (await exists(server, name)) return;
        await server.query(`create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`);
    });
    return urlOf(name);
}

/** Creates the database if it is missing, migrates it and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
    const url = await ensureBareDatabase(name);
    await migrateDatabase(url);
    return url;
}

async function staffLogins(database: Client): Promise<string[]> {
    const migrated = await database.query(`select where to_regclass('clubs') is not null`);
    if (!migrated.rowCount) return [];
    const { rows } = await database.query<{ staff_login: string }>(
        'select staff_login from clubs where staff_login is not null',
    );
    return rows.map((row) => row.staff_login);
}

/** Drops the database, and its clubs' staff logins, which would outlive it. */
export function dropDatabase(name: string): Promise<void> {
    return withClient(serverUrl(), async (server) => {
        if (!(await exists(server, name))) return;
        const logins = await withClient(urlOf(name), staffLogins);
        // WITH (FORCE) is refused to anyone but a superuser while autovacuum is at work.
        await server.query(
            'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
            [name],
        );
        await server.query(`drop database ${escapeIdentifier(name)}`);
        for (const login of logins) await server.query(`drop role if exists ${escapeIdentifier(login)}`);
    });
}
