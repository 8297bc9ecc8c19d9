/** Brings a database up to date. Instances that start together take turns. */
import path from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { withClient } from './connection';

export function migrateDatabase(url: string): Promise<void> {
    return withClient(url, async (client) => {
        // Held until the connection closes.
        await client.query(`select pg_advisory_lock(hashtext('limberday migrations'))`);
        await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
    });
}
