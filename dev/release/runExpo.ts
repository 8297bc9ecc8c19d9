/** Runs Expo's command line for a release check, with no network. */
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY = path.join(__dirname, '../..');

/** Rejects with the command's output. Nothing contacts the API's address; the release config only needs one. */
export function runExpo(project: string, args: string[], settings: Record<string, string> = {}) {
    return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: project,
        env: {
            ...process.env,
            NODE_ENV: 'production',
            CI: '1',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_DOTENV: '1',
            EXPO_PUBLIC_API_URL: 'https://api.example.com',
            ...settings,
        },
    });
}
