/** Finds the Chromium that journeys and benchmarks drive. */
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumPath(): string {
    const found = process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
    return found;
}
