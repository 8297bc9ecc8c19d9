/** The whole product on free ports, for journeys and benchmarks: an optimised preview, the real server and a database. */
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { REPOSITORY, runExpo } from './release/runExpo';
import { startCannedModel } from './server/cannedModel';
import { dropDatabase, ensureDatabase, uniqueDatabaseName } from './server/database';
import { startServerProcess } from './server/serverProcess';

async function servePreview() {
    const folder = await mkdtemp(path.join(tmpdir(), 'limberday-preview-'));
    await runExpo(REPOSITORY, ['export', '--platform', 'web', '--output-dir', folder, 'dev']);
    const server = createServer(sirv(folder, { maxAge: 3600 })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async close() {
            server.close().closeAllConnections();
            await rm(folder, { recursive: true });
        },
    };
}

export type Stage = Awaited<ReturnType<typeof startStage>>;

export async function startStage() {
    const database = uniqueDatabaseName('stage');
    const preview = await servePreview();
    const databaseUrl = await ensureDatabase(database);
    const model = await startCannedModel();
    const server = await startServerProcess({
        DATABASE_URL: databaseUrl,
        CORS_ORIGINS: preview.url,
        AI_BASE_URL: model.url,
        AI_MODEL: 'canned',
    });
    return {
        appUrl: preview.url,
        apiUrl: server.url,
        databaseUrl,
        async close() {
            await Promise.all([server.close(), model.close(), preview.close()]);
            await dropDatabase(database);
        },
    };
}
