/** The production server: `npm run server`. */
import { setTimeout as delay } from 'node:timers/promises';

import { buildApp } from './app';
import { runCommand } from './command';
import { readConfig } from './config';
import { migrateDatabase } from './db/migrate';

/** The app has given up on any request older than this. */
const SHUTDOWN_GRACE_MS = 10_000;

runCommand(async () => {
    const config = readConfig(process.env);
    const { host, port } = config;
    await migrateDatabase(config.databaseUrl);
    const app = await buildApp(config);

    const address = await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
        throw new Error(
            error.code === 'EADDRINUSE'
                ? `Port ${port} is already in use. Stop what is using it, or set PORT.`
                : `Cannot listen on ${host}:${port} (${error.message}). Check HOST and PORT.`,
        );
    });

    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.on(signal, () => {
            void delay(SHUTDOWN_GRACE_MS, undefined, { ref: false }).then(() => app.server.closeAllConnections());
            runCommand(() => app.close());
        });
    }
    console.log(`Limberday server listening at ${address}`);
});
