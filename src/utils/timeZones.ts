/** Offsets of named time zones, from the platform's own zone data. */
import { MINUTE_MS } from './dates';

const clocks = new Map<string, Intl.DateTimeFormat | undefined>();

function createClock(timeZone: string): Intl.DateTimeFormat | undefined {
    try {
        const date = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
        return new Intl.DateTimeFormat('en-US', {
            ...date,
            hour: 'numeric',
            minute: 'numeric',
            hour12: false,
            timeZone,
        });
    } catch {
        return undefined;
    }
}

/** Minutes ahead of UTC at an instant, or undefined for a name that the platform does not know. */
export function offsetInZone(timeZone: string, instant: number): number | undefined {
    if (!clocks.has(timeZone)) clocks.set(timeZone, createClock(timeZone));
    const parts = clocks.get(timeZone)?.format(instant).match(/\d+/g);
    if (parts?.length !== 5) return undefined;
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = parts.map(Number);
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}
