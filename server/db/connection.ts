/** The connection pool and transactions. Every wait is bounded, so an outage is a quick refusal. */
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Client, Pool } from 'pg';

import { describeFault } from './faults';

const CONNECT_TIMEOUT_MS = 4000;
const casing = 'snake_case';

/** The pool or a transaction. */
export type Queries = NodePgDatabase;
export type Database = Queries & { $client: Pool };

export function openDatabase(connectionString: string): Database {
    const pool = new Pool({
        connectionString,
        max: 10,
        connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
        statement_timeout: 4000,
        query_timeout: 4500,
        idle_in_transaction_session_timeout: 10_000,
    });
    // A lost connection fails its own query. Its error event, left unheard, would end the process too.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));
    return drizzle(pool, { casing });
}

/** Drizzle's own `transaction` would wait on a dead connection a second time, then return it to the pool. */
export async function inTransaction<Result>(db: Database, work: (tx: Queries) => Promise<Result>): Promise<Result> {
    const client = await db.$client.connect();
    try {
        await client.query('begin');
        const result = await work(drizzle(client, { casing }));
        await client.query('commit');
        client.release();
        return result;
    } catch (error) {
        client.query('rollback').then(() => client.release(), client.release);
        throw error;
    }
}

/** For commands, which connect, do one job and leave. */
export async function withDatabase<Result>(url: string, work: (db: Database) => Promise<Result>): Promise<Result> {
    const db = openDatabase(url);
    try {
        return await work(db);
    } finally {
        await db.$client.end();
    }
}

/** One connection without the pool's time limits, for setting up. A failure is one line that names the server. */
export async function withClient<Result>(url: string, work: (client: Client) => Promise<Result>): Promise<Result> {
    let client: Client | undefined;
    try {
        client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
        await client.on('error', () => {}).connect();
        return await work(client);
    } catch (error) {
        const where = client ? ` at ${client.host}:${client.port}` : '';
        throw new Error(`Cannot use PostgreSQL${where} (${describeFault(error)}). Check DATABASE_URL.`);
    } finally {
        await client?.end();
    }
}
