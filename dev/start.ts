/** `npm run dev`: prepares the dev database, then runs the API, a canned model and the preview until Ctrl-C. */
import concurrently from 'concurrently';
import getPort from 'get-port';

import { runCommand } from '../server/command';
import { DEMO_CLUB_CODE, DEV_LOGINS, DEV_PASSWORD } from './logins';
import { startCannedModel } from './server/cannedModel';
import { ensureDatabase } from './server/database';
import { seedDev } from './server/seed';

/** Keeps Expo from calling out or downloading anything. */
const EXPO_QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

async function freePort(setting: string, standard: number): Promise<number> {
    const port = Number(process.env[setting] || standard);
    if (!Number.isInteger(port) || port < 1 || port > 65535) throw new Error(`${setting} must be a port number.`);
    if ((await getPort({ port })) !== port) {
        throw new Error(`Port ${port} is already in use. Stop what is using it, or set ${setting}.`);
    }
    return port;
}

runCommand(async () => {
    const apiPort = await freePort('PORT', 3000);
    const appPort = await freePort('APP_PORT', 8081);
    const databaseUrl = await ensureDatabase('limberday_dev');
    await seedDev(databaseUrl);
    const model = await startCannedModel();
    const apiUrl = `http://127.0.0.1:${apiPort}`;
    const appUrl = `http://localhost:${appPort}`;

    console.log(`
Limberday is starting at ${appUrl} (API at ${apiUrl}). The first load takes a little while.

Test logins, all with the password "${DEV_PASSWORD}":
  ${DEV_LOGINS.seasoned}    13 weeks of history, and a data score of 80 today
  ${DEV_LOGINS.hamstring}   a hamstring that lingers
  ${DEV_LOGINS.new}         a first run
The demo club's code is ${DEMO_CLUB_CODE}. Ctrl-C stops everything.
`);

    const api = {
        DATABASE_URL: databaseUrl,
        PORT: apiPort,
        CORS_ORIGINS: `${appUrl},http://127.0.0.1:${appPort}`,
        AI_BASE_URL: process.env.AI_BASE_URL ?? model.url,
        AI_MODEL: process.env.AI_MODEL ?? 'canned',
    };
    const app = { ...EXPO_QUIET, BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl };
    const { result } = concurrently(
        [
            { name: 'api', command: 'npm run --silent server', env: api },
            { name: 'app', command: `expo start dev --web --localhost --port ${appPort}`, env: app },
        ],
        { killOthersOn: ['failure', 'success'] },
    );
    await result.catch(() => (process.exitCode = 1));
    await model.close();
});
